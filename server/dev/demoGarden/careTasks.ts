import { v5 as uuidv5 } from 'uuid';
import { buildCareTask, type RecordOf } from '../recordBuilders';
import { CREEK_BED_ID, getDemoId, HOOP_HOUSE_ID, NORTH_PLOT_ID, shiftDate } from './demoValues';

type CareTask = RecordOf<'careTask'>;

type SeriesTemplate = Partial<CareTask> & { note: string; startDaysAgo: number; intervalDays: number; time: string };

const SERIES: SeriesTemplate[] = [
  {
    type: 'water',
    plantId: NORTH_PLOT_ID,
    note: '120 gal',
    repeat: 'daily',
    startDaysAgo: 14,
    intervalDays: 1,
    time: '07:00',
  },
  {
    type: 'water',
    plantId: CREEK_BED_ID,
    note: '80 gal',
    repeat: 'everyN',
    repeatN: 3,
    startDaysAgo: 15,
    intervalDays: 3,
    time: '07:30',
  },
  {
    type: 'fertilize',
    note: 'Kelp and potash, 2 oz each',
    repeat: 'weekly',
    startDaysAgo: 28,
    intervalDays: 7,
    time: '18:00',
  },
  {
    type: 'spray',
    note: 'Potassium bicarbonate, both sides of the leaves',
    repeat: 'weekly',
    startDaysAgo: 12,
    intervalDays: 7,
    time: '19:30',
  },
];

/** Returns the series and a completed occurrence for each of its dates before today. */
function buildSeries({ startDaysAgo, intervalDays, time, ...fields }: SeriesTemplate, today: string): CareTask[] {
  const seriesId = getDemoId(fields.note);
  const series = buildCareTask({ id: seriesId, dueAt: `${shiftDate(today, -startDaysAgo)}T${time}`, ...fields });
  const tasks = [series];
  for (let daysAgo = startDaysAgo; daysAgo > 0; daysAgo -= intervalDays) {
    const date = shiftDate(today, -daysAgo);
    const dueAt = `${date}T${time}`;
    const doneAt = new Date(dueAt).toISOString();
    tasks.push({ ...series, id: uuidv5(date, seriesId), seriesId, dueAt, doneAt, repeat: 'none', repeatN: null });
  }
  return tasks;
}

export function buildCareTasks(today: string): CareTask[] {
  return [
    ...SERIES.flatMap((template) => buildSeries(template, today)),
    buildCareTask({
      id: getDemoId('Prune task'),
      type: 'prune',
      plantId: CREEK_BED_ID,
      dueAt: `${shiftDate(today, 1)}T17:00`,
      note: 'Remove tertiaries and bury the last secondaries',
    }),
    buildCareTask({
      id: getDemoId('Transplant task'),
      type: 'other',
      plantId: HOOP_HOUSE_ID,
      dueAt: `${shiftDate(today, 4)}T09:00`,
      note: 'Transplant, first true leaf facing the door',
    }),
  ];
}
