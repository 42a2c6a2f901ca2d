import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './errors';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

export function limitBodySize(maxBytes: number = DEFAULT_MAX_BODY_BYTES): MiddlewareHandler {
  function rejectBody(): never {
    throw new ApiError(413, 'payload_too_large', `The request body must be at most ${maxBytes} bytes.`);
  }
  const limitStreamedBody = bodyLimit({ maxSize: maxBytes, onError: rejectBody });

  return (context, next) => {
    // Node enforces Content-Length, so only a chunked body needs the web stream that makes bodyLimit slow.
    const contentLength = context.req.header('Content-Length');
    if (contentLength === undefined) return limitStreamedBody(context, next);
    return Number(contentLength) > maxBytes ? rejectBody() : next();
  };
}
