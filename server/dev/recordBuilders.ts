// Builders of valid wire records, shared by the tests, the benchmark and the demo garden.
import { randomUUID } from 'node:crypto';
import { SETTINGS_RECORD_ID, type LiveRecord, type SyncRecord } from '../src/features/sync/recordSchemas';

type EntityType = LiveRecord['entityType'];

export type RecordOf<Type extends EntityType> = Extract<LiveRecord, { entityType: Type }>;

type CommonFields = Pick<LiveRecord, 'id' | 'ownerId' | 'createdAt' | 'updatedAt' | 'deleted'>;

const DEFAULT_TIMESTAMP = '2024-08-01T12:00:00.000Z';
const DEFAULT_DATE = '2024-08-01';

function buildCommonFields(): CommonFields {
  return { id: randomUUID(), ownerId: '', createdAt: DEFAULT_TIMESTAMP, updatedAt: DEFAULT_TIMESTAMP, deleted: false };
}

export function buildPlant(overrides: Partial<RecordOf<'plant'>> = {}): RecordOf<'plant'> {
  return {
    entityType: 'plant',
    ...buildCommonFields(),
    name: 'Vine A',
    seasonYear: 2024,
    seedLabel: null,
    seedId: null,
    sowDate: null,
    transplantDate: null,
    notes: '',
    ...overrides,
  };
}

export function buildPumpkin(overrides: Partial<RecordOf<'pumpkin'>> = {}): RecordOf<'pumpkin'> {
  return {
    entityType: 'pumpkin',
    ...buildCommonFields(),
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

export function buildMeasurement(overrides: Partial<RecordOf<'measurement'>> = {}): RecordOf<'measurement'> {
  return {
    entityType: 'measurement',
    ...buildCommonFields(),
    pumpkinId: randomUUID(),
    date: DEFAULT_DATE,
    ccIn: 150,
    ssIn: 100,
    stIn: 90,
    source: 'manual',
    confidence: null,
    photoIds: [],
    ...overrides,
  };
}

export function buildCareTask(overrides: Partial<RecordOf<'careTask'>> = {}): RecordOf<'careTask'> {
  return {
    entityType: 'careTask',
    ...buildCommonFields(),
    plantId: null,
    type: 'water',
    dueAt: `${DEFAULT_DATE}T07:00`,
    repeat: 'none',
    repeatN: null,
    seriesId: null,
    reminder: false,
    doneAt: null,
    isSkipped: false,
    repeatEndDate: null,
    note: '',
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<RecordOf<'journalEntry'>> = {}): RecordOf<'journalEntry'> {
  return {
    entityType: 'journalEntry',
    ...buildCommonFields(),
    plantId: null,
    date: DEFAULT_DATE,
    text: '',
    photoIds: [],
    kind: 'note',
    ...overrides,
  };
}

export function buildMilestone(overrides: Partial<RecordOf<'milestone'>> = {}): RecordOf<'milestone'> {
  return {
    entityType: 'milestone',
    ...buildCommonFields(),
    plantId: randomUUID(),
    pumpkinId: null,
    type: 'custom',
    date: DEFAULT_DATE,
    note: '',
    photoIds: [],
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<RecordOf<'photo'>> = {}): RecordOf<'photo'> {
  return {
    entityType: 'photo',
    ...buildCommonFields(),
    remoteKey: null,
    takenAt: `${DEFAULT_DATE}T07:00:00`,
    plantId: null,
    pumpkinId: null,
    tags: [],
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<RecordOf<'expense'>> = {}): RecordOf<'expense'> {
  return {
    entityType: 'expense',
    ...buildCommonFields(),
    seasonYear: 2024,
    amountMinor: 1000,
    currency: 'USD',
    date: DEFAULT_DATE,
    category: 'other',
    plantId: null,
    note: '',
    ...overrides,
  };
}

export function buildSeed(overrides: Partial<RecordOf<'seed'>> = {}): RecordOf<'seed'> {
  return {
    entityType: 'seed',
    ...buildCommonFields(),
    label: '1624 Example',
    source: '',
    year: null,
    quantity: 1,
    notes: '',
    ...overrides,
  };
}

export function buildCompetition(overrides: Partial<RecordOf<'competition'>> = {}): RecordOf<'competition'> {
  return {
    entityType: 'competition',
    ...buildCommonFields(),
    name: 'County Fair',
    date: DEFAULT_DATE,
    place: '',
    pumpkinIds: [],
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<RecordOf<'settings'>> = {}): RecordOf<'settings'> {
  return {
    entityType: 'settings',
    ...buildCommonFields(),
    id: SETTINGS_RECORD_ID,
    units: 'imperial',
    lengthUnit: 'in',
    defaultSeason: null,
    displayName: '',
    formulaId: 'gpc-2025',
    ...overrides,
  };
}

/** Returns `record` with `changes` applied and an `updatedAt` that is one second later. */
export function buildEdit<Edited extends SyncRecord>(record: Edited, changes: Partial<Edited> = {}): Edited {
  return { ...record, updatedAt: new Date(Date.parse(record.updatedAt) + 1000).toISOString(), ...changes };
}

export function buildTombstone({ entityType, id, ownerId, createdAt, updatedAt }: SyncRecord): SyncRecord {
  return buildEdit({ entityType, id, ownerId, createdAt, updatedAt, deleted: true });
}
