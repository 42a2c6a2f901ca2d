import type { Photo } from './records';
import { removeUnstorableCharacters } from './storableText';

function isSameTag(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Reads comma-separated tags, each with or without a leading #. */
export function parseTags(text: string): string[] {
  return removeUnstorableCharacters(text)
    .normalize()
    .split(/[,，、]|(?:^|\s)#(?!\d)/)
    .map((tag) => tag.replace(/\s+/g, ' ').trim())
    .filter((tag) => tag !== '');
}

/** Tags that differ only in letter case are one tag, with the first spelling. */
export function deduplicateTags(tags: string[]): string[] {
  const spellings = [...new Set(tags)];
  return spellings.filter((tag) => spellings.find((other) => isSameTag(other, tag)) === tag);
}

/** Returns the tags in use, in alphabetical order. */
export function listTags(photos: Photo[]): string[] {
  return deduplicateTags(photos.flatMap(({ tags }) => tags)).sort((first, second) => first.localeCompare(second));
}

export function filterPhotosByTag(photos: Photo[], tag: string | undefined): Photo[] {
  return tag === undefined ? photos : photos.filter(({ tags }) => tags.some((other) => isSameTag(other, tag)));
}
