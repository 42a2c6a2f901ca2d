import { and, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { removeUnstorableCharacters } from '@/lib/domain/storableText';

/** Keeps the condition within SQLite's limits on pattern length and expression depth. */
const MAX_SEARCH_LENGTH = 200;
/** Letters whose case mapping is not one to one, and the quotes that keyboards substitute for each other. */
const EQUIVALENT_CHARACTER_SETS = ['σςΣ', 'iIıİ', 'ßẞ', "'‘’", '"“”'];
const GLOB_METACHARACTERS = ['*', '?', '['];

function listVariants(character: string): string[] {
  const equivalents = EQUIVALENT_CHARACTER_SETS.find((characterSet) => characterSet.includes(character));
  const variants = new Set(equivalents ?? [character, character.toLowerCase(), character.toUpperCase()]);
  return [...variants].filter((variant) => variant.length === character.length);
}

function toGlobElement(variants: string[]): string {
  const characters = variants.join('');
  return variants.length > 1 || GLOB_METACHARACTERS.includes(characters) ? `[${characters}]` : characters;
}

function containsWord(column: SQLiteColumn, word: string): SQL | undefined {
  const [firstVariants = [], ...laterVariants] = Array.from(word, listVariants);
  const suffix = laterVariants.map(toGlobElement).join('');
  // One pattern for each first character, because SQLite scans quickly for a literal after * but not for a class.
  const patterns = firstVariants.map((variant) => `*${toGlobElement([variant])}${suffix}*`);
  return or(...patterns.map((pattern) => sql`${column} glob ${pattern}`));
}

/** Ignores letter case. It uses GLOB with a class for each letter, because LIKE ignores case only within ASCII. */
export function containsAllWords(column: SQLiteColumn, searchText: string): SQL | undefined {
  const words = removeUnstorableCharacters(searchText.normalize().slice(0, MAX_SEARCH_LENGTH)).match(/\S+/g) ?? [];
  return and(...words.map((word) => containsWord(column, word)));
}
