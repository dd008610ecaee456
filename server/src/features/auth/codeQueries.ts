import { executeStatement, queryOptionalRow, type Queryable } from '../../db/query.ts';
import { LIMITS } from '../../limits.ts';

interface StoredCode {
  codeHash: string;
  isExpired: boolean;
  attemptCount: number;
  failureCount: number;
  secondsUntilFailuresReset: number;
}

export async function upsertSignInCode(
  db: Queryable,
  emailHash: string,
  codeHash: string,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [emailHash, codeHash, LIMITS.signInCode.lifetimeMinutes],
  );
}

/** The lock makes concurrent guesses count one after another. */
export function lockSignInCode(db: Queryable, emailHash: string): Promise<StoredCode | null> {
  return queryOptionalRow(
    db,
    `SELECT code_hash AS "codeHash",
            expires_at <= now() AS "isExpired",
            attempt_count AS "attemptCount",
            CASE WHEN failures_reset_at > now() THEN failure_count ELSE 0 END AS "failureCount",
            extract(epoch FROM failures_reset_at - now()) AS "secondsUntilFailuresReset"
       FROM sign_in_codes
      WHERE email_hash = $1
        FOR UPDATE`,
    [emailHash],
  );
}

/** The first failure starts the day after which `failureCount` resets. */
export async function recordFailedAttempt(
  db: Queryable,
  emailHash: string,
  failureCount: number,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE sign_in_codes
        SET attempt_count = attempt_count + 1,
            failure_count = $2,
            failures_reset_at = CASE WHEN $2 = 1 THEN now() + interval '1 day' ELSE failures_reset_at END
      WHERE email_hash = $1`,
    [emailHash, failureCount],
  );
}

export async function expireSignInCode(db: Queryable, emailHash: string): Promise<void> {
  await executeStatement(
    db,
    `UPDATE sign_in_codes SET expires_at = '-infinity' WHERE email_hash = $1`,
    [emailHash],
  );
}

export async function deleteExpiredSignInCodes(db: Queryable): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM sign_in_codes WHERE expires_at < now() AND failures_reset_at < now()',
  );
}
