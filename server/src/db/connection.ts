import pg, { type Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 60_000;

const { builtins } = pg.types;
pg.types.setTypeParser(builtins.INT8, Number);
pg.types.setTypeParser(builtins.NUMERIC, Number);
// `Date` would shift a calendar date by the time zone, and drop the microseconds that cursors and
// edit times depend on. Both types stay ISO 8601 strings.
pg.types.setTypeParser(builtins.DATE, String);
pg.types.setTypeParser(builtins.TIMESTAMPTZ, (text) => text.replace(' ', 'T').replace('+00', 'Z'));

function ignoreConnectionError(): void {
  // The query in flight rejects with the same error and the pool discards the connection.
  // Without a listener, the `error` event would end the process.
}

/** Returns a pool that has answered one query, or throws an error that names the host. */
export async function connectToDatabase(databaseUrl: string): Promise<Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A connection holds the plans of its prepared statements, so an idle one stays open.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // JIT compilation takes longer than any of this server's queries. The default page cost models
    // a spinning disk, and makes the planner scan a whole table to find one page of rows.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (cause) {
    await pool.end();
    const reason = cause instanceof pg.DatabaseError ? cause.message : 'no server answered';
    const { host } = new URL(databaseUrl);
    throw new Error(`Cannot connect to PostgreSQL at ${host} (${reason}). Check DATABASE_URL.`, {
      cause,
    });
  }
}
