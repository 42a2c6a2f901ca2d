import { v5 as uuidv5 } from 'uuid';
import { estimateWeightLb } from '../../../common/weightFormula';
import { buildMeasurement, type RecordOf } from '../recordBuilders';
import { shiftDate } from './demoValues';

const FIRST_MEASUREMENT_DAY = 10;

/** Gompertz curve parameters. Daily gain peaks in the sixth week after pollination. */
const GROWTH_RATE_PER_DAY = 0.058;
const PEAK_GAIN_DAY = 37.5;

const TAPE_STEP_IN = 0.25;
const CC_SHARE_OF_OTT = 0.445;
const SS_SHARE_OF_OTT = 0.29;

interface Growth {
  pumpkinId: string;
  pollinationDate: string;
  /** The weight that the curve approaches. */
  potentialWeightLb: number;
  /** Days after pollination. */
  lastMeasurementDay: number;
  intervalDays: number;
}

function calculateWeightLb(day: number, potentialWeightLb: number): number {
  // Two waves advance and delay growth, as warm and cool spells do.
  const effectiveDay = day + 0.25 * Math.sin(0.5 * day + potentialWeightLb) + 0.05 * Math.sin(1.9 * day);
  return potentialWeightLb * Math.exp(-Math.exp(-GROWTH_RATE_PER_DAY * (effectiveDay - PEAK_GAIN_DAY)));
}

function findOttIn(weightLb: number): number {
  let ottIn = 0;
  while (estimateWeightLb(ottIn) < weightLb) ottIn += TAPE_STEP_IN;
  return ottIn;
}

function roundToTapeStep(lengthIn: number): number {
  return Math.round(lengthIn / TAPE_STEP_IN) * TAPE_STEP_IN;
}

export function buildGrowthMeasurements(growth: Growth): RecordOf<'measurement'>[] {
  const { pumpkinId, pollinationDate, potentialWeightLb, lastMeasurementDay, intervalDays } = growth;
  const measurements: RecordOf<'measurement'>[] = [];
  for (let day = lastMeasurementDay; day >= FIRST_MEASUREMENT_DAY; day -= intervalDays) {
    const date = shiftDate(pollinationDate, day);
    const ottIn = findOttIn(calculateWeightLb(day, potentialWeightLb));
    const ccIn = roundToTapeStep(ottIn * CC_SHARE_OF_OTT);
    const ssIn = roundToTapeStep(ottIn * SS_SHARE_OF_OTT);
    const stIn = ottIn - ccIn - ssIn;
    measurements.unshift(buildMeasurement({ id: uuidv5(date, pumpkinId), pumpkinId, date, ccIn, ssIn, stIn }));
  }
  return measurements;
}
