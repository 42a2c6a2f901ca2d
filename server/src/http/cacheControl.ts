import type { Context, Next } from 'hono';

/** A response in the phone's HTTP cache would outlive sign-out and "Delete my data". */
export function disableCaching(context: Context, next: Next): Promise<void> {
  context.header('Cache-Control', 'no-store');
  return next();
}
