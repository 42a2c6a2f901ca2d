import type { EstimatedMeasurement } from './estimate';
import { selectGrowthMeasurements } from './growth';
import type { LocalDate, Pumpkin, ResultType } from './records';

/** A null resultType counts as official. */
export function getResultType({ resultType }: Pick<Pumpkin, 'resultType'>): ResultType {
  return resultType ?? 'official';
}

/** Returns the estimate that a scale weight is compared with. `measurements` is in date order. */
export function findLastEstimate(
  measurements: EstimatedMeasurement[],
  weighOffDate: LocalDate | null,
): EstimatedMeasurement | null {
  const growthMeasurements = selectGrowthMeasurements(measurements);
  return growthMeasurements.filter(({ date }) => weighOffDate === null || date <= weighOffDate).at(-1) ?? null;
}

/** Positive when the pumpkin went heavy. */
export function calculateWeighOffDifferencePercent(actualWeightLb: number, lastEstimateLb: number): number {
  return ((actualWeightLb - lastEstimateLb) / lastEstimateLb) * 100;
}
