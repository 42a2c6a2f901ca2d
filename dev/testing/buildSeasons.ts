import { v5 as createUuidV5 } from 'uuid';

import { addDaysToDate, getYear } from '@/lib/domain/dates';
import { EXPENSE_CATEGORIES, type LocalDate, type Measurement, type Plant, type Pumpkin } from '@/lib/domain/records';
import type { RecordLists } from '@/lib/repositories/allRecords';
import { listIds } from '@/lib/repositories/recordStorage';

import * as builders from './builders';

const ID_NAMESPACE = '5f0c2f1e-8f3a-4b7d-9c41-2a6e7d1b0c93';
const PLANT_COUNT = 10;
const PUMPKINS_PER_PLANT = 3;
const MEASURED_DAY_COUNT = 100;
const FIRST_MEASURED_DAY = 5;
/** Each plant is watered, and gets a journal entry, on this many days. */
const CARE_DAY_COUNT = 30;
const CARE_INTERVAL_DAY_COUNT = 3;
const CARE_DAYS_PER_PHOTO = 3;

const PLOT_NAMES = ['North plot', 'Barn side', 'Creek bed', 'Old orchard', 'Hoop house'];
const PUMPKIN_NAMES = ['Bertha', 'Tiny', 'Moose', 'Goliath', 'Marmalade', 'Big Earl', 'Dumpling'];
const JOURNAL_SENTENCES = [
  'Buried the side vines and cut the tertiaries.',
  'Hot and windy, so the misters ran until evening.',
  'Some mildew on the oldest leaves, near the stump.',
  'Moved the fruit two inches to ease the stem.',
  'Fed kelp and fish, 2 oz each.',
  'The stem is dry, and the blossom end looks sound.',
];

/** The same key always gives the same id. */
function createId(key: string): string {
  return createUuidV5(key, ID_NAMESPACE);
}

/** A fraction from 0 to 1 that looks random, with the id as its seed. */
function getSeededFraction(id: string): number {
  return parseInt(id.slice(0, 8), 16) / 2 ** 32;
}

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function buildMeasurements(pumpkinId: string, pollinationDate: LocalDate): Measurement[] {
  const finalOttIn = 300 + 150 * getSeededFraction(pumpkinId);
  return listIndexes(MEASURED_DAY_COUNT).map((index) => {
    const day = FIRST_MEASURED_DAY + index;
    const measurement = builders.buildMeasurement({ pumpkinId, date: addDaysToDate(pollinationDate, day) });
    const ottIn = finalOttIn * (1 - Math.exp(-((day / 29) ** 1.25))) + getSeededFraction(measurement.id);
    const getLengthIn = (ottFraction: number): number => Math.round(ottIn * ottFraction * 4) / 4;
    return { ...measurement, ccIn: getLengthIn(0.44), ssIn: getLengthIn(0.295), stIn: getLengthIn(0.265) };
  });
}

function addPumpkin(records: RecordLists, plant: Plant, lastDate: LocalDate): void {
  const pumpkinIndex = records.pumpkin.length;
  const id = createId(`pumpkin ${pumpkinIndex}`);
  const pollinationDate = addDaysToDate(lastDate, 1 - FIRST_MEASURED_DAY - MEASURED_DAY_COUNT);
  const weighOff: Partial<Pumpkin> = {
    status: 'weighed',
    actualWeightLb: Math.round(650 + 1300 * getSeededFraction(id)),
    weighOffDate: lastDate,
    resultType: 'official',
  };
  const label = `${PUMPKIN_NAMES[pumpkinIndex % PUMPKIN_NAMES.length]} ${pumpkinIndex + 1}`;
  const isWeighed = lastDate < builders.TODAY;

  records.pumpkin.push(
    builders.buildPumpkin({ id, plantId: plant.id, label, pollinationDate, ...(isWeighed && weighOff) }),
  );
  records.measurement.push(...buildMeasurements(id, pollinationDate));
  records.milestone.push(
    builders.buildMilestone({
      id: createId(`milestone ${id}`),
      plantId: plant.id,
      pumpkinId: id,
      type: 'set',
      date: addDaysToDate(pollinationDate, 10),
    }),
  );
}

