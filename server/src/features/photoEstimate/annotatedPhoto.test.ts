import { expect, it } from 'vitest';
import { buildAnnotatedPhoto, calculateCropBounds, calculateReferenceLengthPx } from './annotatedPhoto';

const ANNOTATION = {
  boundingBox: [0.25, 0.25, 0.75, 0.75],
  referencePoints: [
    [0.8, 0.5],
    [0.8, 0.75],
  ],
};

it.each([
  [52, 2404],
  [undefined, 1202],
  [0, 1202],
])('converts a focalLength35mm of %s to %i px on a 2,000 px diagonal', (focalLength35mm, expectedPx) => {
  const photo = buildAnnotatedPhoto({ ...ANNOTATION, focalLength35mm }, 1200, 1600);

  expect(photo.focalLengthPx).toBeCloseTo(expectedPx, 0);
});

it('adds 3% of the bounding box to each side of the crop', () => {
  const photo = buildAnnotatedPhoto(ANNOTATION, 1600, 1200);

  expect(calculateCropBounds(photo)).toEqual({ left: 376, top: 282, right: 1224, bottom: 918 });
});

it('clips the crop to the photo', () => {
  const photo = buildAnnotatedPhoto({ ...ANNOTATION, boundingBox: [0, 0, 1, 1] }, 1600, 1200);

  expect(calculateCropBounds(photo)).toEqual({ left: 0, top: 0, right: 1600, bottom: 1200 });
});

it('measures the reference of a larger photo at a 1,600 px long edge', () => {
  expect(calculateReferenceLengthPx(buildAnnotatedPhoto(ANNOTATION, 4000, 3000))).toBe(300);
});
