import { ApiError } from '../../http/errors';

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The token is missing, expired or revoked.');
}

export function createInvalidCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'That e-mail and password don’t match.');
}

export function createInvalidRecoveryCodeError(): ApiError {
  return new ApiError(422, 'invalid_recovery_code', 'That e-mail and recovery code don’t match.');
}

export function createWrongPasswordError(): ApiError {
  return new ApiError(422, 'wrong_password', 'That isn’t your current password.');
}

export function createEmailTakenError(): ApiError {
  return new ApiError(409, 'email_taken', 'This e-mail already has an account. Sign in instead.');
}
