import { hash, randomBytes, randomInt } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';

/** The library's default algorithm is argon2id. memoryCost is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Crockford's base 32, which omits letters that look like digits. Five groups of four carry 100 bits. */
const RECOVERY_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RECOVERY_CODE_GROUP_COUNT = 5;
const RECOVERY_CODE_GROUP_LENGTH = 4;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash suffices for random secrets, which no dictionary contains. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Keyboards encode accented letters differently, so passwords are normalized before hashing. */
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Does the same work when `passwordHash` is null, so that timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

function generateRecoveryCodeGroup(): string {
  const indexes = Array.from({ length: RECOVERY_CODE_GROUP_LENGTH }, () => randomInt(RECOVERY_CODE_ALPHABET.length));
  return indexes.map((index) => RECOVERY_CODE_ALPHABET[index]).join('');
}

export function generateRecoveryCode(): string {
  return Array.from({ length: RECOVERY_CODE_GROUP_COUNT }, generateRecoveryCodeGroup).join('-');
}

/** Ignores letter case and separators, and reads O as 0 and I or L as 1, as in a code copied from paper. */
export function hashRecoveryCode(recoveryCode: string): string {
  const characters = recoveryCode.toUpperCase().replaceAll(/[^0-9A-Z]/g, '');
  return hashToken(characters.replaceAll('O', '0').replaceAll(/[IL]/g, '1'));
}
