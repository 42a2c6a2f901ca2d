import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { PAGE_MARGIN } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { goBack } from './goBack';
import { useBackButton } from './useBackButton';

export type ExitButton = 'back' | 'close';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** Omitted on a tab. */
  exitButton?: ExitButton;
  /** Replaces going back, for the exit button and for Android's Back. */
  onExit?: () => void;
  /** The controls at the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, exitButton, onExit, children }: ScreenHeaderProps): ReactElement {
  const isFocused = useIsFocused();
  useBackButton(isFocused ? onExit : undefined);
  return (
    <View style={styles.header}>
      {exitButton && <IconButton {...EXIT_BUTTONS[exitButton]} onPress={onExit ?? goBack} style={styles.exitButton} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={exitButton ? 'section' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
  exitButton: { marginRight: 4 },
  titles: { flex: 1 },
});
