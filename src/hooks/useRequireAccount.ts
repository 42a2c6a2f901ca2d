import { router, useFocusEffect, type Href } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useCallback, useRef } from 'react';

import { requestChoice } from '@/components/sheets/requestChoice';
import { createGuestAccount } from '@/lib/api/accountApi';
import { describeApiError } from '@/lib/api/apiError';
import { hasAccount } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { useServices } from './useServices';
import { useStartSession } from './useStartSession';

function requestAccountChoice(): Promise<'signIn' | 'signUp' | 'guest' | undefined> {
  return requestChoice({
    title: 'This needs an account',
    message: 'Whichever you choose, your garden and its photos are backed up to it.',
    options: [
      { value: 'signIn', label: 'Sign in', description: 'You already have an account.', icon: LogIn },
      { value: 'signUp', label: 'Create an account', description: 'Works on all your phones.', icon: UserRoundPlus },
      { value: 'guest', label: 'Continue as a guest', description: 'No e-mail. Add one later.', icon: UserRound },
    ],
  });
}

/** Returns the function that guards an account-only action. It resolves with whether there is an account by then. */
export function useRequireAccount(): () => Promise<boolean> {
  const { api } = useServices();
  const startSession = useStartSession();
  const resolveOnFocus = useRef<() => void>(undefined);

  useFocusEffect(useCallback(() => resolveOnFocus.current?.(), []));

  /** Resolves when the grower is back on the calling screen. */
  function openScreenAndWait(href: Href): Promise<void> {
    return new Promise((resolve) => {
      resolveOnFocus.current = resolve;
      router.push(href);
    });
  }

  async function startGuestSession(): Promise<void> {
    try {
      await startSession(await createGuestAccount(api), null);
    } catch (error) {
      showToast(describeApiError(error), 'error');
    }
  }

  return async () => {
    if (hasAccount()) return true;
    const choice = await requestAccountChoice();
    if (choice === 'signIn') await openScreenAndWait('/sign-in');
    if (choice === 'signUp') await openScreenAndWait('/create-account');
    if (choice === 'guest') await startGuestSession();
    return hasAccount();
  };
}
