import type { Session } from '@/lib/api/sessionStorage';

export const FAKE_USER_ID = '11111111-1111-4111-8111-111111111111';
export const FAKE_TOKENS = { accessToken: 'fake-access-token', refreshToken: 'fake-refresh-token' };
export const FAKE_RECOVERY_CODE = '7K2M-Q9XD-4HTB-0RWE-C5NP';

export const FAKE_SESSIONS = {
  signedIn: { account: { userId: FAKE_USER_ID, email: 'grower@example.com' }, tokens: FAKE_TOKENS },
  guest: { account: { userId: FAKE_USER_ID, email: null }, tokens: FAKE_TOKENS },
  expired: { account: { userId: FAKE_USER_ID, email: 'grower@example.com' }, tokens: null },
} satisfies Record<string, Session>;
