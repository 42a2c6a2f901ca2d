import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { Divider } from '@/components/ui/List';
import { PAGE_MARGIN } from '@/theme/tokens';

import { useBottomPadding } from './useBottomPadding';

/** A screen's content as a virtualized list, with hairlines between rows by default. */
export function ListBody<Item>({ contentContainerStyle, ...listProps }: FlatListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      ItemSeparatorComponent={Divider}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Android's default detaches rows natively, which can crash when `data` changes during a screen transition.
      removeClippedSubviews={false}
      showsVerticalScrollIndicator={false}
      windowSize={7}
      {...listProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
});
