import axios, { AxiosError, isAxiosError } from 'axios';

import { ApiError, createResponseError } from './apiError';
import { zErrorResponse } from './generated/zod.gen';

const TIMEOUT_MS = 10_000;
const IMAGE_TIMEOUT_MS = 30_000;

/** A JPEG file on this device. */
export interface ImageFile {
  uri: string;
}

export type MultipartForm = Record<string, string | ImageFile | ImageFile[] | undefined>;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** Null and undefined values are left out. */
  query?: Record<string, string | number | null | undefined>;
  /** Sent as JSON. */
  body?: object;
  form?: MultipartForm;
  /** The response is an ArrayBuffer instead of JSON. */
  isImageDownload?: boolean;
  signal?: AbortSignal;
  accessToken?: string;
}

/** Resolves with the response body, and rejects with an ApiError. */
export type HttpTransport = (request: HttpRequest) => Promise<unknown>;

export type ReadImagePart = (image: ImageFile) => Promise<Blob>;

/** React Native's FormData streams a file from a `{uri, name, type}` object, which the DOM types do not know. */
async function createNativeImagePart({ uri }: ImageFile): Promise<Blob> {
  const part: object = { uri, name: 'image.jpg', type: 'image/jpeg' };
  return part as Blob;
}

async function buildFormData(form: MultipartForm, readImagePart: ReadImagePart): Promise<FormData> {
  const formData = new FormData();
  for (const [name, values = []] of Object.entries(form)) {
    for (const value of [values].flat()) {
      formData.append(name, typeof value === 'string' ? value : await readImagePart(value));
    }
  }
  return formData;
}

/** The result has no `cause`, because an AxiosError holds the request's token and body. */
function convertAxiosError({ code, response }: AxiosError, route: string, isPastDeadline: boolean): ApiError {
  if (code === AxiosError.ERR_CANCELED) return new ApiError('aborted', `${route} was aborted`);
  // React Native on Android reports an expired timeout as a network error.
  const hasTimedOut = code === AxiosError.ETIMEDOUT || (isPastDeadline && !response?.status);
  if (hasTimedOut) return new ApiError('timeout', `${route} timed out`);
  if (!response?.status) return new ApiError('offline', `${route} got no response`);
  const { data: body } = zErrorResponse.safeParse(response.data);
  if (body) return createResponseError(response.status, body.code, body.message);
  return new ApiError('response', `${route} failed with status ${response.status}`, {
    status: response.status,
    // The error body of an image download is binary too.
    code: response.status === 401 ? 'unauthorized' : undefined,
  });
}

export function createHttpTransport(baseUrl: string, readImagePart = createNativeImagePart): HttpTransport {
  // The fetch adapter cannot send React Native's file parts. Node has no XHR and takes the second adapter.
  const client = axios.create({
    baseURL: baseUrl,
    adapter: ['xhr', 'http'],
    transitional: { clarifyTimeoutError: true },
  });

  return async ({ method, path, query, body, form, isImageDownload, signal, accessToken }) => {
    const timeoutMs = form || isImageDownload ? IMAGE_TIMEOUT_MS : TIMEOUT_MS;
    const deadlineMs = Date.now() + timeoutMs;
    try {
      const response = await client.request({
        method,
        url: path,
        params: query,
        data: form ? await buildFormData(form, readImagePart) : body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        responseType: isImageDownload ? 'arraybuffer' : 'json',
        timeout: timeoutMs,
        signal,
      });
      return response.data;
    } catch (error) {
      throw isAxiosError(error) ? convertAxiosError(error, `${method} ${path}`, Date.now() >= deadlineMs) : error;
    }
  };
}
