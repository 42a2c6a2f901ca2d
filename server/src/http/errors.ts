import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import type { ZodError } from 'zod';
import { isMissingAccountError } from '../database/errors';

const MAX_REPORTED_ISSUE_COUNT = 3;

/** An expected failure, answered as `{code, message}`. `code` is snake_case and stable; clients branch on it. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function formatValidationError(error: ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export function handleNotFound(context: Context): Response {
  return context.json({ code: 'not_found', message: 'No route matches this method and path.' }, 404);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ApiError) {
      return context.json({ code: error.code, message: error.message }, error.status, error.headers);
    }
    // Hono throws HTTPException for a malformed body or an unsupported Content-Type.
    if (error instanceof HTTPException) {
      return context.json({ code: 'invalid_request', message: error.message }, 422);
    }
    if (isMissingAccountError(error)) {
      return context.json({ code: 'unauthorized', message: 'The account was deleted during the request.' }, 401);
    }
    logger.error({ error }, 'Request failed');
    return context.json({ code: 'internal_error', message: 'The server could not complete the request.' }, 500);
  };
}
