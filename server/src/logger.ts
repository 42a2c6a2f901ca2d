import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Query errors quote their parameters, which are growers' records, so only codes and identifiers are logged. */
function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) return { ...serializeError(error.cause), query: error.query };
  if (error instanceof pg.DatabaseError) {
    return { type: 'DatabaseError', code: error.code, table: error.table, constraint: error.constraint };
  }
  if (error instanceof Error) return { type: error.name, message: error.message, stack: error.stack };
  return { type: typeof error };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
