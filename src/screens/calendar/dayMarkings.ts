import type { DayMarking } from '@/components/calendar/DayCell';
import { TASK_TYPES, type LocalDate } from '@/lib/domain/records';
import { TASK_TYPE_LABELS } from '@/lib/format/taskLabels';
import { joinDetails } from '@/lib/format/text';
import type { CalendarMonth } from '@/lib/repositories/agendaRepository';
import { TASK_COLORS } from '@/theme/taskColors';

function buildDayMarking({ occurrences, weighOffs }: CalendarMonth, date: LocalDate): DayMarking {
  const dayOccurrences = occurrences.filter((occurrence) => occurrence.date === date);
  const types = TASK_TYPES.filter((type) => dayOccurrences.some((occurrence) => occurrence.type === type));
  const hasWeighOff = weighOffs.some((weighOff) => weighOff.date === date);
  return {
    dotColors: types.map((type) => TASK_COLORS[type]),
    hasWeighOff,
    description: joinDetails([hasWeighOff && 'Weigh-off', ...types.map((type) => TASK_TYPE_LABELS[type])]),
  };
}

/** Gives each day one dot for each type of task that it has. */
export function buildDayMarkings(month: CalendarMonth): Record<LocalDate, DayMarking> {
  const dates = new Set([...month.occurrences, ...month.weighOffs].map(({ date }) => date));
  return Object.fromEntries([...dates].map((date) => [date, buildDayMarking(month, date)]));
}
