import { DISORDERS } from './disorders';
import { LEAF_CONDITIONS } from './leafConditions';
import { PESTS } from './pests';
import type { CatalogueEntry } from './types';
import { VINE_DISEASES } from './vineDiseases';

/** Entries with equal likelihoods keep this order, so the rare and incurable diseases come last. */
export const CATALOGUE: CatalogueEntry[] = [...LEAF_CONDITIONS, ...PESTS, ...DISORDERS, ...VINE_DISEASES];
