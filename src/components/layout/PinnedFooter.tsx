import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '@/theme/tokens';

import { useBottomPadding } from './useBottomPadding';

/** Stays in view under a ListBody, clear of the home indicator. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.footer, { paddingBottom: useBottomPadding() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: 8, paddingHorizontal: PAGE_MARGIN },
});