function addCareRecords(records: RecordLists, plantId: string, lastDate: LocalDate): void {
  const firstDate = addDaysToDate(lastDate, -CARE_DAY_COUNT * CARE_INTERVAL_DAY_COUNT);
  const series = builders.buildCareTask({
    id: createId(`watering ${plantId}`),
    plantId,
    dueAt: `${firstDate}T07:00`,
    repeat: 'everyN',
    repeatN: CARE_INTERVAL_DAY_COUNT,
    repeatEndDate: `${getYear(lastDate)}-10-01`,
  });
  records.careTask.push(series);

  for (const index of listIndexes(CARE_DAY_COUNT)) {
    const date = addDaysToDate(firstDate, index * CARE_INTERVAL_DAY_COUNT);
    const occurrence = { id: createUuidV5(date, series.id), plantId, seriesId: series.id, dueAt: `${date}T07:00` };
    records.careTask.push(builders.buildCareTask({ ...occurrence, doneAt: `${date}T13:00:00.000Z`, note: '80 gal' }));

    const photoIds = index % CARE_DAYS_PER_PHOTO === 0 ? [createId(`photo ${plantId} ${date}`)] : [];
    records.photo.push(...photoIds.map((id) => builders.buildPhoto({ id, plantId, takenAt: `${date}T08:00:00` })));

    const id = createId(`entry ${plantId} ${date}`);
    const text = JOURNAL_SENTENCES.slice(Math.floor(getSeededFraction(id) * JOURNAL_SENTENCES.length)).join(' ');
    records.journalEntry.push(builders.buildJournalEntry({ id, plantId, date, text, photoIds }));
  }
}

function addPlant(records: RecordLists, seasonYear: number, plantIndex: number, lastDate: LocalDate): void {
  const seedId = createId(`seed ${seasonYear} ${plantIndex}`);
  const seedLabel = `${Math.round(1200 + 1400 * getSeededFraction(seedId))} Example ${seasonYear - 1}`;
  const plant = builders.buildPlant({
    id: createId(`plant ${seedId}`),
    name: `${PLOT_NAMES[plantIndex % PLOT_NAMES.length]} ${plantIndex + 1}`,
    seasonYear,
    seedId,
    seedLabel,
    sowDate: addDaysToDate(lastDate, -170),
    transplantDate: addDaysToDate(lastDate, -150),
  });
  records.seed.push(builders.buildSeed({ id: seedId, label: seedLabel, year: seasonYear - 1 }));
  records.plant.push(plant);
  listIndexes(PUMPKINS_PER_PLANT).forEach(() => addPumpkin(records, plant, lastDate));
  addCareRecords(records, plant.id, lastDate);

  for (const category of EXPENSE_CATEGORIES) {
    const id = createId(`expense ${plant.id} ${category}`);
    const amountMinor = Math.round(500 + 9500 * getSeededFraction(id));
    const date = addDaysToDate(lastDate, -Math.round(150 * getSeededFraction(id)));
    records.expense.push(builders.buildExpense({ id, plantId: plant.id, seasonYear, category, amountMinor, date }));
  }
}

/**
 * Builds a heavy user's records for seasonCount seasons, of which the latest runs up to TODAY. A season has 10 plants,
 * 30 pumpkins, 3,000 measurements, 310 tasks, 300 journal entries and 100 photos. Ids and fields are the same on each run.
 */
export function buildSeasons(seasonCount: number): RecordLists {
  const records: RecordLists = {
    plant: [],
    pumpkin: [],
    measurement: [],
    careTask: [],
    journalEntry: [],
    milestone: [],
    photo: [],
    expense: [],
    seed: [],
    competition: [],
  };
  for (const yearOffset of listIndexes(seasonCount)) {
    const seasonYear = getYear(builders.TODAY) - yearOffset;
    const weighOffDate = `${seasonYear}-10-03`;
    const lastDate = yearOffset === 0 ? builders.TODAY : weighOffDate;
    listIndexes(PLANT_COUNT).forEach((plantIndex) => addPlant(records, seasonYear, plantIndex, lastDate));
    const pumpkinIds = listIds(records.pumpkin.slice(-PUMPKINS_PER_PLANT));
    records.competition.push(builders.buildCompetition({ id: createId(weighOffDate), date: weighOffDate, pumpkinIds }));
  }
  return records;
}
