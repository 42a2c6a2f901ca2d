import { z } from '@hono/zod-openapi';
import { textSchema } from '../../http/textSchema';

// `abort` keeps overlong input away from the pattern, which backtracks quadratically.
const emailSchema = textSchema
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, { abort: true })
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Must be an e-mail address');

const passwordSchema = z.string().min(1).max(256);
const newPasswordSchema = z.string().min(8).max(256);

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .openapi('SignUpRequest');

export const signInRequestSchema = z.object({ email: emailSchema, password: passwordSchema }).openapi('SignInRequest');

export const refreshTokenRequestSchema = z.object({ refreshToken: z.string() }).openapi('RefreshTokenRequest');

export const resetPasswordRequestSchema = z
  .object({ email: emailSchema, recoveryCode: z.string(), newPassword: newPasswordSchema })
  .openapi('ResetPasswordRequest');

export const changePasswordRequestSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .openapi('ChangePasswordRequest');

export const recoveryCodeRequestSchema = z.object({ password: passwordSchema }).openapi('RecoveryCodeRequest');

export const recoveryCodeResponseSchema = z
  .object({ recoveryCode: z.string().openapi({ example: '7K2M-Q9XD-4HTB-0RWE-C5NP' }) })
  .openapi('RecoveryCodeResponse');

export const authTokensSchema = z
  .object({ userId: z.uuid(), accessToken: z.string(), refreshToken: z.string() })
  .openapi('AuthTokens');

export const authTokensWithRecoveryCodeSchema = z
  .object({ ...authTokensSchema.shape, ...recoveryCodeResponseSchema.shape })
  .openapi('AuthTokensWithRecoveryCode');

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type AuthTokens = z.infer<typeof authTokensSchema>;
export type AuthTokensWithRecoveryCode = z.infer<typeof authTokensWithRecoveryCodeSchema>;
