import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { milestones } from '@/lib/db/recordTables';
import { isWithinBounds, type LinkedDate } from '@/lib/domain/linkedDate';
import type { DraftWithAttachments } from '@/lib/domain/photos';
import type { Milestone, Plant, Pumpkin } from '@/lib/domain/records';
import { buildTimeline, listMovedMilestones, type TimelineEvent, type TimelineSource } from '@/lib/domain/timeline';
import type { PhotoStorage } from '@/lib/platform/photoStorage';

import { saveWithAttachments } from './photoFiles';
import { includePhotos, setPhotoOwner, type WithPhotos } from './photoRepository';
import { listPlantPumpkins } from './pumpkinRepository';
import { getRecord, listRecords } from './recordStorage';
import { saveRecords, updateRecord } from './recordWrites';

export interface Timeline {
  plant: Plant;
  pumpkins: Pumpkin[];
  events: WithPhotos<TimelineEvent>[];
}

async function getTimelineSource(database: Database, plantId: string): Promise<TimelineSource | null> {
  const plant = await getRecord(database, 'plant', plantId);
  if (!plant) return null;
  return {
    plant,
    pumpkins: await listPlantPumpkins(database, plantId),
    milestones: await listRecords(database, 'milestone', eq(milestones.plantId, plantId)),
  };
}

/** Returns the timeline of a plant, or with pumpkinId that of one of its pumpkins. */
export async function getTimeline(database: Database, plantId: string, pumpkinId?: string): Promise<Timeline | null> {
  const source = await getTimelineSource(database, plantId);
  if (!source) return null;
  const events = await includePhotos(database, buildTimeline(source, pumpkinId));
  return { plant: source.plant, pumpkins: source.pumpkins, events };
}

/** Runs an update of the plant or of one of its pumpkins, and moves the milestones that shared a date which it changes. */
export async function updateWithMilestones(
  database: Database,
  plantId: string,
  runUpdate: (transaction: Database) => Promise<void>,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const previous = await getTimelineSource(transaction, plantId);
    await runUpdate(transaction);
    const current = await getTimelineSource(transaction, plantId);
    if (previous && current) await saveRecords(transaction, 'milestone', listMovedMilestones(previous, current));
  });
}

/** The milestone's photos follow it to another pumpkin, and the field of linkedDate follows its date. */
export async function saveMilestone(
  database: Database,
  photoStorage: PhotoStorage,
  { attachments, ...milestone }: DraftWithAttachments<Milestone>,
  linkedDate: LinkedDate | null = null,
): Promise<void> {
  const owner = { plantId: milestone.plantId, pumpkinId: milestone.pumpkinId };
  await saveWithAttachments(database, { photoStorage, attachments, owner }, async (transaction, photoIds) => {
    const previous = await getRecord(transaction, 'milestone', milestone.id);
    await saveRecords(transaction, 'milestone', [{ ...milestone, photoIds }]);
    if (previous && previous.pumpkinId !== milestone.pumpkinId) await setPhotoOwner(transaction, photoIds, owner);
    if (linkedDate && linkedDate.date !== milestone.date && isWithinBounds(linkedDate, milestone.date)) {
      const { entityType, recordId, fieldName } = linkedDate;
      await updateRecord(transaction, entityType, recordId, { [fieldName]: milestone.date });
    }
  });
}
