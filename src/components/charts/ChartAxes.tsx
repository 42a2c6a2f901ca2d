import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/useTheme';

import { convertDayToX, convertValueToY, PLOT_BOTTOM, type ChartLayerProps } from './chartScale';

const GRIDLINE_ROW_HEIGHT = 24;
const DAY_LABEL_WIDTH = 72;

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="tab" color="secondaryText" maxFontSizeMultiplier={1.15}>
      {text}
    </Text>
  );
}

export function ChartAxes({ data, scale }: ChartLayerProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {scale.gridlineValues.map((value) => (
        <View key={value} style={[styles.row, { top: convertValueToY(scale, value) - GRIDLINE_ROW_HEIGHT / 2 }]}>
          <View style={[styles.gridline, { width: scale.plotWidth + 10 }]} />
          <AxisLabel text={data.formatValue(value)} />
        </View>
      ))}
      {scale.tickDays.map((day, index) => (
        <View key={day} style={[styles.dayLabel, { left: convertDayToX(scale, day) - DAY_LABEL_WIDTH / 2 }]}>
          <AxisLabel text={index === 0 ? `Day ${day}` : String(day)} />
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      left: 0,
      right: 10,
      height: GRIDLINE_ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    gridline: { height: 1, backgroundColor: colors.hairline },
    dayLabel: { position: 'absolute', top: PLOT_BOTTOM + 8, width: DAY_LABEL_WIDTH, alignItems: 'center' },
  }),
);
