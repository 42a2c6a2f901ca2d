export const PAGE_MARGIN = 20;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 54;

export const RADII = { input: 16, tile: 20, card: 24, sheet: 32, capsule: 999 } as const;

export const DURATIONS_MS = { fast: 150, standard: 240, slow: 320 } as const;
