import type { LiveRecord } from '../../src/features/sync/recordSchemas';
import { buildCompetition, buildMilestone, buildPlant, buildPumpkin, type RecordOf } from '../recordBuilders';
import {
  BERTHA_ID,
  CREEK_BED_ID,
  CREEK_BED_SEED_LABEL,
  getDemoId,
  GUS_ID,
  HOOP_HOUSE_ID,
  HOOP_HOUSE_SEED_LABEL,
  NORTH_PLOT_ID,
  NORTH_PLOT_SEED_LABEL,
  shiftDate,
} from './demoValues';
import { buildGrowthMeasurements } from './growthCurve';

type MilestoneTemplate = Partial<RecordOf<'milestone'>> & { daysAgo: number; note: string };

const MILESTONES: MilestoneTemplate[] = [
  { daysAgo: 110, plantId: NORTH_PLOT_ID, type: 'germinated', note: 'Up in four days at 85 °F.' },
  { daysAgo: 57, plantId: NORTH_PLOT_ID, type: 'firstFemaleFlower', note: 'At 9 ft, too close to the stump.' },
  { daysAgo: 48, plantId: NORTH_PLOT_ID, pumpkinId: BERTHA_ID, type: 'pollinated', note: 'Five lobes, three males.' },
  { daysAgo: 38, plantId: NORTH_PLOT_ID, pumpkinId: BERTHA_ID, type: 'set', note: 'Shiny and basketball-sized.' },
  { daysAgo: 13, plantId: NORTH_PLOT_ID, pumpkinId: BERTHA_ID, type: 'custom', note: 'Passed 500 lb' },
  { daysAgo: 102, plantId: CREEK_BED_ID, type: 'germinated', note: 'Needed help out of its shell.' },
  { daysAgo: 27, plantId: CREEK_BED_ID, pumpkinId: GUS_ID, type: 'set', note: 'Long stem, good angle to the vine.' },
  { daysAgo: 7, plantId: HOOP_HOUSE_ID, type: 'germinated', note: 'Both seed leaves open.' },
];

function buildNorthPlot(today: string, seasonYear: number): LiveRecord[] {
  const pollinationDate = shiftDate(today, -48);
  return [
    buildPlant({
      id: NORTH_PLOT_ID,
      name: 'North plot',
      seasonYear,
      seedLabel: NORTH_PLOT_SEED_LABEL,
      seedId: getDemoId(NORTH_PLOT_SEED_LABEL),
      sowDate: shiftDate(today, -114),
      transplantDate: shiftDate(today, -98),
      notes: '900 sq ft, pruned in a Christmas-tree pattern. Soil pH 6.8, organic matter 7%.',
    }),
    buildPumpkin({
      id: BERTHA_ID,
      plantId: NORTH_PLOT_ID,
      label: 'Bertha',
      pollinationDate,
      vinePosition: 'Main vine, 14 ft',
      pollinatorLabel: CREEK_BED_SEED_LABEL,
      goalWeightLb: 1500,
    }),
    ...buildGrowthMeasurements({
      pumpkinId: BERTHA_ID,
      pollinationDate,
      potentialWeightLb: 1610,
      lastMeasurementDay: 47,
      intervalDays: 1,
    }),
  ];
}

function buildCreekBed(today: string, seasonYear: number): LiveRecord[] {
  const pollinationDate = shiftDate(today, -37);
  return [
    buildPlant({
      id: CREEK_BED_ID,
      name: 'Creek bed',
      seasonYear,
      seedLabel: CREEK_BED_SEED_LABEL,
      seedId: getDemoId(CREEK_BED_SEED_LABEL),
      sowDate: shiftDate(today, -107),
      transplantDate: shiftDate(today, -91),
      notes: 'Heavier soil and afternoon shade. Holds water a day longer than the north plot.',
    }),
    buildPumpkin({
      id: GUS_ID,
      plantId: CREEK_BED_ID,
      label: 'Gus',
      pollinationDate,
      vinePosition: 'Main vine, 12 ft',
      pollinatorLabel: 'Self',
      goalWeightLb: 1000,
    }),
    ...buildGrowthMeasurements({
      pumpkinId: GUS_ID,
      pollinationDate,
      potentialWeightLb: 1240,
      lastMeasurementDay: 35,
      intervalDays: 2,
    }),
  ];
}

export function buildCurrentSeason(today: string, seasonYear: number): LiveRecord[] {
  return [
    ...buildNorthPlot(today, seasonYear),
    ...buildCreekBed(today, seasonYear),
    buildPlant({
      id: HOOP_HOUSE_ID,
      name: 'Hoop house',
      seasonYear,
      seedLabel: HOOP_HOUSE_SEED_LABEL,
      seedId: getDemoId(HOOP_HOUSE_SEED_LABEL),
      sowDate: shiftDate(today, -12),
      notes: 'A late start under cover, to see what this seed does.',
    }),
    ...MILESTONES.map(({ daysAgo, ...fields }) =>
      buildMilestone({ id: getDemoId(fields.note), date: shiftDate(today, -daysAgo), ...fields }),
    ),
    buildCompetition({
      id: getDemoId('Upcoming weigh-off'),
      name: 'Valley Giant Weigh-Off',
      date: shiftDate(today, 45),
      place: 'County fairgrounds',
      pumpkinIds: [BERTHA_ID, GUS_ID],
    }),
  ];
}
