/** YYYY-MM-DD in the grower's calendar. It never passes through UTC. */
export type LocalDate = string;

/** Wall-clock time without an offset: YYYY-MM-DDTHH:mm, with optional seconds. */
export type LocalDateTime = string;

/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

export const PUMPKIN_STATUSES = ['growing', 'picked', 'weighed', 'lost'] as const;
export const RESULT_TYPES = ['official', 'exhibition', 'damaged', 'unofficial'] as const;
export const MEASUREMENT_SOURCES = ['manual', 'photo'] as const;
export const TASK_TYPES = ['water', 'fertilize', 'spray', 'prune', 'other'] as const;
export const REPEAT_RULES = ['none', 'daily', 'everyN', 'weekly'] as const;
export const JOURNAL_ENTRY_KINDS = ['note', 'diagnosis'] as const;
export const EXPENSE_CATEGORIES = ['seed', 'fertilizer', 'equipment', 'water', 'entryFee', 'other'] as const;
export const MILESTONE_TYPES = [
  'sown',
  'germinated',
  'transplanted',
  'firstFemaleFlower',
  'pollinated',
  'set',
  'picked',
  'weighed',
  'custom',
] as const;

export type PumpkinStatus = (typeof PUMPKIN_STATUSES)[number];
export type ResultType = (typeof RESULT_TYPES)[number];
export type MeasurementSource = (typeof MEASUREMENT_SOURCES)[number];
export type TaskType = (typeof TASK_TYPES)[number];
export type RepeatRule = (typeof REPEAT_RULES)[number];
export type JournalEntryKind = (typeof JOURNAL_ENTRY_KINDS)[number];
export type UploadState = 'pending' | 'uploaded' | 'failed';
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type MilestoneType = (typeof MILESTONE_TYPES)[number];

export interface StoredRecord {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** A record before the repository has stamped it. */
export type Draft<Entity extends StoredRecord> = Omit<Entity, 'createdAt' | 'updatedAt'> & { id: string };

export interface Plant extends StoredRecord {
  name: string;
  seasonYear: number;
  seedLabel: string | null;
  seedId: string | null;
  sowDate: LocalDate | null;
  transplantDate: LocalDate | null;
  notes: string;
}

export interface Pumpkin extends StoredRecord {
  plantId: string;
  label: string;
  pollinationDate: LocalDate | null;
  vinePosition: string | null;
  pollinatorLabel: string | null;
  status: PumpkinStatus;
  actualWeightLb: number | null;
  goalWeightLb: number | null;
  weighOffDate: LocalDate | null;
  resultType: ResultType | null;
}

/** Circumference, side to side, and stem to blossom. */
export interface TapeLengths {
  ccIn: number;
  ssIn: number;
  stIn: number;
}

export interface Measurement extends StoredRecord, TapeLengths {
  pumpkinId: string;
  date: LocalDate;
  source: MeasurementSource;
  confidence: number | null;
  photoIds: string[];
}

/** A series, or with seriesId one occurrence of it that is done, skipped or annotated. */
export interface CareTask extends StoredRecord {
  plantId: string | null;
  type: TaskType;
  dueAt: LocalDateTime;
  repeat: RepeatRule;
  repeatN: number | null;
  repeatEndDate: LocalDate | null;
  seriesId: string | null;
  reminder: boolean;
  doneAt: Timestamp | null;
  isSkipped: boolean;
  note: string;
}

export interface JournalEntry extends StoredRecord {
  plantId: string | null;
  date: LocalDate;
  text: string;
  photoIds: string[];
  kind: JournalEntryKind;
}

export interface Milestone extends StoredRecord {
  plantId: string;
  pumpkinId: string | null;
  type: MilestoneType;
  date: LocalDate;
  note: string;
  photoIds: string[];
}

export interface Photo extends StoredRecord {
  /** Relative to the document directory, or null until the file is on this device. Never synced. */
  localUri: string | null;
  /** Never synced. */
  uploadState: UploadState;
  remoteKey: string | null;
  takenAt: LocalDateTime;
  plantId: string | null;
  pumpkinId: string | null;
  tags: string[];
}

export interface Expense extends StoredRecord {
  seasonYear: number;
  amountMinor: number;
  currency: string;
  date: LocalDate;
  category: ExpenseCategory;
  plantId: string | null;
  note: string;
}

export interface Seed extends StoredRecord {
  label: string;
  source: string;
  year: number | null;
  quantity: number;
  notes: string;
}

export interface Competition extends StoredRecord {
  name: string;
  date: LocalDate;
  place: string;
  pumpkinIds: string[];
}

export interface RecordByEntityType {
  plant: Plant;
  pumpkin: Pumpkin;
  measurement: Measurement;
  careTask: CareTask;
  journalEntry: JournalEntry;
  milestone: Milestone;
  photo: Photo;
  expense: Expense;
  seed: Seed;
  competition: Competition;
}

export type EntityType = keyof RecordByEntityType;
