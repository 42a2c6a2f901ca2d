import Trophy from 'lucide-react-native/icons/trophy';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/lib/domain/records';
import { joinDetails } from '@/lib/format/text';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { createStylesHook, useControlColor } from '@/theme/useTheme';

const DAY_CELL_HEIGHT = 52;
const MAX_COMPACT_WINDOW_HEIGHT = 700;

export interface DayMarking {
  dotColors: string[];
  hasWeighOff: boolean;
  /** What the marks mean, for screen readers. */
  description: string;
}

export interface DayCellOptions {
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate) => void;
  minDate?: LocalDate | null;
  maxDate?: LocalDate | null;
  markingsByDate?: Record<LocalDate, DayMarking>;
}

export const DayCellContext = createContext<DayCellOptions | null>(null);

/** A short phone gets lower cells, so that the day list starts in view under a six-week month. */
export function useDayCellHeight(): number {
  return useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT ? MIN_TARGET_SIZE : DAY_CELL_HEIGHT;
}

export function DayCell({ date: dateData }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const height = useDayCellHeight();
  const today = useToday();
  const { formatFullDate } = useFormatter();
  const options = useContext(DayCellContext);
  if (!dateData || !options) return null;

  const { selectedDate, onSelectDate, minDate, maxDate, markingsByDate } = options;
  const date = dateData.dateString;
  const marking = markingsByDate?.[date];
  const isSelected = date === selectedDate;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails([formatFullDate(date), marking?.description])}
      disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
      onPress={() => {
        playSelectionHaptic();
        onSelectDate(date);
      }}
      style={[styles.target, { height }]}
    >
      <View style={[styles.cell, { backgroundColor }, date === today && styles.today, isSelected && styles.selected]}>
        <Text color={isSelected ? 'invertedText' : 'text'} maxFontSizeMultiplier={1.3}>
          {dateData.day}
        </Text>
        {markingsByDate && (
          <View style={styles.dots}>
            {marking?.dotColors.map((color) => (
              <View key={color} testID="day-dot" style={[styles.dot, { backgroundColor: color }]} />
            ))}
          </View>
        )}
      </View>
      {marking?.hasWeighOff && (
        <View style={styles.weighOffMark}>
          <Icon icon={Trophy} size={11} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    target: { alignSelf: 'stretch', padding: 2 },
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: 14 },
    today: { borderWidth: 1.5, borderColor: colors.accent },
    selected: { borderWidth: 0, backgroundColor: colors.text },
    dots: { maxWidth: '86%', height: 6, flexDirection: 'row', gap: 2 },
    dot: { width: 6, height: 6, flexShrink: 1, borderRadius: 3 },
    weighOffMark: {
      position: 'absolute',
      top: 0,
      right: 0,
      padding: 3,
      borderRadius: 9,
      backgroundColor: colors.accent,
    },
  }),
);
