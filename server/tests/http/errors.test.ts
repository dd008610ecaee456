import { expect, it } from 'vitest';

import { readConfig, serverConfigSchema } from '../../src/config.ts';
import { visitor } from '../support/testServer.ts';

it('answers an unknown route with problem details', async () => {
  const { body } = await visitor
    .get('/missing')
    .expect('Content-Type', /application\/problem\+json/);

  expect(body).toMatchObject({ status: 404, code: 'not_found', title: 'Not Found' });
});

it('refuses malformed JSON', async () => {
  const { body } = await visitor.post('/auth/code').type('json').send('{"email":');

  expect(body).toMatchObject({ status: 400, code: 'invalid_request' });
});

it('refuses a JSON body over 256 KB', async () => {
  const { body } = await visitor.post('/auth/code').send({ email: 'a'.repeat(256 * 1024) });

  expect(body).toMatchObject({ status: 413, code: 'payload_too_large' });
});

it('names the invalid field', async () => {
  const { body } = await visitor.get('/titles?query=a&cursor=garbage').expect(400);

  expect(body.detail).toContain('query.cursor');
});

it("keeps the server's paths out of a missing file's error", async () => {
  const { body } = await visitor.get('/trailers/missing.mp4').expect(404);

  expect(body.detail).not.toContain('/');
});

it.each(['SECRET', 'SMTP_URL', 'MAIL_FROM', 'DATABASE_URL'])(
  'refuses to start without %s',
  (name) => {
    expect(() => readConfig(serverConfigSchema, {})).toThrow(name);
  },
);
