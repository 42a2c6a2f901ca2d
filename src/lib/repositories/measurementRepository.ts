import { and, eq, sql } from 'drizzle-orm';
import { v5 as createUuidV5 } from 'uuid';

import { selectRows } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { measurements } from '@/lib/db/recordTables';
import { toLocalDate } from '@/lib/domain/dates';
import { MAX_ATTACHED_PHOTO_COUNT } from '@/lib/domain/limits';
import { assertValidMeasurement } from '@/lib/domain/measurementRules';
import { MEASUREMENT_SOURCES, type LocalDate, type Measurement, type StoredRecord } from '@/lib/domain/records';

import { getRequiredRecord, listRecords } from './recordStorage';
import { deleteRecords, saveRecords } from './recordWrites';

export type MeasurementFields = Omit<Measurement, keyof StoredRecord>;

/** The id follows from the pumpkin and the date, so that two devices cannot create two measurements for one day. */
export function getMeasurementId(pumpkinId: string, date: LocalDate): string {
  return createUuidV5(date, pumpkinId);
}

/** Returns a pumpkin's measurements in date order. */
export function listMeasurements(database: Database, pumpkinId: string): Promise<Measurement[]> {
  return selectRows(database, measurements, {
    where: eq(measurements.pumpkinId, pumpkinId),
    orderBy: [measurements.date],
  });
}

/** Returns each pumpkin's last two measurements of each source, in date order, without reading the older ones. */
export function listRecentMeasurements(database: Database, pumpkinIds: string[]): Promise<Measurement[]> {
  const isRecent = sql`${measurements}.rowid in (
    select recent.rowid
    from json_each(${JSON.stringify(pumpkinIds)}) as pumpkin
    cross join json_each(${JSON.stringify(MEASUREMENT_SOURCES)}) as origin
    cross join ${measurements} as recent on recent.rowid in (
      select rowid from ${measurements}
      where pumpkin_id = pumpkin.value and source = origin.value
      order by date desc limit 2
    )
  )`;
  return selectRows(database, measurements, { where: isRecent, orderBy: [measurements.date] });
}

async function findMeasurementOnDate(
  database: Database,
  pumpkinId: string,
  date: LocalDate,
): Promise<Measurement | null> {
  const condition = and(eq(measurements.pumpkinId, pumpkinId), eq(measurements.date, date));
  const [measurement] = await listRecords(database, 'measurement', condition);
  return measurement ?? null;
}

/**
 * Saves the measurement of fields.date, replacing any that the date has and keeping that one's photos. Pass editedId
 * when editing, so that a change of date removes the measurement from its old date in the same transaction.
 */
export async function saveMeasurement(database: Database, fields: MeasurementFields, editedId?: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const pumpkin = await getRequiredRecord(transaction, 'pumpkin', fields.pumpkinId);
    assertValidMeasurement(fields, pumpkin, toLocalDate(new Date()));

    const sameDateMeasurement = await findMeasurementOnDate(transaction, pumpkin.id, fields.date);
    if (sameDateMeasurement?.source === 'manual' && fields.source === 'photo') {
      throw new Error(`source photo cannot replace the manual measurement of date ${fields.date}`);
    }

    const id = sameDateMeasurement?.id ?? getMeasurementId(pumpkin.id, fields.date);
    if (editedId !== undefined && editedId !== id) {
      await deleteRecords(transaction, 'measurement', [editedId]);
    }
    const keptPhotoIds = sameDateMeasurement && sameDateMeasurement.id !== editedId ? sameDateMeasurement.photoIds : [];
    const photoIds = [...new Set([...fields.photoIds, ...keptPhotoIds])].slice(0, MAX_ATTACHED_PHOTO_COUNT);
    await saveRecords(transaction, 'measurement', [{ ...fields, id, photoIds }]);
  });
}
