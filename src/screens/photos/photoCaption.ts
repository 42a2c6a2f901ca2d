import { countDaysBetween } from '@/lib/domain/dates';
import { getPhotoDate } from '@/lib/domain/photos';
import { findPhotoSubject } from '@/lib/domain/photoSubject';
import type { Photo } from '@/lib/domain/records';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/text';
import type { PhotoCollection } from '@/lib/repositories/photoRepository';

export interface PhotoCaption {
  /** The estimate at the photo's date, without its unit. */
  weightText: string | null;
  /** "Day 48, Bertha" or "North plot, 12 days after sowing" */
  details: string;
}

export function getCollectionName({ owner, plant, pumpkins }: PhotoCollection): string {
  return pumpkins.find(({ pumpkin }) => pumpkin.id === owner.pumpkinId)?.pumpkin.label ?? plant?.name ?? 'Whole patch';
}

export function describePhoto(photo: Photo, collection: PhotoCollection, formatter: Formatter): PhotoCaption {
  const date = getPhotoDate(photo);
  const subject = findPhotoSubject(photo, collection.pumpkins);
  if (!subject) {
    const sowDate = collection.plant?.sowDate;
    const ageDays = sowDate ? countDaysBetween(sowDate, date) : 0;
    const ageText = ageDays > 0 && `${formatter.formatCount(ageDays, 'day')} after sowing`;
    return { weightText: null, details: joinDetails([getCollectionName(collection), ageText]) };
  }

  const { pumpkin, ageDays, measurement } = subject;
  return {
    weightText: measurement && formatter.formatWeight(measurement.estWeightLb),
    details: joinDetails([
      ageDays !== null && `Day ${ageDays}`,
      pumpkin.label,
      measurement && measurement.date !== date && `measured ${formatter.formatMonthAndDay(measurement.date)}`,
    ]),
  };
}
