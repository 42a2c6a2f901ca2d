import { createRoute } from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  describeError,
  describeJsonBody,
  describeJsonResponse,
  INVALID_BODY_RESPONSES,
  UNAUTHORIZED_RESPONSE,
} from '../../http/openApi';
import {
  authTokensSchema,
  authTokensWithRecoveryCodeSchema,
  changePasswordRequestSchema,
  recoveryCodeRequestSchema,
  recoveryCodeResponseSchema,
  refreshTokenRequestSchema,
  resetPasswordRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from './schemas';

const OPTIONAL_BEARER_SECURITY = [{}, ...BEARER_SECURITY];

const RATE_LIMITED_RESPONSE = { 429: describeError('Too many attempts. `Retry-After` has the wait in seconds') };

const ERROR_RESPONSES = { ...UNAUTHORIZED_RESPONSE, ...INVALID_BODY_RESPONSES, ...RATE_LIMITED_RESPONSE };

const WRONG_PASSWORD_RESPONSE = { 422: describeError('`wrong_password`, or the request is invalid') };

export const createGuestAccountRoute = createRoute({
  operationId: 'createGuestAccount',
  method: 'post',
  path: '/auth/anonymous',
  responses: {
    200: describeJsonResponse(authTokensSchema, 'The tokens of a new guest account'),
    ...RATE_LIMITED_RESPONSE,
  },
});

export const signUpRoute = createRoute({
  operationId: 'signUp',
  description: 'With the access token of a guest, adds the credentials to that account.',
  method: 'post',
  path: '/auth/signup',
  security: OPTIONAL_BEARER_SECURITY,
  request: { body: describeJsonBody(signUpRequestSchema) },
  responses: {
    200: describeJsonResponse(authTokensWithRecoveryCodeSchema, 'Tokens, and a recovery code that is returned once'),
    ...ERROR_RESPONSES,
    409: describeError('`email_taken`'),
  },
});

export const signInRoute = createRoute({
  operationId: 'signIn',
  description: 'With the access token of a guest, merges the guest account into this one.',
  method: 'post',
  path: '/auth/login',
  security: OPTIONAL_BEARER_SECURITY,
  request: { body: describeJsonBody(signInRequestSchema) },
  responses: {
    200: describeJsonResponse(authTokensSchema, 'The tokens of a new session'),
    ...ERROR_RESPONSES,
    401: describeError('`invalid_credentials`, or `unauthorized` if an access token was sent and is not valid'),
  },
});

export const refreshTokensRoute = createRoute({
  operationId: 'refreshTokens',
  method: 'post',
  path: '/auth/refresh',
  request: { body: describeJsonBody(refreshTokenRequestSchema) },
  responses: {
    200: describeJsonResponse(authTokensSchema, 'New tokens. The old refresh token works until the new one is used'),
    ...ERROR_RESPONSES,
    401: describeError('The refresh token is unknown or revoked'),
  },
});

export const signOutRoute = createRoute({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/logout',
  request: { body: describeJsonBody(refreshTokenRequestSchema) },
  responses: { 204: { description: 'The session has ended' }, ...INVALID_BODY_RESPONSES },
});

export const resetPasswordRoute = createRoute({
  operationId: 'resetPassword',
  description: 'Ends all sessions and signs in. With the access token of a guest, also merges the guest account.',
  method: 'post',
  path: '/auth/reset-password',
  security: OPTIONAL_BEARER_SECURITY,
  request: { body: describeJsonBody(resetPasswordRequestSchema) },
  responses: {
    200: describeJsonResponse(authTokensWithRecoveryCodeSchema, 'Tokens, and a recovery code to replace the used one'),
    ...ERROR_RESPONSES,
    422: describeError('`invalid_recovery_code`, or the request is invalid'),
  },
});

export const changePasswordRoute = createRoute({
  operationId: 'changePassword',
  method: 'post',
  path: '/auth/change-password',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(changePasswordRequestSchema) },
  responses: {
    204: { description: 'The password is changed and all other sessions have ended' },
    ...ERROR_RESPONSES,
    ...WRONG_PASSWORD_RESPONSE,
  },
});

export const replaceRecoveryCodeRoute = createRoute({
  operationId: 'replaceRecoveryCode',
  method: 'post',
  path: '/auth/recovery-code',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(recoveryCodeRequestSchema) },
  responses: {
    200: describeJsonResponse(recoveryCodeResponseSchema, 'The new recovery code'),
    ...ERROR_RESPONSES,
    ...WRONG_PASSWORD_RESPONSE,
  },
});
