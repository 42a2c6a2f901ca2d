import { formatCross } from '@/lib/domain/cross';
import { countDaysAfterPollination, getScaleWeightLb, summarizePumpkin } from '@/lib/domain/pumpkinSummary';
import { calculateWeighOffDifferencePercent, findLastEstimate, getResultType } from '@/lib/domain/weighOff';
import type { Formatter } from '@/lib/format/formatter';
import { RESULT_TYPE_LABELS } from '@/lib/format/pumpkinLabels';
import { joinDetails } from '@/lib/format/text';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';

export interface PictureText {
  name: string;
  cross: string | null;
  /** The age on the date of the weight, "Day 48", or without a pollination date that date. */
  day: string | null;
  weight: string;
  /** "lb estimated" or "kg on the scale" */
  weightCaption: string;
  /** Up to two short facts: "OTT 340 in", "+27 lb a day". */
  facts: string[];
}

interface WeightText extends Pick<PictureText, 'weight' | 'weightCaption' | 'facts'> {
  date: string | null;
}

function describeOtt(ottIn: number, { formatLength, lengthUnit }: Formatter): string {
  return `OTT ${formatLength(ottIn)} ${lengthUnit}`;
}

function describeScaleWeight({ pumpkin, measurements }: PumpkinHistory, formatter: Formatter): WeightText | null {
  const weightLb = getScaleWeightLb(pumpkin);
  if (weightLb === null) return null;

  const resultType = getResultType(pumpkin);
  const resultMark = resultType !== 'official' && RESULT_TYPE_LABELS[resultType].toLowerCase();
  const lastEstimate = findLastEstimate(measurements, pumpkin.weighOffDate);
  const facts = lastEstimate && [
    describeOtt(lastEstimate.ottIn, formatter),
    formatter.formatWeighOffDifference(calculateWeighOffDifferencePercent(weightLb, lastEstimate.estWeightLb)),
  ];
  return {
    date: pumpkin.weighOffDate,
    weight: formatter.formatScaleWeight(weightLb),
    weightCaption: joinDetails([`${formatter.weightUnit} on the scale`, resultMark]),
    facts: facts ?? [],
  };
}

function describeEstimate({ pumpkin, measurements }: PumpkinHistory, formatter: Formatter): WeightText | null {
  const { latestMeasurement, dailyGainLb } = summarizePumpkin(pumpkin, measurements);
  if (!latestMeasurement) return null;

  const { formatWeight, formatGain, weightUnit } = formatter;
  const facts = [describeOtt(latestMeasurement.ottIn, formatter)];
  if (pumpkin.status === 'growing' && dailyGainLb !== null && dailyGainLb > 0) {
    facts.push(`${formatGain(dailyGainLb)} ${weightUnit} a day`);
  }
  return {
    date: latestMeasurement.date,
    weight: formatWeight(latestMeasurement.estWeightLb),
    weightCaption: `${weightUnit} ${latestMeasurement.source === 'photo' ? 'photo-estimated' : 'estimated'}`,
    facts,
  };
}

/** Returns null for a pumpkin that has been neither measured nor weighed. */
export function buildPictureText(history: PumpkinHistory, formatter: Formatter): PictureText | null {
  const weightText = describeScaleWeight(history, formatter) ?? describeEstimate(history, formatter);
  if (!weightText) return null;

  const { pumpkin, plant } = history;
  const { date, ...weightFields } = weightText;
  const ageDays = date === null ? null : countDaysAfterPollination(pumpkin, date);
  return {
    ...weightFields,
    name: pumpkin.label,
    cross: formatCross(plant.seedLabel, pumpkin.pollinatorLabel),
    day: ageDays === null ? date && formatter.formatDate(date) : `Day ${ageDays}`,
  };
}
