import sharp from 'sharp';
import type { createClient } from './testServer';

type Client = ReturnType<typeof createClient>;

export async function pushChanges(client: Client, changes: unknown[], since: string | null = null) {
  const { body } = await client.post('/sync', { since, changes });
  return body;
}

export function pullChanges(client: Client, since: string | null = null) {
  return pushChanges(client, [], since);
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

export async function uploadPhoto(client: Client, photoId: string, imageBytes?: Buffer) {
  const form = new FormData();
  form.set('id', photoId);
  form.set('image', new File([imageBytes ?? (await createImage().toBuffer())], 'photo.jpg'));
  return client.post('/photos', form);
}
