import { executeStatement, queryOptionalRow, type Queryable } from '../../db/query.ts';
import type { SessionUser } from '../../http/access.ts';

export function findAccountStatus(
  db: Queryable,
  userId: string,
): Promise<{ role: SessionUser['role']; isSuspended: boolean } | null> {
  return queryOptionalRow(
    db,
    `SELECT role, suspended_at IS NOT NULL AS "isSuspended" FROM users
      WHERE id = $1 AND deleted_at IS NULL`,
    [userId],
  );
}

/** Returns false if no account has `email`. Open sessions get the role on their next request. */
export async function updateUserRole(
  db: Queryable,
  email: string,
  role: SessionUser['role'],
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    'UPDATE users SET role = $2 WHERE email = lower(trim($1))',
    [email, role],
  );
  return rowCount === 1;
}
