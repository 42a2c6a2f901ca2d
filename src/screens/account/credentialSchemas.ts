import * as z from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com.';
const LONG_PASSWORD_MESSAGE = `Keep it to ${MAX_PASSWORD_LENGTH} characters.`;

// `abort` keeps overlong input away from the pattern, which backtracks quadratically.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, EMAIL_MESSAGE);

export const passwordSchema = z.string().min(1, 'Enter your password.').max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);
