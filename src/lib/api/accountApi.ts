import { noContentSchema, type ApiClient, type ApiRequest } from './apiClient';
import { hasErrorCode } from './apiError';
import type {
  AuthTokens,
  AuthTokensWithRecoveryCode,
  ChangePasswordRequest,
  RecoveryCodeRequest,
  RecoveryCodeResponse,
  RefreshTokenRequest,
  ResetPasswordRequest,
  SignInRequest,
  SignUpRequest,
} from './generated/types.gen';
import { zAuthTokens, zAuthTokensWithRecoveryCode, zRecoveryCodeResponse } from './generated/zod.gen';

/** With a guest's token, the server carries the guest's records and purchase over to the account. */
async function sendRequestAsGuest<Result>(api: ApiClient, request: ApiRequest<Result>): Promise<Result> {
  try {
    return await api.sendRequest(request);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    return api.sendPublicRequest(request);
  }
}

export function createGuestAccount(api: ApiClient): Promise<AuthTokens> {
  return api.sendPublicRequest({ method: 'POST', path: '/auth/anonymous', responseSchema: zAuthTokens });
}

export function signIn(api: ApiClient, body: SignInRequest): Promise<AuthTokens> {
  return sendRequestAsGuest(api, { method: 'POST', path: '/auth/login', body, responseSchema: zAuthTokens });
}

export function signUp(api: ApiClient, body: SignUpRequest): Promise<AuthTokensWithRecoveryCode> {
  const responseSchema = zAuthTokensWithRecoveryCode;
  return sendRequestAsGuest(api, { method: 'POST', path: '/auth/signup', body, responseSchema });
}

export function resetPassword(api: ApiClient, body: ResetPasswordRequest): Promise<AuthTokensWithRecoveryCode> {
  const responseSchema = zAuthTokensWithRecoveryCode;
  return sendRequestAsGuest(api, { method: 'POST', path: '/auth/reset-password', body, responseSchema });
}

export async function changePassword(api: ApiClient, body: ChangePasswordRequest): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/auth/change-password', body, responseSchema: noContentSchema });
}

export function replaceRecoveryCode(api: ApiClient, body: RecoveryCodeRequest): Promise<RecoveryCodeResponse> {
  return api.sendRequest({ method: 'POST', path: '/auth/recovery-code', body, responseSchema: zRecoveryCodeResponse });
}

export async function revokeTokens(api: ApiClient, body: RefreshTokenRequest): Promise<void> {
  await api.sendPublicRequest({ method: 'POST', path: '/auth/logout', body, responseSchema: noContentSchema });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: '/me', responseSchema: noContentSchema });
}
