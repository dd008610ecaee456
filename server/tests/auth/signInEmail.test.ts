import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createSmtpMailer } from '../../src/adapters/mail.ts';
import { startSmtpServer } from '../support/smtpServer.ts';
import { services, visitor } from '../support/testServer.ts';
import { generateEmail } from '../support/users.ts';

let smtpServer;

beforeEach(async () => {
  smtpServer = await startSmtpServer();
  services.mailer = createSmtpMailer(smtpServer.url, 'Platea <hello@example.com>');
});

afterEach(() => smtpServer.close());

it('delivers a working code over SMTP', async () => {
  const email = generateEmail();
  await visitor.post('/auth/code').send({ email }).expect(204);
  const [{ recipients, source }] = smtpServer.messages;

  const code = source.match(/^Subject: (\d{6})/m)[1];
  const { status } = await visitor.post('/auth/verify').send({ email: recipients[0], code });

  expect(status).toBe(200);
});

it.each([
  ['en-US', 'Enter this code'],
  ['es-MX', 'Ingresa este'],
  ['pt-BR', 'Digite este'],
])('writes the email for a %s reader', async (languageTag, expectedText) => {
  await visitor
    .post('/auth/code')
    .set('Accept-Language', languageTag)
    .send({ email: generateEmail() });

  expect(smtpServer.messages[0].source).toContain(expectedText);
});

it('reports an unreachable SMTP server', async () => {
  vi.spyOn(services.logger, 'error').mockReturnValue();
  await smtpServer.close();

  const { body } = await visitor.post('/auth/code').send({ email: generateEmail() });

  expect(body).toMatchObject({ status: 502, code: 'mail_not_sent' });
});
