import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import { MonthGrid } from '@/components/calendar/MonthGrid';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/hooks/useToday';
import { getMonthStart } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/records';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { openNewTaskForm } from './calendarRoutes';
import { buildDayMarkings } from './dayMarkings';
import { DaySection } from './DaySection';
import { MissedTasksSection } from './MissedTasksSection';
import { NextWeighOffSection } from './NextWeighOffSection';
import { calendarParamsSchema } from './routeParams';
import { useCalendarMonth } from './useCalendarMonth';

/** The selected day is the route's `date` parameter. Without one it is today, and follows midnight. */
export function CalendarScreen(): ReactElement {
  const today = useToday();
  const { date: selectedDate = today } = calendarParamsSchema.parse(useLocalSearchParams());
  const query = useCalendarMonth(selectedDate);
  const month = query.data;
  const markingsByDate = useMemo(() => (month ? buildDayMarkings(month) : {}), [month]);

  function selectDate(date: LocalDate): void {
    router.setParams({ date: date === today ? undefined : date });
  }

  function selectMonth(monthDate: LocalDate): void {
    const monthStart = getMonthStart(monthDate);
    selectDate(monthStart === getMonthStart(today) ? today : monthStart);
  }

  return (
    <Screen>
      <ScreenHeader title="Calendar">
        <Chip label="Today" onPress={() => selectDate(today)} />
        <IconButton icon={Plus} label="New task" onPress={() => openNewTaskForm({ date: selectedDate })} />
      </ScreenHeader>
      <ScrollBody>
        <MonthGrid
          monthDate={selectedDate}
          onChangeMonth={selectMonth}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          markingsByDate={markingsByDate}
        />
        {month ? (
          <>
            <DaySection date={selectedDate} month={month} />
            {selectedDate === today && <MissedTasksSection />}
            <NextWeighOffSection selectedDate={selectedDate} />
          </>
        ) : (
          <QueryFallback query={query} skeleton="rows" />
        )}
      </ScrollBody>
    </Screen>
  );
}
