/** Shown in place of a number that cannot be computed yet. */
export const NO_VALUE = '–';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinWithAnd(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts of a caption that are present. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the sentences that are present. */
export function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
