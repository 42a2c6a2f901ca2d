import type { Logger } from 'pino';
import type { Database } from './database/connection';
import { createAccountRouter } from './features/account/handlers';
import type { AiWorkerPool } from './features/ai/workerPool';
import { createAuthRouter } from './features/auth/handlers';
import { createDiagnosisRouter } from './features/diagnosis/handlers';
import { createEntitlementRouter } from './features/entitlement/handlers';
import type { VerifyReceipt } from './features/entitlement/receipts/receipt';
import { createHealthRouter } from './features/health/handlers';
import { createLeaderboardRouter } from './features/leaderboard/handlers';
import { createPhotoEstimateRouter } from './features/photoEstimate/handlers';
import { createPhotoRouter } from './features/photos/handlers';
import { createSyncRouter } from './features/sync/handlers';
import { disableCaching } from './http/cacheControl';
import { createErrorHandler, handleNotFound } from './http/errors';
import { logRequests } from './http/requestLog';
import { createRouter, type Router } from './http/router';

export interface AppDependencies {
  aiWorkerPool: AiWorkerPool;
  database: Database;
  logger: Logger;
  mediaDirectory: string;
  rateLimitMultiplier: number;
  trustedProxyCount: number;
  verifyReceipt: VerifyReceipt;
}

export function createApp(dependencies: AppDependencies): Router {
  const app = createRouter();
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  app.use(logRequests(dependencies.logger), disableCaching);
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(handleNotFound);

  app.route('/', createHealthRouter(dependencies));
  app.route('/', createAuthRouter(dependencies));
  app.route('/', createAccountRouter(dependencies));
  app.route('/', createSyncRouter(dependencies));
  app.route('/', createPhotoRouter(dependencies));
  app.route('/', createEntitlementRouter(dependencies));
  app.route('/', createLeaderboardRouter(dependencies));
  app.route('/', createPhotoEstimateRouter(dependencies));
  app.route('/', createDiagnosisRouter(dependencies));
  return app;
}
