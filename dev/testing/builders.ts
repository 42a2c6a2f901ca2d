import { randomUUID } from 'node:crypto';

import type {
  CareTask,
  Competition,
  Expense,
  JournalEntry,
  Measurement,
  Milestone,
  Photo,
  Plant,
  Pumpkin,
  Seed,
  StoredRecord,
} from '@/lib/domain/records';
import { getMeasurementId } from '@/lib/repositories/measurementRepository';

/** The date on which screen tests run. */
export const TODAY = '2026-08-11';

let nextCreationTimeMs = Date.parse('2026-01-01T00:00:00Z');

/** Each record is a second newer than the one before, so that lists keep the order in which a test builds them. */
function buildStoredRecord(): StoredRecord {
  nextCreationTimeMs += 1000;
  const timestamp = new Date(nextCreationTimeMs).toISOString();
  return { id: randomUUID(), createdAt: timestamp, updatedAt: timestamp };
}

export function buildPlant(overrides: Partial<Plant> = {}): Plant {
  return {
    ...buildStoredRecord(),
    name: 'Vine A',
    seasonYear: 2026,
    seedLabel: null,
    seedId: null,
    sowDate: null,
    transplantDate: null,
    notes: '',
    ...overrides,
  };
}

export function buildPumpkin(overrides: Partial<Pumpkin> = {}): Pumpkin {
  return {
    ...buildStoredRecord(),
    plantId: randomUUID(),
    label: 'P1',
    pollinationDate: null,
    vinePosition: null,
    pollinatorLabel: null,
    status: 'growing',
    actualWeightLb: null,
    goalWeightLb: null,
    weighOffDate: null,
    resultType: null,
    ...overrides,
  };
}

/** The default lengths give OTT 340 and 916 lb. */
export function buildMeasurement({
  pumpkinId = randomUUID(),
  date = TODAY,
  ...overrides
}: Partial<Measurement> = {}): Measurement {
  return {
    ...buildStoredRecord(),
    id: getMeasurementId(pumpkinId, date),
    pumpkinId,
    date,
    ccIn: 150,
    ssIn: 100,
    stIn: 90,
    source: 'manual',
    confidence: null,
    photoIds: [],
    ...overrides,
  };
}

export function buildCareTask(overrides: Partial<CareTask> = {}): CareTask {
  return {
    ...buildStoredRecord(),
    plantId: null,
    type: 'water',
    dueAt: `${TODAY}T18:00`,
    repeat: 'none',
    repeatN: null,
    repeatEndDate: null,
    seriesId: null,
    reminder: false,
    doneAt: null,
    isSkipped: false,
    note: '',
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    ...buildStoredRecord(),
    plantId: null,
    date: TODAY,
    text: 'Buried the side vines.',
    photoIds: [],
    kind: 'note',
    ...overrides,
  };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    ...buildStoredRecord(),
    plantId: randomUUID(),
    pumpkinId: null,
    type: 'germinated',
    date: TODAY,
    note: '',
    photoIds: [],
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    ...buildStoredRecord(),
    localUri: null,
    uploadState: 'pending',
    remoteKey: null,
    takenAt: `${TODAY}T08:00:00`,
    plantId: null,
    pumpkinId: null,
    tags: [],
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    ...buildStoredRecord(),
    seasonYear: 2026,
    amountMinor: 2450,
    currency: 'USD',
    date: TODAY,
    category: 'fertilizer',
    plantId: null,
    note: '',
    ...overrides,
  };
}

export function buildSeed(overrides: Partial<Seed> = {}): Seed {
  return {
    ...buildStoredRecord(),
    label: '1885 Example',
    source: '',
    year: null,
    quantity: 2,
    notes: '',
    ...overrides,
  };
}

export function buildCompetition(overrides: Partial<Competition> = {}): Competition {
  return {
    ...buildStoredRecord(),
    name: 'Valley Harvest Fair',
    date: '2026-10-03',
    place: '',
    pumpkinIds: [],
    ...overrides,
  };
}
