import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { interpolateValue, type DayValue } from '@/lib/domain/growthSeries';
import { useSeriesColor } from '@/theme/seriesColors';
import { useColors } from '@/theme/useTheme';

import { listSeries } from './chartData';
import { convertToPoint, type ChartLayerProps, type ChartScale, type Point } from './chartScale';
import { LABEL_HEIGHT, layOutLabels } from './labelLayout';

/** A generous average for the label font. */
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

/** Names the forecast, and in a comparison every series, at the end of its line. */
export function SeriesLabels({ data, scale }: ChartLayerProps): ReactElement {
  const colors = useColors();
  const getSeriesColor = useSeriesColor();
  const { forecast, comparedSeries } = data;

  const namedLines = (comparedSeries.length === 0 ? [] : listSeries(data)).map(({ name, line }, index) => ({
    name,
    line,
    color: index === 0 ? colors.accentText : getSeriesColor(index),
  }));
  if (forecast) namedLines.unshift({ name: forecast.label, line: forecast.line, color: colors.text });

  const labels = namedLines.flatMap(({ name, line, color }) => {
    const endPoint = line.at(-1);
    const width = name.length * CHARACTER_WIDTH + LABEL_WIDTH_MARGIN;
    return endPoint ? { name, color, width, anchor: convertToPoint(scale, endPoint) } : [];
  });
  const linePoints = namedLines.flatMap(({ line }) => sampleLine(line, scale));

  return (
    <>
      {layOutLabels(labels, linePoints, scale.plotWidth).map(({ name, color, anchor, frame }, index) => (
        <Text
          key={index}
          variant="tab"
          isEmphasized
          align={frame.left < anchor.x ? 'right' : 'left'}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, frame, { color }]}
        >
          {name}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', lineHeight: LABEL_HEIGHT },
});
