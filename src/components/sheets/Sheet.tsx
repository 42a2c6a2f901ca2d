import { useEffect, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/navigation/useBackButton';
import { removeSheet, type OpenSheet } from '@/stores/sheetStore';
import { DURATIONS_MS, MIN_TARGET_SIZE, PAGE_MARGIN, RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: DURATIONS_MS.standard, easing: Easing.out(Easing.cubic) };

export function Sheet({ id, title, message, content, isClosing, dismissSheet }: OpenSheet): ReactElement {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const marginTop = useSafeAreaInsets().top + MIN_TARGET_SIZE;
  const paddingBottom = useBottomPadding();
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isClosing ? 0 : 1, TIMING));
    if (!isClosing) return;
    const timer = setTimeout(() => removeSheet(id), TIMING.duration);
    return () => clearTimeout(timer);
  }, [id, isClosing, openFraction]);

  useBackButton(isClosing ? undefined : dismissSheet);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(dismissSheet);
      else dragDistance.set(withTiming(0, TIMING));
    });

  const backdropOpacity = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      aria-hidden={isClosing}
      aria-label={title}
      onAccessibilityEscape={dismissSheet}
      style={styles.overlay}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View style={[styles.backdrop, backdropOpacity]}>
          <Pressable role="button" aria-label="Dismiss" onPress={dismissSheet} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <Animated.View style={[styles.panel, { marginTop }, isClosing && styles.inert, panelPosition]}>
          <Card style={styles.card}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text role="heading" variant="title">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom }]}
            >
              {message !== undefined && (
                <Text color="secondaryText" style={styles.message}>
                  {message}
                </Text>
              )}
              {content}
            </ScrollView>
          </Card>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
    container: { flex: 1, justifyContent: 'flex-end' },
    panel: { flexShrink: 1 },
    inert: { pointerEvents: 'box-only' },
    card: {
      flexShrink: 1,
      padding: 0,
      borderRadius: 0,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.card,
    },
    header: { gap: 16, paddingHorizontal: PAGE_MARGIN, paddingTop: 10, paddingBottom: 8 },
    handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
    content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
    message: { marginBottom: 12 },
  }),
);
