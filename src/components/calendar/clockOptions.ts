import { minutesInHour } from 'date-fns/constants';

import type { Option } from '@/components/ui/option';
import { createTime, joinDateAndTime, padClockNumber, type LocalTime } from '@/lib/domain/wallClock';
import type { DateFormatter } from '@/lib/format/dateFormatter';

const HOURS_PER_PERIOD = 12;
const MINUTE_STEP = 5;
/** A date without a clock change, so that every time exists on it. */
const REFERENCE_DATE = '2023-01-04';

interface ClockOptions {
  /** Values are hours from 0 to 23. */
  hourOptions: Option<number>[];
  /** The selected hour before and after noon, or null on a 24-hour clock. */
  periodOptions: Option<number>[] | null;
}

function listPaddedOptions(count: number, step: number): Option<number>[] {
  return Array.from({ length: count }, (_, index) => ({ value: index * step, label: padClockNumber(index * step) }));
}

export const MINUTE_OPTIONS = listPaddedOptions(minutesInHour / MINUTE_STEP, MINUTE_STEP);

export function formatClockTime(time: LocalTime, { formatTime }: DateFormatter): string {
  return formatTime(joinDateAndTime(REFERENCE_DATE, time));
}

/** The hour cycle and the names for AM and PM come from formatted times, so the picker agrees with every other screen. */
export function getClockOptions(selectedHour: number, formatter: DateFormatter): ClockOptions {
  const uses24HourClock = formatClockTime('13:00', formatter).includes('13');
  if (uses24HourClock) return { hourOptions: listPaddedOptions(2 * HOURS_PER_PERIOD, 1), periodOptions: null };

  const morningHour = selectedHour % HOURS_PER_PERIOD;
  const periodStartHour = selectedHour - morningHour;
  return {
    hourOptions: Array.from({ length: HOURS_PER_PERIOD }, (_, index) => ({
      value: periodStartHour + index,
      label: String(index === 0 ? HOURS_PER_PERIOD : index),
    })),
    periodOptions: [morningHour, morningHour + HOURS_PER_PERIOD].map((hour) => {
      const timeText = formatClockTime(createTime(hour, 0), formatter);
      return { value: hour, label: timeText.replace(/\d+\D+\d+/, '').trim() };
    }),
  };
}
