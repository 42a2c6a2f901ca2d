import { countDaysBetween } from './dates';
import type { EstimatedMeasurement } from './estimate';
import { calculateDailyGainLb } from './growth';
import { getPhotoDate } from './photos';
import { countDaysAfterPollination, rankPumpkins, summarizePumpkin } from './pumpkinSummary';
import type { Photo, Pumpkin } from './records';

export interface MeasuredPumpkin {
  pumpkin: Pumpkin;
  /** In date order. */
  measurements: EstimatedMeasurement[];
}

/** A pumpkin as it was on the date of a photo. */
export interface PhotoSubject {
  pumpkin: Pumpkin;
  ageDays: number | null;
  /** The last measurement up to that date. */
  measurement: EstimatedMeasurement | null;
}

/** The change between two measurements, whose dates may be before those of their photos. */
export interface MeasuredGrowth {
  dayCount: number;
  gainLb: number;
  dailyGainLb: number;
  ottChangeIn: number;
}

export interface PhotoDifference {
  dayCount: number;
  /** Null unless the photos have different measurements of one pumpkin. */
  growth: MeasuredGrowth | null;
}

/** A photo of the whole plant takes the pumpkin that led on its date. `pumpkins` are those of the photo's plant. */
export function findPhotoSubject(photo: Photo, pumpkins: MeasuredPumpkin[]): PhotoSubject | null {
  const photoDate = getPhotoDate(photo);
  const summaries = pumpkins
    .filter(({ pumpkin }) => photo.pumpkinId === null || photo.pumpkinId === pumpkin.id)
    .map(({ pumpkin, measurements }) => {
      const earlierMeasurements = measurements.filter(({ date }) => date <= photoDate);
      // The ranking must not use a scale weight, which was not known on photoDate.
      const weightLb = earlierMeasurements.at(-1)?.estWeightLb ?? null;
      return { ...summarizePumpkin(pumpkin, earlierMeasurements.slice(-1)), weightLb };
    });
  const subjects = rankPumpkins(summaries).map(({ pumpkin, latestMeasurement }) => ({
    pumpkin,
    ageDays: countDaysAfterPollination(pumpkin, photoDate),
    measurement: latestMeasurement,
  }));
  return subjects.find(({ ageDays, measurement }) => ageDays !== null || measurement !== null) ?? null;
}

function calculateGrowth(first: EstimatedMeasurement, second: EstimatedMeasurement): MeasuredGrowth {
  return {
    dayCount: countDaysBetween(first.date, second.date),
    gainLb: second.estWeightLb - first.estWeightLb,
    dailyGainLb: calculateDailyGainLb(first, second),
    ottChangeIn: second.ottIn - first.ottIn,
  };
}

export function calculatePhotoDifference(earlier: Photo, later: Photo, pumpkins: MeasuredPumpkin[]): PhotoDifference {
  const dayCount = countDaysBetween(getPhotoDate(earlier), getPhotoDate(later));
  const first = findPhotoSubject(earlier, pumpkins)?.measurement;
  const second = findPhotoSubject(later, pumpkins)?.measurement;
  const isComparable = first && second && first.id !== second.id && first.pumpkinId === second.pumpkinId;
  return { dayCount, growth: isComparable ? calculateGrowth(first, second) : null };
}
