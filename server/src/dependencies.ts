import type { Logger } from 'pino';
import type { AppDependencies } from './app';
import { openDatabase } from './database/connection';
import type { Environment } from './environment';

/** Creates the production dependencies. None of them connects or starts a thread before its first use. */
export function createDependencies(environment: Environment, logger: Logger): AppDependencies {
  return {
    database: openDatabase(environment.DATABASE_URL, logger),
    logger,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    rateLimitMultiplier: 1,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  };
}

export async function closeDependencies({ database }: AppDependencies): Promise<void> {
  await database.$client.end();
}
