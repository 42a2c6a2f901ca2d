import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './errors';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

export function limitBodySize(maxBytes: number = DEFAULT_MAX_BODY_BYTES): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError(413, 'payload_too_large', `The request body must be at most ${maxBytes} bytes.`);
    },
  });
}
