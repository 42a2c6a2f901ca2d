import type { Database } from '@/lib/db/database';
import { getDatePart } from '@/lib/domain/wallClock';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/text';
import { getRecord } from '@/lib/repositories/recordStorage';
import type { LocalChange } from '@/lib/repositories/syncRepository';

export interface RecordDescription {
  title: string;
  /** The screen that edits or lists the record. */
  href: string | null;
}

export async function describeRecord(
  database: Database,
  record: LocalChange,
  { formatDate }: Formatter,
): Promise<RecordDescription> {
  if (record.deleted) return { title: 'Something you deleted', href: null };
  switch (record.entityType) {
    case 'plant':
      return { title: `Plant: ${record.name}`, href: `/plants/${record.id}/edit` };
    case 'pumpkin':
      return { title: `Pumpkin: ${record.label}`, href: `/pumpkins/${record.id}/edit` };
    case 'measurement': {
      const pumpkin = await getRecord(database, 'pumpkin', record.pumpkinId);
      return {
        title: `Measurement: ${joinDetails([pumpkin?.label, formatDate(record.date)])}`,
        href: `/pumpkins/${record.pumpkinId}/measure?measurementId=${record.id}`,
      };
    }
    case 'careTask':
      return { title: `Task: ${formatDate(record.dueAt)}`, href: `/calendar?date=${getDatePart(record.dueAt)}` };
    case 'journalEntry':
      return { title: `Journal entry: ${formatDate(record.date)}`, href: `/journal/${record.id}` };
    case 'milestone':
      return { title: `Milestone: ${formatDate(record.date)}`, href: `/plants/${record.plantId}` };
    case 'photo':
      return {
        title: `Photo: ${formatDate(record.takenAt)}`,
        href: record.plantId === null ? '/journal' : `/plants/${record.plantId}`,
      };
    case 'expense':
      return { title: `Expense: ${formatDate(record.date)}`, href: '/expenses' };
    case 'seed':
      return { title: `Seed: ${record.label}`, href: '/seeds' };
    case 'competition':
      return { title: `Competition: ${record.name}`, href: `/competitions/${record.id}` };
  }
}
