import type { Photo } from '@/lib/domain/records';

/** Returns up to two photos, the earlier first: the chosen ones, completed by the newest and then by the oldest. */
export function selectComparedPhotos(photos: Photo[], chosenIds: string[]): Photo[] {
  const orderedPhotos = [...photos].sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
  const chosenPhotos = orderedPhotos.filter(({ id }) => chosenIds.includes(id));
  const selectedPhotos = [...new Set([...chosenPhotos, orderedPhotos.at(-1), orderedPhotos[0]])].slice(0, 2);
  return orderedPhotos.filter((photo) => selectedPhotos.includes(photo));
}
