import { requestConfirmation } from './requestConfirmation';

/** Asks "Delete this photo?" for the noun "photo". Resolves with false when the grower keeps it. */
export function requestDeletion(noun: string, message: string): Promise<boolean> {
  return requestConfirmation({
    title: `Delete this ${noun}?`,
    message,
    confirmLabel: `Delete ${noun}`,
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}
