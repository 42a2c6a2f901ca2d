import { addDaysToDate } from '@/lib/domain/dates';
import type { Pumpkin } from '@/lib/domain/records';
import { buildMeasurement, buildPlant, buildPumpkin, TODAY } from '@dev/testing/builders';

const FIRST_MEASURED_DAY = 10;

/** Daily measurements on an S-curve that reaches finalOttIn on lastDay after pollination. */
export function buildGrowthSeries(pumpkin: Pumpkin, lastDay: number, finalOttIn: number) {
  const getMaturity = (day: number) => 1 - Math.exp(-((day / 29) ** 1.25));
  const roundToQuarter = (lengthIn: number) => Math.round(lengthIn * 4) / 4;
  return Array.from({ length: lastDay - FIRST_MEASURED_DAY + 1 }, (_, index) => {
    const day = FIRST_MEASURED_DAY + index;
    const scale = (finalOttIn / 340) * (getMaturity(day) / getMaturity(lastDay));
    return buildMeasurement({
      pumpkinId: pumpkin.id,
      date: addDaysToDate(pumpkin.pollinationDate, day),
      ccIn: roundToQuarter(150 * scale),
      ssIn: roundToQuarter(100 * scale),
      stIn: roundToQuarter(90 * scale),
    });
  });
}

export const northPlot = buildPlant({
  name: 'North plot',
  seedLabel: '2145 McMullen',
  sowDate: '2026-04-14',
  transplantDate: '2026-05-02',
  notes: '900 sq ft, with heating cables until June.',
});
export const barnSide = buildPlant({ name: 'Barn side', seedLabel: '1885 Werner', sowDate: '2026-04-20' });
export const creekBed = buildPlant({ name: 'Creek bed', seedLabel: '1,624.8 Example 2024', sowDate: '2026-07-12' });
const oldOrchard = buildPlant({ name: 'Old orchard', seedLabel: '1501 Vander', seasonYear: 2025 });

export const bertha = buildPumpkin({
  plantId: northPlot.id,
  label: 'Bertha',
  pollinationDate: '2026-06-24',
  pollinatorLabel: 'Self',
  vinePosition: 'Main vine, 14 ft out',
  goalWeightLb: 1500,
});
export const tiny = buildPumpkin({ plantId: barnSide.id, label: 'Tiny', pollinationDate: '2026-07-06' });
export const spare = buildPumpkin({ plantId: barnSide.id, label: 'Spare', pollinationDate: '2026-08-02' });
export const moose = buildPumpkin({
  plantId: oldOrchard.id,
  label: 'Moose',
  pollinationDate: '2025-07-06',
  status: 'weighed',
  actualWeightLb: 1050,
  weighOffDate: '2025-10-02',
  resultType: 'official',
});

/** A grower's patch on TODAY, as launch options. */
export const sampleGarden = {
  now: `${TODAY}T09:00`,
  records: {
    plant: [northPlot, barnSide, creekBed, oldOrchard],
    pumpkin: [bertha, tiny, spare, moose],
    measurement: [
      ...buildGrowthSeries(bertha, 48, 340),
      ...buildGrowthSeries(tiny, 35, 278),
      ...buildGrowthSeries(moose, 87, 350.5),
    ],
  },
};

export const longNamePlant = buildPlant({
  name: 'Wide meadow behind Mammoth Hollow Farm 2',
  seedLabel: '2,749.5 Wolfeschlegelstein 2023 (2365 Wolf × 2560 Example), second from the pack',
});
export const longNamePumpkin = buildPumpkin({
  plantId: longNamePlant.id,
  label: 'Michael Jordan the Magnificent',
  pollinationDate: '2026-05-01',
  pollinatorLabel: '2560 Example 2022',
  status: 'weighed',
  actualWeightLb: 2749.5,
  weighOffDate: '2026-08-10',
  resultType: 'official',
});

/** The longest allowed names and the widest weight, as launch options. */
export const longNameGarden = {
  now: sampleGarden.now,
  records: {
    plant: [longNamePlant],
    pumpkin: [longNamePumpkin],
    measurement: buildGrowthSeries(longNamePumpkin, 100, 512),
  },
};
