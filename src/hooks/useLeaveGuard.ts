import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { goBack } from '@/navigation/goBack';

export interface LeaveGuard {
  /** Leaves without asking, by default to the previous screen. Only the first call navigates. */
  leaveScreen: (navigate?: () => void) => void;
  hasLeftScreen: () => boolean;
}

/** Asks before any navigation discards unsaved changes. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const hasLeft = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      hasLeft.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return {
    leaveScreen(navigate = goBack) {
      if (hasLeft.current) return;
      hasLeft.current = true;
      navigate();
    },
    hasLeftScreen: () => hasLeft.current,
  };
}
