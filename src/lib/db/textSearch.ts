import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { removeUnstorableCharacters } from '@/lib/domain/storableText';

/** Keeps the condition within SQLite's limits on pattern length and expression depth. */
const MAX_SEARCH_LENGTH = 200;
/** Letters whose case mapping is not one to one, and the quotes that keyboards substitute for each other. */
const EQUIVALENT_CHARACTER_SETS = ['σςΣ', 'iIıİ', 'ßẞ', "'‘’", '"“”'];
const GLOB_METACHARACTERS = '*?[';

function toGlobElement(character: string): string {
  const equivalents = EQUIVALENT_CHARACTER_SETS.find((characterSet) => characterSet.includes(character));
  if (equivalents !== undefined) return `[${equivalents}]`;

  const variants = [...new Set([character, character.toLowerCase(), character.toUpperCase()])].filter(
    (variant) => variant.length === character.length,
  );
  return variants.length > 1 || GLOB_METACHARACTERS.includes(character) ? `[${variants.join('')}]` : character;
}

/** Ignores letter case. It uses GLOB with a class for each letter, because LIKE ignores case only within ASCII. */
export function containsAllWords(column: SQLiteColumn, searchText: string): SQL | undefined {
  const words = removeUnstorableCharacters(searchText.normalize().slice(0, MAX_SEARCH_LENGTH)).match(/\S+/g) ?? [];
  const patterns = words.map((word) => `*${Array.from(word, toGlobElement).join('')}*`);
  return and(...patterns.map((pattern) => sql`${column} glob ${pattern}`));
}
