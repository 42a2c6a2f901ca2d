import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { PAGE_MARGIN } from '@/theme/tokens';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { MIN_BOTTOM_PADDING, useBottomPadding } from './useBottomPadding';

/** Leaves room for an error message under the focused input. */
const FOCUSED_INPUT_MARGIN = 48;

interface ScrollBodyProps {
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's scrolling content, which keeps the focused input above the keyboard. */
export function ScrollBody({ footer, contentStyle, children }: ScrollBodyProps): ReactElement {
  const styles = useStyles();
  const pageColor = useColors().page;
  const paddingBottom = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={[styles.content, !footer && { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: paddingBottom - MIN_BOTTOM_PADDING / 2 }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom }]}
          >
            <LinearGradient colors={[`${pageColor}00`, pageColor]} style={styles.fade} />
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    scroller: { flex: 1 },
    content: { flexGrow: 1, gap: 12, paddingHorizontal: PAGE_MARGIN, paddingBottom: MIN_BOTTOM_PADDING },
    fade: {
      position: 'absolute',
      top: -MIN_BOTTOM_PADDING,
      left: 0,
      right: 0,
      height: MIN_BOTTOM_PADDING,
      pointerEvents: 'none',
    },
    footer: { gap: 8, paddingTop: 8, paddingHorizontal: PAGE_MARGIN, backgroundColor: colors.page },
  }),
);
