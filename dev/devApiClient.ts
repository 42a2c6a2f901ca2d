import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { createHttpTransport, type ImageFile } from '@/lib/api/httpTransport';
import { createSecureStorage } from '@/lib/platform/secureStorage';

import { createBrowserSecureStorage } from './browser/browserSecureStorage';

const DEV_SERVER_PORT = 8787;

declare global {
  /** Set by the end-to-end tests before the app loads. */
  var overtopApiUrl: string | undefined;
}

/** The dev server runs on the computer that serves the bundle. */
function getDevApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? globalThis.location.host;
  return globalThis.overtopApiUrl ?? `http://${new URL(`http://${bundlerHost}`).hostname}:${DEV_SERVER_PORT}`;
}

async function readImageBlob({ uri }: ImageFile): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export function createDevApiClient(): ApiClient {
  if (Platform.OS === 'web') {
    return createApiClient(createHttpTransport(getDevApiUrl(), readImageBlob), createBrowserSecureStorage());
  }
  return createApiClient(createHttpTransport(getDevApiUrl()), createSecureStorage());
}
