import { toAttachments } from '@/lib/domain/photos';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { buildMilestone, buildPhoto } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { saveMilestone } from './milestoneRepository';
import { getRecord } from './recordStorage';

it("moves a milestone's photos with it to another pumpkin", async () => {
  const database = await createTestDatabase();
  const photo = buildPhoto({ pumpkinId: 'first' });
  const milestone = buildMilestone({ pumpkinId: 'first', photoIds: [photo.id] });
  await insertRecords(database, { photo: [photo], milestone: [milestone] });

  const draft = { ...milestone, pumpkinId: 'second', attachments: toAttachments([photo.id]) };
  await saveMilestone(database, createFakePhotoStorage(), draft);

  expect(await getRecord(database, 'photo', photo.id)).toMatchObject({ pumpkinId: 'second' });
});
