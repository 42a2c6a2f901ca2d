import type { SecureStorage } from '@/lib/platform/secureStorage';

/** A browser has no keychain. The prefix keeps these keys apart from AsyncStorage's, which share localStorage. */
export const SECURE_KEY_PREFIX = 'secure.';

export function createBrowserSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    deleteItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  };
}
