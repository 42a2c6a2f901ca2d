import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

/** Logs one line per request. It has the route pattern instead of the URL, which can contain growers' text. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ status: context.res.status, durationMs }, `${context.req.method} ${routePath(context, -1)}`);
  };
}
