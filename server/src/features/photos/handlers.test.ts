import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildPhoto, buildTombstone } from '../../../dev/recordBuilders';
import { createImage, pullChanges, pushChanges, uploadPhoto } from '../../testing/requests';
import { createAuthenticatedClient, database, mediaDirectory } from '../../testing/testServer';
import { upsertPhotoRow } from './queries';

const photo = buildPhoto();
const photoUrl = `/photos/${photo.id}`;

async function createClientWithPhoto(imageBytes?: Buffer) {
  const client = await createAuthenticatedClient();
  await uploadPhoto(client, photo.id, imageBytes);
  return client;
}

async function createClientWithFullStorage() {
  const client = await createAuthenticatedClient();
  const gigabyteIds = [photo.id, randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  for (const id of gigabyteIds) await upsertPhotoRow(database, { ownerId: client.userId, id, quotaBytes: 1024 ** 3 });
  return client;
}

async function downloadMetadata(client) {
  const { body } = await client.get(photoUrl);
  return sharp(body).metadata();
}

describe('POST /photos', () => {
  it('returns the remote key', async () => {
    const response = await uploadPhoto(await createAuthenticatedClient(), photo.id);

    expect(response).toMatchObject({ status: 200, body: { remoteKey: photo.id } });
  });

  it.each([
    ['keeps the size of a small image', createImage(40, 30), { width: 40, height: 30 }],
    ['reduces the long edge to 1600 px', createImage(1000, 3200), { width: 500, height: 1600 }],
    ['applies the EXIF orientation', createImage(40, 30).withMetadata({ orientation: 6 }), { width: 30, height: 40 }],
    ['converts PNG to JPEG', createImage().png(), { format: 'jpeg' }],
  ])('%s', async (_title, image, expectedMetadata) => {
    const client = await createClientWithPhoto(await image.toBuffer());

    expect(await downloadMetadata(client)).toMatchObject(expectedMetadata);
  });

  it('removes the location', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } });

    const client = await createClientWithPhoto(await image.toBuffer());

    expect((await downloadMetadata(client)).exif).toBeUndefined();
  });

  it('keeps one file when an upload is repeated', async () => {
    const client = await createClientWithPhoto();

    await Promise.all([uploadPhoto(client, photo.id), uploadPhoto(client, photo.id)]);

    expect(await readdir(path.join(mediaDirectory, client.userId))).toEqual([`${photo.id}.jpg`]);
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createImage(800, 600).toBuffer()).subarray(0, 1000)],
  ])('answers 422 to %s', async (_title, createBytes) => {
    const response = await uploadPhoto(await createAuthenticatedClient(), photo.id, await createBytes());

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_image' } });
  });

  it.each([
    ['An image must be at most 10 MB.', async () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['An image must be at most 50 megapixels.', () => createImage(10_000, 5001).toBuffer()],
  ])('answers 413 with "%s"', async (message, createBytes) => {
    const response = await uploadPhoto(await createAuthenticatedClient(), photo.id, await createBytes());

    expect(response).toMatchObject({ status: 413, body: { code: 'image_too_large', message } });
  });

  it('rejects an id that is a path', async () => {
    const response = await uploadPhoto(await createAuthenticatedClient(), `../${photo.id}`);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_request' } });
  });

  it('answers 413 when the account holds 5 GB', async () => {
    const response = await uploadPhoto(await createClientWithFullStorage(), randomUUID());

    expect(response).toMatchObject({ status: 413, body: { code: 'photo_storage_full' } });
  });

  it("does not replace another account's photo with the same id", async () => {
    const client = await createClientWithPhoto(await createImage(40, 30).toBuffer());

    await createClientWithPhoto(await createImage(8, 8).toBuffer());

    expect(await downloadMetadata(client)).toMatchObject({ width: 40 });
  });
});

describe('GET /photos/:id', () => {
  it("answers 404 for another account's photo", async () => {
    await createClientWithPhoto();
    const other = await createAuthenticatedClient();

    expect((await other.get(photoUrl)).status).toBe(404);
  });
});

describe('the remoteKey of a pushed photo', () => {
  const restoredPhoto = { ...photo, remoteKey: photo.id, updatedAt: '2025-01-01T00:00:00.000Z' };

  it('is set if the file is stored, although the device had no key', async () => {
    const client = await createClientWithPhoto();

    await pushChanges(client, [{ ...photo, remoteKey: null }]);

    expect((await pullChanges(client)).changes).toMatchObject([{ remoteKey: photo.id }]);
  });

  it('is null in the response to an edit that restores a deleted photo', async () => {
    const client = await createClientWithPhoto();
    const { cursor } = await pushChanges(client, [buildTombstone(photo)]);

    const { changes } = await pushChanges(client, [restoredPhoto], cursor);

    expect(changes).toMatchObject([{ deleted: false, remoteKey: null }]);
  });

  it('is null if only another account has a file with that id', async () => {
    await createClientWithPhoto();

    const { changes } = await pushChanges(await createAuthenticatedClient(), [restoredPhoto]);

    expect(changes).toMatchObject([{ remoteKey: null }]);
  });
});

describe('a photo tombstone', () => {
  it('deletes the file', async () => {
    const client = await createClientWithPhoto();

    await pushChanges(client, [buildTombstone(photo)]);

    expect(await readdir(path.join(mediaDirectory, client.userId))).toEqual([]);
  });

  it('deletes the temporary file of an interrupted upload', async () => {
    const client = await createClientWithPhoto();
    await writeFile(path.join(mediaDirectory, client.userId, `${photo.id}.jpg.tmp`), 'part of an image');

    await pushChanges(client, [buildTombstone(photo)]);

    expect(await readdir(path.join(mediaDirectory, client.userId))).toEqual([]);
  });

  it('keeps the file if it loses to a newer edit', async () => {
    const client = await createClientWithPhoto();
    await pushChanges(client, [{ ...photo, updatedAt: '2025-01-01T00:00:00.000Z' }]);

    await pushChanges(client, [buildTombstone(photo)]);

    expect((await client.get(photoUrl)).status).toBe(200);
  });

  it('frees its storage', async () => {
    const client = await createClientWithFullStorage();

    await pushChanges(client, [buildTombstone(photo)]);

    expect((await uploadPhoto(client, randomUUID())).status).toBe(200);
  });

  it('refuses a late upload', async () => {
    const client = await createAuthenticatedClient();
    await pushChanges(client, [buildTombstone(photo)]);

    expect(await uploadPhoto(client, photo.id)).toMatchObject({ status: 409, body: { code: 'photo_deleted' } });
  });
});
