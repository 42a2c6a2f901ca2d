import type { Logger } from 'pino';
import type { AppDependencies } from './app';
import { openDatabase } from './database/connection';
import type { Environment } from './environment';
import type { VerifyReceipt } from './features/entitlement/receipts/receipt';

/** Creates the production dependencies. None of them connects or starts a thread before its first use. */
export function createDependencies(
  environment: Environment,
  logger: Logger,
  verifyReceipt: VerifyReceipt,
): AppDependencies {
  return {
    database: openDatabase(environment.DATABASE_URL, logger),
    logger,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    rateLimitMultiplier: 1,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    verifyReceipt,
  };
}

export async function closeDependencies({ database }: AppDependencies): Promise<void> {
  await database.$client.end();
}
