import { DevSettings, Platform } from 'react-native';

import { requestChoice } from '@/components/sheets/requestChoice';
import { listOptions } from '@/components/ui/option';

import type { FakeBilling, FakeStoreMode } from './fakeBilling';

const CHOICE_LABELS: Record<FakeStoreMode | 'completePayment', string> = {
  purchased: 'Purchases succeed',
  cancelled: 'Purchases are cancelled',
  failed: 'Purchases fail',
  pending: 'Purchases stay pending',
  unavailable: 'The store is unavailable',
  completePayment: 'Complete a pending payment now',
};

async function showControlSheet(billing: FakeBilling): Promise<void> {
  const options = listOptions(CHOICE_LABELS);
  const choice = await requestChoice({ title: 'Fake store', options, selectedValue: billing.getMode() });
  if (choice === 'completePayment') await billing.completePayment();
  else if (choice !== undefined) billing.setMode(choice);
}

/** Adds "Fake store" to a phone's developer menu. In a browser, Alt+S opens the same sheet. */
export function registerFakeStoreControl(billing: FakeBilling): void {
  if (Platform.OS !== 'web') {
    DevSettings.addMenuItem('Fake store', () => showControlSheet(billing));
    return;
  }
  window.addEventListener('keydown', ({ altKey, code }) => {
    if (altKey && code === 'KeyS') void showControlSheet(billing);
  });
}
