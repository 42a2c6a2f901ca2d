import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const MIN_BOTTOM_PADDING = 16;

/** The space under a screen's last element. Inside a tab, the tab bar already covers the home indicator. */
export function useBottomPadding(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTab ? MIN_BOTTOM_PADDING : Math.max(bottom + 4, MIN_BOTTOM_PADDING);
}
