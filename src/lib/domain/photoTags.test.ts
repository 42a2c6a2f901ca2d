import { buildPhoto } from '@dev/testing/builders';

import { filterPhotosByTag, listTags, parseTags } from './photoTags';

it.each([
  [' stem  split, hail,, ', ['stem split', 'hail']],
  ['#hail #Kürbis', ['hail', 'Kürbis']],
  ['vine #2', ['vine #2']],
  ['', []],
])('parses %p as %p', (text, expected) => {
  expect(parseTags(text)).toEqual(expected);
});

it('lists tags that differ only in letter case once', () => {
  const photos = [buildPhoto({ tags: ['Leaves', 'Blüte'] }), buildPhoto({ tags: ['BLÜTE'] })];

  expect(listTags(photos)).toEqual(['Blüte', 'Leaves']);
});

it('filters by a tag in any letter case', () => {
  const taggedPhoto = buildPhoto({ tags: ['leaves'] });

  expect(filterPhotosByTag([buildPhoto(), taggedPhoto], 'Leaves')).toEqual([taggedPhoto]);
});
