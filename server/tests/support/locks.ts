import { expect } from 'vitest';

import { runInTransaction } from '../../src/db/transactions.ts';
import { db } from './testServer.ts';

async function countBlockedConnections() {
  const { rowCount } = await db.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Locks a row, sends each request until it blocks, unlocks the row and returns the statuses. */
export async function sendWhileRowIsLocked(tableName, rowId, requests) {
  const pendingStatuses = [];
  await runInTransaction(db, async (transaction) => {
    await transaction.query(`SELECT FROM ${tableName} WHERE id = $1 FOR NO KEY UPDATE`, [rowId]);
    for (const request of requests) {
      pendingStatuses.push(request.then(({ status }) => status));
      await expect.poll(countBlockedConnections).toBe(pendingStatuses.length);
    }
  });
  return Promise.all(pendingStatuses);
}
