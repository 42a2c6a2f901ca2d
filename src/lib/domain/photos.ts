import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { getYear } from './dates';
import { MAX_YEAR, MIN_YEAR } from './limits';
import type { Draft, LocalDate, LocalDateTime, Photo, StoredRecord } from './records';
import { getDatePart } from './wallClock';

const MAX_LONG_EDGE_PX = 1600;

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) ((?:[01]\d|2[0-3]):\d{2}:\d{2})/;

export interface ImageSize {
  width: number;
  height: number;
}

export interface CaptureMetadata {
  takenAt: LocalDateTime;
  focalLength35mm: number | null;
}

/** An upright JPEG without metadata, in a temporary file. */
export interface PickedPhoto extends ImageSize, CaptureMetadata {
  uri: string;
}

/** A photo of a form. `picked` is null when the photo is already stored. */
export interface PhotoAttachment {
  id: string;
  picked: PickedPhoto | null;
}

export type DraftWithAttachments<Entity extends StoredRecord> = Omit<Draft<Entity>, 'photoIds'> & {
  attachments: PhotoAttachment[];
};

/** The plant and the pumpkin in whose galleries a photo appears, and with which it is deleted. */
export type PhotoOwner = Pick<Photo, 'plantId' | 'pumpkinId'>;

type SyncedPhoto = Omit<Photo, 'localUri' | 'uploadState'>;

export function omitDeviceFields({ localUri, uploadState, ...syncedFields }: Photo): SyncedPhoto {
  return syncedFields;
}

/** Adds the device fields of a photo whose file is not on this device. */
export function toPhotoWithoutFile(photo: SyncedPhoto): Photo {
  return { ...photo, localUri: null, uploadState: photo.remoteKey === null ? 'pending' : 'uploaded' };
}

export function createAttachments(pickedPhotos: PickedPhoto[], createId: () => string): PhotoAttachment[] {
  return pickedPhotos.map((picked) => ({ id: createId(), picked }));
}

export function toAttachments(photoIds: string[]): PhotoAttachment[] {
  return photoIds.map((id) => ({ id, picked: null }));
}

export function getPhotoDate({ takenAt }: Pick<Photo, 'takenAt'>): LocalDate {
  return getDatePart(takenAt);
}

/** Fits the long edge within MAX_LONG_EDGE_PX, and never enlarges. */
export function getReducedSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** A camera whose clock is not set writes zeros or spaces, which give null. */
function parseExifDateTime(value: unknown): LocalDateTime | null {
  const match = EXIF_DATE_TIME_PATTERN.exec(String(value));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const dateTime = `${year}-${month}-${day}T${time}`;
  const isInRange = getYear(dateTime) >= MIN_YEAR && getYear(dateTime) <= MAX_YEAR;
  return isInRange && isValid(parseISO(dateTime)) ? dateTime : null;
}

/** takenAt is `now` for an image without a capture time. */
export function readCaptureMetadata(exif: Record<string, unknown>, now: Date): CaptureMetadata {
  const takenAt = parseExifDateTime(exif.DateTimeOriginal) ?? parseExifDateTime(exif.DateTime);
  // iOS and Android name this tag differently, and 0 means unknown.
  const focalLength35mm = Number(exif.FocalLenIn35mmFilm ?? exif.FocalLengthIn35mmFilm);
  return {
    takenAt: takenAt ?? formatISO(now).slice(0, 'YYYY-MM-DDTHH:mm:ss'.length),
    focalLength35mm: focalLength35mm > 0 ? focalLength35mm : null,
  };
}
