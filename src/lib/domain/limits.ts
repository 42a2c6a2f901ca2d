// The server rejects a synced record that exceeds one of these limits.

export const MAX_PLANT_NAME_LENGTH = 40;
export const MAX_PUMPKIN_LABEL_LENGTH = 30;
export const MAX_DISPLAY_NAME_LENGTH = 40;
/** Seed labels, vine positions, sources, event names and places. */
export const MAX_LABEL_LENGTH = 80;
/** Notes on tasks, milestones and expenses. */
export const MAX_NOTE_LENGTH = 500;
/** Journal entries, and notes on plants and seeds. */
export const MAX_TEXT_LENGTH = 5000;

export const MIN_LENGTH_IN = 1;
export const MAX_LENGTH_IN = 400;
export const MIN_WEIGHT_LB = 1;
export const MAX_WEIGHT_LB = 5000;
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;

export const MAX_REPEAT_DAY_COUNT = 365;
export const MAX_ATTACHED_PHOTO_COUNT = 20;
export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 30;
export const MAX_SEED_QUANTITY = 99_999;
export const MAX_AMOUNT_MINOR = 10 ** 12;
export const MAX_COMPETITION_PUMPKIN_COUNT = 100;
