import * as z from 'zod';

import type { SecureStorage } from '@/lib/platform/secureStorage';

import { ApiError, createResponseError, hasErrorCode } from './apiError';
import { zAuthTokens } from './generated/zod.gen';
import type { HttpRequest, HttpTransport } from './httpTransport';
import { createSessionStorage, type SessionStorage, type Tokens } from './sessionStorage';

/** The body of a 204 response. */
export const noContentSchema = z.literal('').nullish();

export interface ApiRequest<Result> extends Omit<HttpRequest, 'accessToken'> {
  /** Keeps another server's 200, such as a Wi-Fi login page, from counting as success. */
  responseSchema: z.ZodType<Result>;
}

export interface ApiClient {
  sessionStorage: SessionStorage;
  /** Sends the access token, and refreshes it once if the server refuses it. Rejects with an ApiError. */
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
  /** Sends no token. */
  sendPublicRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
}

export function createApiClient(transport: HttpTransport, secureStorage: SecureStorage): ApiClient {
  const sessionStorage = createSessionStorage(secureStorage);
  const pendingRefreshes = new Map<Tokens, Promise<void>>();

  async function sendValidatedRequest<Result>(
    { responseSchema, ...request }: ApiRequest<Result>,
    accessToken?: string,
  ): Promise<Result> {
    const result = responseSchema.safeParse(await transport({ ...request, accessToken }));
    if (!result.success) throw new ApiError('response', `${request.method} ${request.path} returned an invalid body`);
    return result.data;
  }

  async function rotateTokens(tokens: Tokens): Promise<void> {
    try {
      const { accessToken, refreshToken } = await sendValidatedRequest({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: tokens.refreshToken },
        responseSchema: zAuthTokens,
      });
      await sessionStorage.replaceTokens(tokens, { accessToken, refreshToken });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      await sessionStorage.replaceTokens(tokens, null);
    }
  }

  /** Requests that were refused with the same tokens share one refresh. */
  async function refreshTokens(rejectedTokens: Tokens): Promise<void> {
    if (sessionStorage.getSession()?.tokens !== rejectedTokens) return;
    const refresh =
      pendingRefreshes.get(rejectedTokens) ??
      rotateTokens(rejectedTokens).finally(() => pendingRefreshes.delete(rejectedTokens));
    pendingRefreshes.set(rejectedTokens, refresh);
    await refresh;
  }

  /** Neither a retry nor a response may pass from the account that made a request to the next one. */
  function assertSameAccount(userId: string | undefined): void {
    if (sessionStorage.getSession()?.account.userId === userId) return;
    throw new ApiError('aborted', `account ${userId} signed out during the request`);
  }

  function getTokens(userId: string | undefined): Tokens {
    assertSameAccount(userId);
    const tokens = sessionStorage.getSession()?.tokens;
    if (!tokens) throw createResponseError(401, 'unauthorized', 'The session has no tokens');
    return tokens;
  }

  async function sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const userId = sessionStorage.getSession()?.account.userId;
    const tokens = getTokens(userId);
    const result = await sendValidatedRequest(request, tokens.accessToken).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      await refreshTokens(tokens);
      return sendValidatedRequest(request, getTokens(userId).accessToken);
    });
    assertSameAccount(userId);
    return result;
  }

  return { sessionStorage, sendRequest, sendPublicRequest: (request) => sendValidatedRequest(request) };
}
