import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { AuthenticatedSession } from '../features/auth/sessions';
import { ApiError, formatValidationError } from './errors';

export interface AppEnv {
  Bindings: HttpBindings;
  /** Set by `requireAccount`. */
  Variables: AuthenticatedSession;
}

export type Router = OpenAPIHono<AppEnv>;

/** Creates a router that answers 422 when a request does not match its route contract. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw new ApiError(422, 'invalid_request', formatValidationError(result.error));
    },
  });
}
