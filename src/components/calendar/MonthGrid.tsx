import { daysInWeek } from 'date-fns/constants';
import { useCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { addDaysToDate, addMonthsToDate, getYear, getYearMonth } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/records';
import { MIN_TARGET_SIZE, PAGE_MARGIN } from '@/theme/tokens';

import { DayCell, DayCellContext, useDayCellHeight, type DayCellOptions } from './DayCell';

const MAX_WEEK_COUNT = 6;
const REFERENCE_SUNDAY = '2023-01-01';
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthGridProps extends DayCellOptions {
  /** Any date in the month to show. */
  monthDate: LocalDate;
  onChangeMonth: (monthDate: LocalDate) => void;
  /** Reserves six weeks, so that the month buttons of a sheet keep their position from month to month. */
  hasFixedHeight?: boolean;
}

/** Replaces the library's header, whose month and weekday names ignore the locale. */
function EmptyHeader(): null {
  return null;
}

export function MonthGrid({
  monthDate,
  onChangeMonth,
  hasFixedHeight = false,
  ...cellOptions
}: MonthGridProps): ReactElement {
  const { formatMonth, formatWeekday } = useFormatter();
  const dayCellHeight = useDayCellHeight();
  // expo-localization counts Sunday as 1, and react-native-calendars as 0.
  const firstDay = (useCalendars()[0].firstWeekday ?? 1) - 1;
  const weekdayDates = Array.from({ length: daysInWeek }, (_, index) =>
    addDaysToDate(REFERENCE_SUNDAY, firstDay + index),
  );
  // On a narrow phone the grid extends into the page margins, so that each day keeps the minimum target size.
  const remainingWidth = useWindowDimensions().width - 2 * PAGE_MARGIN - daysInWeek * MIN_TARGET_SIZE;

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" fontSize={30} numberOfLines={1} adjustsFontSizeToFit style={styles.fill}>
          {formatMonth(monthDate)}
          <Text color="secondaryText" isInline>{` ${getYear(monthDate)}`}</Text>
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onChangeMonth(addMonthsToDate(monthDate, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => onChangeMonth(addMonthsToDate(monthDate, 1))}
        />
      </View>
      <View style={{ marginHorizontal: Math.min(-2, remainingWidth / 2) }}>
        <View aria-hidden style={styles.weekdays}>
          {weekdayDates.map((date) => (
            <Text
              key={date}
              variant="caption"
              color="secondaryText"
              align="center"
              numberOfLines={1}
              style={styles.fill}
            >
              {formatWeekday(date)}
            </Text>
          ))}
        </View>
        <DayCellContext value={cellOptions}>
          <Calendar
            key={getYearMonth(monthDate)}
            current={monthDate}
            firstDay={firstDay}
            hideExtraDays
            customHeader={EmptyHeader}
            dayComponent={DayCell}
            theme={CALENDAR_THEME}
            style={[styles.weeks, hasFixedHeight && { height: MAX_WEEK_COUNT * dayCellHeight }]}
          />
        </DayCellContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', marginTop: 8, marginBottom: 2 },
  weeks: { paddingLeft: 0, paddingRight: 0 },
});
