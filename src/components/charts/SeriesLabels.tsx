import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { interpolateValue, type DayValue } from '@/lib/domain/growthSeries';
import type { Point } from '@/lib/domain/imageLayout';
import { useSeriesColor } from '@/theme/seriesColors';
import { useColors } from '@/theme/useTheme';

import { listSeries } from './chartData';
import { convertToPoint, type ChartLayerProps, type ChartScale } from './chartScale';
import { LABEL_HEIGHT, layOutLabels } from './labelLayout';

/** An upper estimate of the label font's average advance width. */
const CHARACTER_WIDTH = 6.5;
const LABEL_WIDTH_MARGIN = 14;
const SAMPLE_COUNT = 80;

function sampleLine(line: DayValue[], scale: ChartScale): Point[] {
  const dayStep = (scale.endDay - scale.startDay) / SAMPLE_COUNT;
  const days = Array.from({ length: SAMPLE_COUNT }, (_, index) => scale.startDay + index * dayStep);
  return days.flatMap((day) => {
    const value = interpolateValue(line, day);
    return value === null ? [] : convertToPoint(scale, { day, value });
  });
}

/** Names the forecast above its band, and in a comparison every series at the end of its line. */
export function SeriesLabels({ data, scale }: ChartLayerProps): ReactElement {
  const colors = useColors();
  const getSeriesColor = useSeriesColor();
  const { forecast, comparedSeries } = data;

  const namedLines = (comparedSeries.length === 0 ? [] : listSeries(data)).map(({ name, line }, index) => ({
    name,
    line,
    color: index === 0 ? colors.accentText : getSeriesColor(index),
  }));
  if (forecast) namedLines.unshift({ name: forecast.label, line: forecast.upperBounds, color: colors.text });

  const labels = namedLines.flatMap(({ name, line, color }) => {
    const endPoint = line.at(-1);
    const width = name.length * CHARACTER_WIDTH + LABEL_WIDTH_MARGIN;
    return endPoint ? { name, color, width, anchor: convertToPoint(scale, endPoint) } : [];
  });
  const linePoints = namedLines.flatMap(({ line }) => sampleLine(line, scale));

  return (
    <>
      {layOutLabels(labels, linePoints, scale.plotWidth).map(({ name, color, anchor, frame }, index) => (
        <View key={index} style={[styles.frame, frame, frame.left < anchor.x && styles.leftOfAnchor]}>
          <View style={styles.label}>
            <View style={[styles.background, { backgroundColor: colors.page }]} />
            <Text variant="tab" isEmphasized numberOfLines={1} allowFontScaling={false} style={{ color }}>
              {name}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', height: LABEL_HEIGHT, alignItems: 'flex-start', justifyContent: 'center' },
  leftOfAnchor: { alignItems: 'flex-end' },
  label: { paddingHorizontal: 4 },
  background: { position: 'absolute', inset: 0, borderRadius: 8, opacity: 0.7 },
});
