import type { LiveRecord } from '../../src/features/sync/recordSchemas';
import { buildCompetition, buildExpense, buildJournalEntry, buildPlant, buildPumpkin } from '../recordBuilders';
import { getDemoId, shiftDate } from './demoValues';
import { buildGrowthMeasurements } from './growthCurve';

const FINISHED_PUMPKINS = [
  {
    label: 'Big Earl',
    plantName: 'Barn patch',
    seedLabel: '1756 Hawthorn',
    pollinationMonthDay: '06-22',
    weighOffDay: 103,
    potentialWeightLb: 1330,
    actualWeightLb: 1362.5,
    competition: { name: 'Valley Giant Weigh-Off', place: 'County fairgrounds' },
    journalText: 'Big Earl went 1,362.5 lb, heavy to the chart and a personal best. Seeds are drying in the shed.',
  },
  {
    label: 'Marmalade',
    plantName: 'Orchard row',
    seedLabel: '1501 Rowan',
    pollinationMonthDay: '06-27',
    weighOffDay: 91,
    potentialWeightLb: 1060,
    actualWeightLb: 987,
    competition: { name: 'Harvest Festival', place: 'Town green' },
    journalText: 'Marmalade came in a little light at 987 lb, and won prettiest pumpkin.',
  },
];

function buildFinishedPlant(template: (typeof FINISHED_PUMPKINS)[number], seasonYear: number): LiveRecord[] {
  const { label, plantName, seedLabel, weighOffDay, potentialWeightLb, actualWeightLb, competition } = template;
  const plantId = getDemoId(plantName);
  const pumpkinId = getDemoId(label);
  const pollinationDate = `${seasonYear}-${template.pollinationMonthDay}`;
  const weighOffDate = shiftDate(pollinationDate, weighOffDay);
  return [
    buildPlant({
      id: plantId,
      name: plantName,
      seasonYear,
      seedLabel,
      sowDate: `${seasonYear}-04-15`,
      transplantDate: `${seasonYear}-05-03`,
    }),
    buildPumpkin({
      id: pumpkinId,
      plantId,
      label,
      pollinationDate,
      vinePosition: 'Main vine, 13 ft',
      pollinatorLabel: 'Self',
      status: 'weighed',
      actualWeightLb,
      weighOffDate,
      resultType: 'official',
    }),
    ...buildGrowthMeasurements({
      pumpkinId,
      pollinationDate,
      potentialWeightLb,
      lastMeasurementDay: weighOffDay - 1,
      intervalDays: 3,
    }),
    buildCompetition({
      id: getDemoId(`${label} weigh-off`),
      ...competition,
      date: weighOffDate,
      pumpkinIds: [pumpkinId],
    }),
    buildJournalEntry({ id: getDemoId(`${label} journal`), plantId, date: weighOffDate, text: template.journalText }),
    buildExpense({
      id: getDemoId(`${label} entry fee`),
      seasonYear,
      plantId,
      date: weighOffDate,
      category: 'entryFee',
      amountMinor: 2500,
      note: competition.name,
    }),
  ];
}

export function buildEarlierSeason(seasonYear: number): LiveRecord[] {
  return FINISHED_PUMPKINS.flatMap((template) => buildFinishedPlant(template, seasonYear));
}
