import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { milestones, pumpkins } from '@/lib/db/recordTables';
import type { DraftWithAttachments } from '@/lib/domain/photos';
import type { Milestone, Plant, Pumpkin } from '@/lib/domain/records';
import { buildTimeline, type TimelineEvent } from '@/lib/domain/timeline';
import type { PhotoStorage } from '@/lib/platform/photoStorage';

import { saveWithAttachments } from './photoFiles';
import { includePhotos, setPhotoOwner, type WithPhotos } from './photoRepository';
import { getRecord, listRecords } from './recordStorage';
import { saveRecords } from './recordWrites';

export interface Timeline {
  plant: Plant;
  pumpkins: Pumpkin[];
  events: WithPhotos<TimelineEvent>[];
}

/** Returns the timeline of a plant, or with pumpkinId that of one of its pumpkins. */
export async function getTimeline(database: Database, plantId: string, pumpkinId?: string): Promise<Timeline | null> {
  const plant = await getRecord(database, 'plant', plantId);
  if (!plant) return null;
  const source = {
    plant,
    pumpkins: await listRecords(database, 'pumpkin', eq(pumpkins.plantId, plantId)),
    milestones: await listRecords(database, 'milestone', eq(milestones.plantId, plantId)),
  };
  return { plant, pumpkins: source.pumpkins, events: await includePhotos(database, buildTimeline(source, pumpkinId)) };
}

/** The milestone's photos follow it to another pumpkin. */
export async function saveMilestone(
  database: Database,
  photoStorage: PhotoStorage,
  { attachments, ...milestone }: DraftWithAttachments<Milestone>,
): Promise<void> {
  const owner = { plantId: milestone.plantId, pumpkinId: milestone.pumpkinId };
  await saveWithAttachments(database, { photoStorage, attachments, owner }, async (transaction, photoIds) => {
    const previous = await getRecord(transaction, 'milestone', milestone.id);
    await saveRecords(transaction, 'milestone', [{ ...milestone, photoIds }]);
    if (previous && previous.pumpkinId !== milestone.pumpkinId) await setPhotoOwner(transaction, photoIds, owner);
  });
}
