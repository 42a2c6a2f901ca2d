import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertFromInches, convertToInches, type LengthUnit } from '@/lib/domain/length';
import { MAX_LENGTH_IN, MIN_LENGTH_IN } from '@/lib/domain/limits';
import { clampNumber, roundToDigits } from '@/lib/domain/numbers';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { DURATIONS_MS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { STEP_LENGTHS, STEP_WIDTH, TAPE_HEIGHT, TapeScale } from './TapeScale';

/** The position of the tape while lengthIn is null. */
const DEFAULT_LENGTH_IN = 20;

interface TapeProps {
  label: string;
  lengthIn: number | null;
  previousLengthIn: number | null;
  unit: LengthUnit;
  isActive: boolean;
  onChange: (lengthIn: number) => void;
}

/** A measuring tape that slides under a fixed needle. Positions are in steps, the smallest marks of `unit`. */
export function Tape({ label, lengthIn, previousLengthIn, unit, isActive, onChange }: TapeProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const stepLength = STEP_LENGTHS[unit];
  const convertToSteps = (valueIn: number): number => convertFromInches(valueIn, unit) / stepLength;
  const minStep = Math.ceil(convertToSteps(MIN_LENGTH_IN));
  const maxStep = Math.floor(convertToSteps(MAX_LENGTH_IN));
  const valuePosition = clampNumber(convertToSteps(lengthIn ?? DEFAULT_LENGTH_IN), minStep, maxStep);

  // The scale extends beyond both edges, so it can follow in a render after the one that updates the estimate.
  const scaleCenterStep = useDeferredValue(Math.round(valuePosition));
  const position = useSharedValue(valuePosition);
  /** The step under the needle during a drag, and null otherwise. */
  const draggedStep = useSharedValue<number | null>(null);

  useEffect(() => {
    if (draggedStep.get() === null) position.set(withTiming(valuePosition, { duration: DURATIONS_MS.fast }));
  }, [valuePosition, position, draggedStep]);

  function selectStep(step: number): void {
    playSelectionHaptic();
    onChange(convertToInches(clampNumber(step, minStep, maxStep) * stepLength, unit));
  }

  // The tape has no momentum: a day's growth is a few marks, and inertial scrolling would overshoot it.
  const dragGesture = Gesture.Pan()
    .withTestId(label)
    .activeOffsetX([-4, 4])
    .failOffsetY([-16, 16])
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() - changeX / STEP_WIDTH, minStep, maxStep));
      const step = Math.round(position.get());
      if (step === draggedStep.get()) return;
      draggedStep.set(step);
      scheduleOnRN(selectStep, step);
    })
    .onEnd(() => {
      position.set(withTiming(draggedStep.get() ?? valuePosition, { duration: DURATIONS_MS.fast }));
      draggedStep.set(null);
    });

  const scalePosition = useAnimatedStyle(() => ({
    transform: [{ translateX: width / 2 - position.get() * STEP_WIDTH }],
  }));
  const length = roundToDigits(valuePosition * stepLength, 2);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minStep}
        aria-valuemax={maxStep}
        aria-valuenow={Math.round(valuePosition)}
        aria-valuetext={lengthIn === null ? 'Not set' : `${length} ${unit}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStep(Math.round(valuePosition) + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.target}
      >
        <View aria-hidden style={[styles.tape, isActive && styles.activeTape]}>
          <Animated.View style={[styles.scale, scalePosition]}>
            <TapeScale
              centerStep={scaleCenterStep}
              markerStep={previousLengthIn === null ? null : convertToSteps(previousLengthIn)}
              visibleWidth={width}
              unit={unit}
              color={isActive ? 'onAccent' : 'secondaryText'}
            />
          </Animated.View>
        </View>
        <View style={styles.needle}>
          <View style={styles.needleHead} />
          <View style={styles.needleStem} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    target: { paddingTop: 8 },
    tape: { height: TAPE_HEIGHT, overflow: 'hidden', backgroundColor: colors.control, pointerEvents: 'none' },
    activeTape: { backgroundColor: colors.accent },
    scale: { height: TAPE_HEIGHT },
    needle: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
    needleHead: { width: 14, height: 14, borderRadius: 7, backgroundColor: colors.text },
    needleStem: { width: 4, height: 21, marginTop: -3, borderRadius: 2, backgroundColor: colors.text },
  }),
);
