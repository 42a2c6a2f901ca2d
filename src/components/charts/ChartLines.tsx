import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';

import { interpolateValue, type DayValue } from '@/lib/domain/growthSeries';
import { useSeriesColor } from '@/theme/seriesColors';
import { useColors } from '@/theme/useTheme';

import { PLOT_HEIGHT, PLOT_TOP, type ChartLayerProps, type ChartScale } from './chartScale';

/** LineChart draws maxValue at 1 pt less than yAxisExtraHeight from its top edge. */
const Y_AXIS_EXTRA_HEIGHT = PLOT_TOP + 1;
/** LineChart mounts views for each column, so a span of years has several days in one. */
const MAX_COLUMN_COUNT = 200;

/** LineChart aligns series by index, so each gets a value in every column, and indices that bound the drawn part. */
function resampleLine(line: DayValue[], { startDay, endDay }: ChartScale, columnCount: number): DataSet {
  const values = Array.from({ length: columnCount + 1 }, (_, index) =>
    interpolateValue(line, startDay + (index * (endDay - startDay)) / columnCount),
  );
  const definedIndices = values.flatMap((value, index) => (value === null ? [] : index));
  return {
    data: values.map((value) => ({ value: value ?? 0 })),
    startIndex: definedIndices[0] ?? 0,
    endIndex: definedIndices.at(-1) ?? 0,
    strokeLinecap: 'round',
  };
}

export function ChartLines({ data, scale }: ChartLayerProps): ReactElement {
  const { accent } = useColors();
  const getSeriesColor = useSeriesColor();
  const columnCount = Math.min(scale.endDay - scale.startDay, MAX_COLUMN_COUNT);

  // LineChart loses the fill of a set that follows one without a fill, so mainSeries is first.
  const dataSets: DataSet[] = [
    { ...resampleLine(data.mainSeries.line, scale, columnCount), areaChart: true, zIndex: 2 },
    ...data.comparedSeries.map(({ line }, index) => ({
      ...resampleLine(line, scale, columnCount),
      color: getSeriesColor(index + 1),
      thickness: 2,
    })),
  ];
  if (data.forecast) {
    dataSets.push({ ...resampleLine(data.forecast.line, scale, columnCount), strokeDashArray: [0.5, 7] });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <LineChart
        // LineChart keeps its old paths when only dataSet changes.
        key={JSON.stringify(dataSets)}
        dataSet={dataSets}
        width={scale.plotWidth}
        height={PLOT_HEIGHT}
        spacing={scale.plotWidth / columnCount}
        initialSpacing={0}
        yAxisOffset={scale.minValue}
        maxValue={scale.maxValue - scale.minValue}
        noOfSectionsBelowXAxis={0}
        color={accent}
        thickness={3}
        startFillColor={accent}
        endFillColor={accent}
        startOpacity={0.4}
        endOpacity={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={Y_AXIS_EXTRA_HEIGHT}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
}
