import type { MiddlewareHandler } from 'hono';
import { every } from 'hono/combine';
import { limitBodySize } from '../../http/bodyLimit';
import { MAX_IMAGE_BYTES, MULTIPART_OVERHEAD_BYTES } from '../../http/imageUpload';
import { describeError, INVALID_BODY_RESPONSES, UNAUTHORIZED_RESPONSE } from '../../http/openApi';
import type { AppEnv } from '../../http/router';
import { requireAccount } from '../auth/middleware';
import { PRO_REQUIRED_RESPONSE, requirePro } from '../entitlement/middleware';
import { createRateLimiter, type RateLimitDependencies } from '../rateLimit/rateLimiter';
import type { AiTool } from './tables';
import type { AiWorkerPool } from './workerPool';

export interface AiDependencies extends RateLimitDependencies {
  aiWorkerPool: AiWorkerPool;
}

export const AI_ERROR_RESPONSES = {
  ...UNAUTHORIZED_RESPONSE,
  ...PRO_REQUIRED_RESPONSE,
  ...INVALID_BODY_RESPONSES,
  429: describeError('`daily_limit_reached`: 20 results in this UTC day; `rate_limited`: too many attempts'),
  503: describeError('`ai_busy`: the queue is full; `ai_timeout`: no result within 30 s'),
};

/** Admits a Pro account's form of up to `maxImageCount` images. The rate limit also counts failed requests. */
export function guardAiRoute(
  dependencies: RateLimitDependencies,
  { tool, maxImageCount }: { tool: AiTool; maxImageCount: number },
): MiddlewareHandler<AppEnv> {
  const rateLimiter = createRateLimiter(dependencies, { name: tool, maxCount: 40, windowMinutes: 10 });
  const limitRate: MiddlewareHandler<AppEnv> = async (context, next) => {
    await rateLimiter.countAttempt(context.var.accountId);
    await next();
  };
  return every(
    requireAccount(dependencies.database),
    requirePro(dependencies.database),
    limitRate,
    limitBodySize(maxImageCount * MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES),
  );
}
