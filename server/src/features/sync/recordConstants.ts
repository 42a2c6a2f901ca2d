/** The range of a measurement's ccIn, ssIn and stIn. */
export const MIN_LENGTH_IN = 1;
export const MAX_LENGTH_IN = 400;

export const RESULT_TYPES = ['official', 'exhibition', 'damaged', 'unofficial'] as const;
