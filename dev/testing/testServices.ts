import type { Services } from '@/lib/platform/services';

import { createMemoryDriver } from './testDatabase';

/** The services of a screen test: real SQLite in memory, and fakes for the rest. */
export async function createTestServices(): Promise<Services> {
  return {
    sqlDriver: await createMemoryDriver(),
  };
}
