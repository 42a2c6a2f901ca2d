import { listOccurrences } from '@/lib/domain/taskOccurrences';
import { buildCareTask, buildPlant } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import {
  deleteOccurrence,
  deleteSeries,
  getCarePlan,
  getOccurrenceId,
  setOccurrenceNote,
  toggleOccurrenceDone,
  updateTask,
} from './careTaskRepository';
import { deleteWithDependents } from './deleteCascade';
import { listIds, listRecords } from './recordStorage';

const plant = buildPlant();
let database;

async function listOccurrenceValues(field, fromDate = '2026-08-01', toDate = '2026-08-31') {
  const { records } = await getCarePlan(database, fromDate, toDate);
  return listOccurrences(records, fromDate, toDate).map((occurrence) => occurrence[field]);
}

const listStoredIds = async () => listIds(await listRecords(database, 'careTask'));

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('a daily series from August 10 to 12', () => {
  const series = buildCareTask({
    id: '11111111-1111-4111-8111-111111111111',
    plantId: plant.id,
    dueAt: '2026-08-10T07:00',
    repeat: 'daily',
    repeatEndDate: '2026-08-12',
    note: '2 oz',
  });

  beforeEach(() => insertRecords(database, { plant: [plant], careTask: [series] }));

  it('occurs in a range that begins after its start', async () => {
    expect(await listOccurrenceValues('date', '2026-08-12', '2026-08-12')).toEqual(['2026-08-12']);
  });

  it('takes a note for one date alone', async () => {
    await setOccurrenceNote(database, series.id, '2026-08-11', '3 oz today');

    expect(await listOccurrenceValues('note')).toEqual(['2 oz', '3 oz today', '2 oz']);
  });

  it("moves an annotated date to the series' new time", async () => {
    await setOccurrenceNote(database, series.id, '2026-08-11', '3 oz today');

    await updateTask(database, series.id, { dueAt: '2026-08-10T08:00' });

    expect(await listOccurrenceValues('dueAt', '2026-08-11', '2026-08-11')).toEqual(['2026-08-11T08:00']);
  });

  it('omits a deleted date', async () => {
    await deleteOccurrence(database, series.id, '2026-08-11');

    expect(await listOccurrenceValues('date')).toEqual(['2026-08-10', '2026-08-12']);
  });

  it('leaves no skipped or annotated rows when it is deleted', async () => {
    await deleteOccurrence(database, series.id, '2026-08-11');
    await setOccurrenceNote(database, series.id, '2026-08-12', '3 oz today');

    await deleteSeries(database, series.id);

    expect(await listStoredIds()).toEqual([]);
  });

  it('occurs on a skipped date after it becomes a single task on that date', async () => {
    await deleteOccurrence(database, series.id, '2026-08-10');

    await updateTask(database, series.id, { repeat: 'none' });

    expect(await listOccurrenceValues('date')).toEqual(['2026-08-10']);
  });

  describe('with August 11 done', () => {
    beforeEach(() => toggleOccurrenceDone(database, series.id, '2026-08-11'));

    it('leaves the other dates open', async () => {
      expect(await listOccurrenceValues('isDone')).toEqual([false, true, false]);
    });

    it('stores that date under the UUIDv5 of the series and the date', async () => {
      expect(await listStoredIds()).toEqual([series.id, 'a4899ac5-89c7-5b32-a79d-0ba710ad874c']);
    });

    it('stores only the series after an undo', async () => {
      await toggleOccurrenceDone(database, series.id, '2026-08-11');

      expect(await listStoredIds()).toEqual([series.id]);
    });

    it("keeps that date's note through an undo", async () => {
      await setOccurrenceNote(database, series.id, '2026-08-11', '3 oz today');

      await toggleOccurrenceDone(database, series.id, '2026-08-11');

      expect(await listOccurrenceValues('note')).toEqual(['2 oz', '3 oz today', '2 oz']);
    });

    it('keeps its fields when the series is edited', async () => {
      await updateTask(database, series.id, { note: '5 oz' });

      expect(await listOccurrenceValues('note')).toEqual(['5 oz', '2 oz', '5 oz']);
    });

    it('keeps that date when a new rule no longer has it', async () => {
      await updateTask(database, series.id, { repeat: 'weekly' });

      expect(await listOccurrenceValues('date')).toEqual(['2026-08-10', '2026-08-11']);
    });

    it('keeps that date when the series is deleted', async () => {
      await deleteSeries(database, series.id);

      expect(await listOccurrenceValues('date')).toEqual(['2026-08-11']);
    });

    it('reopens that date as a single task after the series is deleted', async () => {
      await deleteSeries(database, series.id);

      await toggleOccurrenceDone(database, getOccurrenceId(series.id, '2026-08-11'), '2026-08-11');

      expect(await listOccurrenceValues('isDone')).toEqual([false]);
    });

    it('deletes that date on request', async () => {
      await deleteOccurrence(database, series.id, '2026-08-11');

      expect(await listOccurrenceValues('date')).toEqual(['2026-08-10', '2026-08-12']);
    });

    it('becomes a general task when its plant is deleted', async () => {
      await deleteWithDependents(database, 'plant', [plant.id]);

      expect(await listOccurrenceValues('plantId')).toEqual([null, null, null]);
    });
  });
});

describe('a single task', () => {
  const task = buildCareTask({ dueAt: '2026-08-30T23:59' });

  beforeEach(() => insertRecords(database, { careTask: [task] }));

  it('occurs in the last minute of a range', async () => {
    expect(await listOccurrenceValues('date', '2026-08-01', '2026-08-30')).toEqual(['2026-08-30']);
  });

  it('is marked done in its own row', async () => {
    await toggleOccurrenceDone(database, task.id, '2026-08-30');

    expect(await listRecords(database, 'careTask')).toMatchObject([{ id: task.id, doneAt: expect.any(String) }]);
  });

  it('leaves no row when it is deleted', async () => {
    await deleteOccurrence(database, task.id, '2026-08-30');

    expect(await listStoredIds()).toEqual([]);
  });

  it('stays done only on its own date when it starts to repeat', async () => {
    await toggleOccurrenceDone(database, task.id, '2026-08-30');

    await updateTask(database, task.id, { repeat: 'daily' });

    expect(await listOccurrenceValues('isDone')).toEqual([true, false]);
  });
});
