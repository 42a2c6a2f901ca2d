import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess';
import { generateGoogleKeyPair } from '../features/entitlement/testing/signedReceipts';
import { databaseUrl as testDatabaseUrl, mediaDirectory } from './testServer';

/** Runs a server entry point in its own process until the test ends. */
export async function startEntryPoint(entryPoint: string, databaseUrl = testDatabaseUrl) {
  const server = await startServerProcess(['--import', 'tsx', entryPoint], {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    GOOGLE_PLAY_PUBLIC_KEY: generateGoogleKeyPair().base64PublicKey,
  });
  onTestFinished(async () => {
    await server.stopProcess();
  });
  return server;
}
