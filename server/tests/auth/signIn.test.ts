import { describe, expect, it } from 'vitest';

import { db, visitor } from '../support/testServer.ts';
import { createUser, generateEmail, requestCode, signIn } from '../support/users.ts';

function verifyCode(email, code) {
  return visitor.post('/auth/verify').send({ email, code });
}

function submitWrongCodes(email, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
}

describe('signing in', () => {
  it('gives a new account two empty, private system lists', async () => {
    const { token } = await signIn(generateEmail());

    const { body } = await visitor.get('/lists').auth(token, { type: 'bearer' });

    expect(body.items).toMatchObject([
      { template: 'watched', itemCount: 0, isPublic: false },
      { template: 'want', itemCount: 0, isPublic: false },
    ]);
  });

  it('finds the account whatever the case and padding of the address', async () => {
    const user = await createUser({ email: 'ana@example.com' });

    const session = await signIn(' ANA@Example.com ');

    expect(session.user.id).toBe(user.id);
  });

  it('stores the language of the request on a new account', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const { body } = await verifyCode(email, code).set('Accept-Language', 'pt-PT');

    expect(body.user.locale).toBe('pt-BR');
  });

  it('refuses a suspended account', async () => {
    const user = await createUser();
    await db.query('UPDATE users SET suspended_at = now() WHERE id = $1', [user.id]);

    const { body } = await verifyCode(user.email, await requestCode(user.email));

    expect(body).toMatchObject({ status: 403, code: 'account_suspended' });
  });

  it.each(['ana', 'ana@example.com\r\nBcc: eve@example.com', 'ana@example.com, eve@example.com'])(
    'refuses the address %j',
    async (email) => {
      const { status } = await visitor.post('/auth/code').send({ email });

      expect(status).toBe(400);
    },
  );
});

describe('a sign-in code', () => {
  it('is a 400 when wrong', async () => {
    const email = generateEmail();

    const [{ body }] = await submitWrongCodes(email, await requestCode(email), 1);

    expect(body).toMatchObject({ status: 400, code: 'invalid_code' });
  });

  it('works once', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('expires after ten minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await db.query(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);

    const { body } = await verifyCode(email, code);

    expect(body.code).toBe('code_expired');
  });

  it('is compared five times at most, also under concurrent attempts', async () => {
    const email = generateEmail();

    const responses = await submitWrongCodes(email, await requestCode(email), 9);

    expect(responses.filter(({ body }) => body.code === 'invalid_code')).toHaveLength(5);
  });

  it('is refused after twenty failures in a day, despite resends', async () => {
    const email = generateEmail();
    for (let sendCount = 0; sendCount < 4; sendCount++) {
      await submitWrongCodes(email, await requestCode(email), 5);
    }

    const { status } = await verifyCode(email, await requestCode(email));

    expect(status).toBe(429);
  });

  it('is sent five times an hour at most', async () => {
    const email = generateEmail();
    for (let sendCount = 0; sendCount < 5; sendCount++) await requestCode(email);

    const response = await visitor.post('/auth/code').send({ email }).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
  });
});
