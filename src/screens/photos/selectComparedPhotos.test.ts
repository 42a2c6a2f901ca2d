import { buildPhoto } from '@dev/testing/builders';

import { selectComparedPhotos } from './selectComparedPhotos';

const photos = [
  buildPhoto({ id: 'august', takenAt: '2026-08-01T08:00:00' }),
  buildPhoto({ id: 'july', takenAt: '2026-07-01T08:00:00' }),
  buildPhoto({ id: 'june', takenAt: '2026-06-01T08:00:00' }),
];

it.each([
  { chosenIds: [], expected: ['june', 'august'] },
  { chosenIds: ['july'], expected: ['july', 'august'] },
  { chosenIds: ['august'], expected: ['june', 'august'] },
  { chosenIds: ['july', 'june'], expected: ['june', 'july'] },
])('compares $expected when $chosenIds is chosen', ({ chosenIds, expected }) => {
  expect(selectComparedPhotos(photos, chosenIds).map(({ id }) => id)).toEqual(expected);
});
