import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** Returns PostgreSQL's own error if `error` comes from a query that it refused. */
export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** Every foreign key in the schema references accounts. */
export function isMissingAccountError(error: unknown): boolean {
  return findDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;
}
