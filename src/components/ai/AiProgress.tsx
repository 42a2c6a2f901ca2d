import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { FileImage } from '@/components/photos/PhotoImage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const PHOTO_HEIGHT = 220;
const SWEEP_MARGIN = 28;
const SWEEP_DURATION_MS = 1400;

interface AiProgressProps {
  title: string;
  photoUri: string | undefined;
  onCancel: () => void;
}

export function AiProgress({ title, photoUri, onCancel }: AiProgressProps): ReactElement {
  const styles = useStyles();
  const lineY = useSharedValue(SWEEP_MARGIN);

  useEffect(() => {
    lineY.set(withRepeat(withTiming(PHOTO_HEIGHT - SWEEP_MARGIN, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [lineY]);

  const linePosition = useAnimatedStyle(() => ({ transform: [{ translateY: lineY.get() }] }));
  const scannedPhoto = (
    <View accessible role="progressbar" aria-label={title} style={styles.photo}>
      {photoUri !== undefined && <FileImage uri={photoUri} />}
      <Animated.View style={[styles.line, linePosition]} />
    </View>
  );

  return (
    <ScrollBody>
      <EmptyState artwork={scannedPhoto} title={title} message="This usually takes a few seconds.">
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </EmptyState>
    </ScrollBody>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    photo: { height: PHOTO_HEIGHT, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.card },
    line: { height: 3, backgroundColor: colors.accent, boxShadow: `0 0 24px 6px ${colors.accent}` },
  }),
);
