import pg from 'pg';

/** A connection exception, too many connections, or a server that is stopping or starting. */
const OUTAGE_SQLSTATE_PATTERN = /^(0800.|53300|57P0.)$/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** pg gives its own connection errors no code. */
const DRIVER_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'timeout exceeded when trying to connect',
];

/** True if `error` comes from the connection, so that the same statement may succeed later. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error) return SOCKET_ERROR_CODES.includes(String(error.code));
  return DRIVER_MESSAGE_PREFIXES.some((prefix) => error.message.startsWith(prefix));
}
