import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits an error's other properties: those of pg repeat the values of the failing row. */
function serializeError(error: unknown): unknown {
  return error instanceof Error ? { message: error.message, stack: error.stack } : error;
}

/** Log an error under the key `error`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
