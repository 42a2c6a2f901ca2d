// With the u flag, a surrogate range matches only surrogates that are not part of a pair.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

/** Removes NUL and lone surrogates, which pasted text can hold and PostgreSQL rejects. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '');
}
