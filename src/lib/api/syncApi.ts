import * as z from 'zod';

import type { ApiClient } from './apiClient';
import type { SyncRecord, SyncRequest, SyncResponse, UploadPhotoResponse } from './generated/types.gen';
import { zSyncResponse, zUploadPhotoResponse } from './generated/zod.gen';

/** The server has validated each record. Repeating that here would dominate a first sync. */
const syncResponseSchema = zSyncResponse.extend({ changes: z.custom<SyncRecord[]>(Array.isArray) });

const jpegSchema = z
  .custom<ArrayBuffer>()
  .transform((buffer) => new Uint8Array(buffer))
  .refine((bytes) => bytes[0] === 0xff && bytes[1] === 0xd8);

export function exchangeChanges(api: ApiClient, body: SyncRequest, signal?: AbortSignal): Promise<SyncResponse> {
  return api.sendRequest({ method: 'POST', path: '/sync', body, signal, responseSchema: syncResponseSchema });
}

export function uploadPhoto(
  api: ApiClient,
  { id, uri }: { id: string; uri: string },
  signal: AbortSignal,
): Promise<UploadPhotoResponse> {
  const form = { id, image: { uri } };
  return api.sendRequest({ method: 'POST', path: '/photos', form, signal, responseSchema: zUploadPhotoResponse });
}

export function downloadPhoto(api: ApiClient, id: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  const path = `/photos/${id}`;
  return api.sendRequest({ method: 'GET', path, isImageDownload: true, signal, responseSchema: jpegSchema });
}
