import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheetStore } from '@/stores/sheetStore';
import { useToastStore } from '@/stores/toastStore';

import { Sheet } from './Sheet';
import { ToastBanner } from './ToastBanner';

/**
 * Draws sheets and toasts above the navigator. They are not native modals, because iOS cannot present one modal while
 * it dismisses another, and one question often follows another.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const sheets = useSheetStore((state) => state.sheets);
  const toast = useToastStore((state) => state.toast);
  return (
    <>
      <View collapsable={false} aria-hidden={sheets.some((sheet) => !sheet.isClosing)} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} {...sheet} />
      ))}
      {toast && <ToastBanner toast={toast} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
