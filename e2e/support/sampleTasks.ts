import { getOccurrenceId } from '@/lib/repositories/careTaskRepository';
import { buildCareTask, buildCompetition, TODAY } from '@dev/testing/builders';

import type { Device } from './device';
import { barnSide, northPlot, sampleGarden } from './sampleGarden';

const SWIPE_DISTANCE = 140;

const fertilizeSeries = buildCareTask({
  type: 'fertilize',
  plantId: barnSide.id,
  dueAt: '2026-08-02T07:00',
  repeat: 'everyN',
  repeatN: 3,
  note: 'Kelp, 2 oz',
});

export const sampleTasks = [
  fertilizeSeries,
  buildCareTask({
    ...fertilizeSeries,
    id: getOccurrenceId(fertilizeSeries.id, TODAY),
    seriesId: fertilizeSeries.id,
    dueAt: `${TODAY}T07:00`,
    repeat: 'none',
    repeatN: null,
    doneAt: `${TODAY}T07:10:00.000Z`,
  }),
  buildCareTask({
    plantId: northPlot.id,
    dueAt: '2026-08-01T18:00',
    repeat: 'everyN',
    repeatN: 2,
    reminder: true,
    note: '80 gal',
  }),
  buildCareTask({ type: 'spray', dueAt: '2026-08-04T19:30', repeat: 'weekly' }),
];

/** The sample garden with three series and a planned weigh-off, as launch options. */
export const plannedGarden = {
  ...sampleGarden,
  records: {
    ...sampleGarden.records,
    careTask: sampleTasks,
    competition: [buildCompetition({ name: 'State Fair', date: '2026-08-29', place: 'Main barn' })],
  },
};

/** Drags a task's row to the left. */
export async function swipeTaskRow({ page }: Device, name: RegExp) {
  const row = page.getByRole('checkbox', { name });
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
