import { randomInt } from 'node:crypto';

import type { PoolClient } from 'pg';

import { runInTransaction } from '../../db/transactions.ts';
import { areHashesEqual, computeHmac } from '../../hashing.ts';
import { createRateLimitError, HttpError } from '../../http/HttpError.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { LIMITS } from '../../limits.ts';
import type { Locale } from '../../locales.ts';
import type { Services } from '../../services.ts';
import { findUserByEmail, getCurrentUser } from '../users/queries.ts';
import { createAccount, generateHandle } from '../users/service.ts';
import {
  expireSignInCode,
  lockSignInCode,
  recordFailedAttempt,
  upsertSignInCode,
} from './codeQueries.ts';
import type { Credentials, Session } from './schemas.ts';
import { createSession } from './sessionService.ts';
import { createSignInEmail } from './signInEmail.ts';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 20;
const EMAIL_SEND_LIMIT: RateLimit = { name: 'codes-by-email', maxPoints: 5, durationSeconds: 3600 };
const IP_SEND_LIMIT: RateLimit = { name: 'codes-by-ip', maxPoints: 100, durationSeconds: 3600 };

interface CodeRequest {
  email: string;
  ipAddress: string;
  locale: Locale;
}

function generateCode(): string {
  const { length } = LIMITS.signInCode;
  return String(randomInt(10 ** length)).padStart(length, '0');
}

function hashCredentials(
  secret: string,
  { email, code }: Credentials,
): { emailHash: string; codeHash: string } {
  return {
    emailHash: computeHmac(secret, 'sign-in-email', email),
    codeHash: computeHmac(secret, 'sign-in-code', `${email}:${code}`),
  };
}

export async function sendSignInCode(
  { db, mailer, rateLimiter, secret }: Services,
  { email, ipAddress, locale }: CodeRequest,
): Promise<void> {
  const code = generateCode();
  const { emailHash, codeHash } = hashCredentials(secret, { email, code });
  await rateLimiter.consumePoints(IP_SEND_LIMIT, computeHmac(secret, 'ip-address', ipAddress));
  await rateLimiter.consumePoints(EMAIL_SEND_LIMIT, emailHash);

  await upsertSignInCode(db, emailHash, codeHash);
  try {
    await mailer.sendMail(createSignInEmail(email, code, locale));
  } catch (error) {
    // The SMTP error's message may quote the address, which must stay out of the logs.
    const errorCode = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
    throw new HttpError(502, 'mail_not_sent', `Sending mail failed with errorCode=${errorCode}`);
  }
}

async function findOrCreateUserId(
  transaction: PoolClient,
  email: string,
  locale: Locale,
): Promise<string> {
  const user = await findUserByEmail(transaction, email);
  if (user?.isSuspended) {
    throw new HttpError(403, 'account_suspended', `userId=${user.id} is suspended`);
  }
  if (user) return user.id;

  const handle = generateHandle();
  return createAccount(transaction, { email, handle, displayName: handle, locale });
}

/** Exchanges a code for a session. The first sign-in of an address creates its account. */
export async function verifySignInCode(
  { db, secret }: Services,
  credentials: Credentials,
  locale: Locale,
): Promise<Session> {
  const { emailHash, codeHash } = hashCredentials(secret, credentials);

  // A wrong code returns null instead of throwing, so that its failed attempt commits.
  const session = await runInTransaction(db, async (transaction) => {
    const storedCode = await lockSignInCode(transaction, emailHash);
    if (!storedCode) return null;
    if (storedCode.failureCount >= MAX_FAILURES_PER_DAY) {
      throw createRateLimitError('sign-in-failures', storedCode.secondsUntilFailuresReset);
    }
    if (storedCode.isExpired || storedCode.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw new HttpError(400, 'code_expired', 'The code is expired, used or out of attempts');
    }
    if (!areHashesEqual(codeHash, storedCode.codeHash)) {
      await recordFailedAttempt(transaction, emailHash, storedCode.failureCount + 1);
      return null;
    }

    await expireSignInCode(transaction, emailHash);
    const userId = await findOrCreateUserId(transaction, credentials.email, locale);
    return {
      token: await createSession(transaction, userId),
      user: await getCurrentUser(transaction, userId),
    };
  });

  if (!session) throw new HttpError(400, 'invalid_code', 'The code does not match the email');
  return session;
}
