import { parseGroupedNumber } from './numbers';

export type UnitSystem = 'imperial' | 'metric';
export type WeightUnit = 'lb' | 'kg';

const KG_PER_LB = 0.4536;

export function getWeightUnit(units: UnitSystem): WeightUnit {
  return units === 'metric' ? 'kg' : 'lb';
}

export function convertFromPounds(weightLb: number, unit: WeightUnit): number {
  return unit === 'lb' ? weightLb : weightLb * KG_PER_LB;
}

/** Reads a weight typed in `unit`. The result is not rounded, so it converts back to the typed number. */
export function parseWeightLb(text: string, unit: WeightUnit): number | null {
  const weight = parseGroupedNumber(text);
  if (weight === null) return null;
  return unit === 'lb' ? weight : weight / KG_PER_LB;
}
