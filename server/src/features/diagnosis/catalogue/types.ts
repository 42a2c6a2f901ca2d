import type { Concept } from '../symptoms/vocabulary';

export const TASK_TYPES = ['water', 'fertilize', 'spray', 'prune', 'other'] as const;

/** A sign, then its qualifiers: `['hole', 'vine']` matches "holes in the main". */
export type Cue = readonly [sign: Concept, ...qualifiers: Concept[]];

export interface Cues {
  /** The problem's name, or a sign that no other problem has. */
  decisive: Cue[];
  strong: Cue[];
  /** Signs that many problems share. */
  weak: Cue[];
  /** Circumstances, which count only together with a sign. */
  context: Cue[];
}

export interface CatalogueEntry {
  /** The classifier's label, where it has one for this entry. */
  id: string;
  name: string;
  signs: string;
  /** How to confirm or rule out the entry; offered when the result is uncertain. */
  check: string;
  /** Two to four actions, the first to take first. */
  actions: string[];
  suggestedTask: { type: (typeof TASK_TYPES)[number]; note: string } | null;
  cues: Cues;
}
