import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/lib/platform/haptics';
import { useSeriesColor } from '@/theme/seriesColors';
import { PAGE_MARGIN } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { listReadings, type ChartData } from './chartData';
import { ChartMarker } from './ChartMarker';
import { ChartPlot } from './ChartPlot';
import {
  CHART_HEIGHT,
  convertDayToX,
  convertToPoint,
  createChartScale,
  findNearestDay,
  PLOT_HEIGHT,
  PLOT_TOP,
  type ChartLayerProps,
} from './chartScale';

interface GrowthChartProps {
  /** Must keep its identity while only selectedDay changes. */
  data: ChartData;
  selectedDay: number;
  onSelectDay: (day: number) => void;
  /** Read by screen readers in place of the lines. */
  summary: string;
  /** The values on selectedDay, for screen readers. */
  selectionText: string;
}

function ChartCursor({ data, scale, day }: ChartLayerProps & { day: number }): ReactElement {
  const styles = useStyles();
  const getSeriesColor = useSeriesColor();
  const markers = listReadings(data, day).map((reading, index) => {
    if (!reading) return null;
    const markerProps = { color: getSeriesColor(index), point: convertToPoint(scale, { day, value: reading.value }) };
    return (
      <Fragment key={index}>
        {index === 0 && <ChartMarker shape="halo" {...markerProps} />}
        <ChartMarker shape={reading.source === 'photoEstimate' ? 'diamond' : 'dot'} {...markerProps} />
      </Fragment>
    );
  });
  return (
    <>
      <View style={[styles.cursorLine, { transform: [{ translateX: convertDayToX(scale, day) }] }]} />
      {markers.reverse()}
    </>
  );
}

/**
 * An edge-to-edge chart on which a drag or a tap selects a day. It has a cursor of its own, because LineChart's pointer
 * renders every line again on each move and reports values outside a series.
 */
export function GrowthChart({
  data,
  selectedDay,
  onSelectDay,
  summary,
  selectionText,
}: GrowthChartProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const scale = useMemo(() => createChartScale(data, width), [data, width]);

  function selectDay(day: number): void {
    if (day === selectedDay || day < scale.startDay || day > scale.endDay) return;
    playSelectionHaptic();
    onSelectDay(day);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('growthChart')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-16, 16])
    .onUpdate(({ x }) => selectDay(findNearestDay(scale, x)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => selectDay(findNearestDay(scale, x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={scale.startDay}
        aria-valuemax={scale.endDay}
        aria-valuenow={selectedDay}
        aria-valuetext={selectionText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectDay(selectedDay + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.chart}
      >
        <View aria-hidden style={styles.layers}>
          <ChartPlot data={data} scale={scale} />
          <ChartCursor data={data} scale={scale} day={selectedDay} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    chart: { height: CHART_HEIGHT, marginHorizontal: -PAGE_MARGIN },
    layers: { flex: 1, pointerEvents: 'none' },
    cursorLine: {
      position: 'absolute',
      top: PLOT_TOP,
      left: -0.5,
      width: 1,
      height: PLOT_HEIGHT,
      backgroundColor: colors.secondaryText,
      opacity: 0.3,
    },
  }),
);
