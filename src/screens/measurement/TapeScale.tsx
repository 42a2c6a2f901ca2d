import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { LengthUnit } from '@/lib/domain/length';
import type { Colors } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

export const TAPE_HEIGHT = 54;
export const STEP_WIDTH = 13;
export const STEP_LENGTHS: Record<LengthUnit, number> = { in: 0.25, cm: 0.5 };

/** A segment runs from one printed number to the next. */
const MARK_HEIGHTS = [22, 9, 15, 9];
const STEPS_PER_SEGMENT = MARK_HEIGHTS.length;
const SEGMENT_WIDTH = STEPS_PER_SEGMENT * STEP_WIDTH;
/** Drawn beyond each edge, so that a fast drag shows no gap before the next render. */
const OVERSCAN_SEGMENT_COUNT = 3;
const MARKER_WIDTH = 14;
const MARKER_HEIGHT = 8;

interface TapeScaleProps {
  centerStep: number;
  /** The previous reading. */
  markerStep: number | null;
  visibleWidth: number;
  unit: LengthUnit;
  color: keyof Colors;
}

interface SegmentLabelProps extends Pick<TapeScaleProps, 'unit' | 'color'> {
  segmentIndex: number;
}

function buildMarksPath(segmentCount: number): string {
  const marks = Array.from({ length: segmentCount * STEPS_PER_SEGMENT }, (_, step) => {
    return `M${step * STEP_WIDTH} 0v${MARK_HEIGHTS[step % STEPS_PER_SEGMENT]}`;
  });
  return marks.join('');
}

const SegmentLabel = memo(function SegmentLabel({ segmentIndex, unit, color }: SegmentLabelProps): ReactElement {
  return (
    <Text
      color={color}
      align="center"
      maxFontSizeMultiplier={1.15}
      style={[styles.label, { left: (segmentIndex - 0.5) * SEGMENT_WIDTH }]}
    >
      {segmentIndex * STEPS_PER_SEGMENT * STEP_LENGTHS[unit]}
    </Text>
  );
});

/** The marks and numbers around centerStep, positioned from step 0 at the left edge of the parent. */
export const TapeScale = memo(function TapeScale({
  centerStep,
  markerStep,
  visibleWidth,
  unit,
  color,
}: TapeScaleProps): ReactElement {
  const markColor = useColors()[color];
  const halfSegmentCount = Math.ceil(visibleWidth / 2 / SEGMENT_WIDTH) + OVERSCAN_SEGMENT_COUNT;
  const firstSegmentIndex = Math.max(0, Math.round(centerStep / STEPS_PER_SEGMENT) - halfSegmentCount);
  const segmentIndexes = Array.from({ length: 2 * halfSegmentCount + 1 }, (_, index) => firstSegmentIndex + index);

  return (
    <>
      <View style={[styles.marks, { left: firstSegmentIndex * SEGMENT_WIDTH }]}>
        <Svg width={segmentIndexes.length * SEGMENT_WIDTH} height={Math.max(...MARK_HEIGHTS)}>
          <Path d={buildMarksPath(segmentIndexes.length)} stroke={markColor} strokeWidth={1.5} />
        </Svg>
      </View>
      {segmentIndexes.map((segmentIndex) => (
        <SegmentLabel key={segmentIndex} segmentIndex={segmentIndex} unit={unit} color={color} />
      ))}
      {markerStep !== null && (
        <View style={[styles.marker, { left: markerStep * STEP_WIDTH - MARKER_WIDTH / 2 }]}>
          <Svg width={MARKER_WIDTH} height={MARKER_HEIGHT}>
            <Path d={`M0 ${MARKER_HEIGHT}H${MARKER_WIDTH}L${MARKER_WIDTH / 2} 0Z`} fill={markColor} />
          </Svg>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: 0 },
  label: { position: 'absolute', top: 25, width: SEGMENT_WIDTH },
  marker: { position: 'absolute', bottom: 0 },
});
