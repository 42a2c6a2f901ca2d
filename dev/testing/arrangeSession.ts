import type { ApiClient } from '@/lib/api/apiClient';
import { skipSignIn } from '@/stores/sessionStore';
import { FAKE_SESSIONS } from '@dev/fakes/fakeSessions';

/** `none` is a grower who started without an account. */
export type SessionFixture = keyof typeof FAKE_SESSIONS | 'none' | 'freshInstall';

export async function arrangeSession(api: ApiClient, fixture: SessionFixture = 'none'): Promise<void> {
  if (fixture === 'freshInstall') return;
  if (fixture === 'none') await skipSignIn();
  else await api.sessionStorage.saveSession(FAKE_SESSIONS[fixture]);
}
