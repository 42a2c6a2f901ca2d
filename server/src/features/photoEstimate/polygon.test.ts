import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildConvexHull,
  calculateArea,
  calculateBounds,
  calculateOverTheTopLength,
  calculatePerimeter,
} from './polygon';

const RIGHT_TRIANGLE = [
  [0, 0],
  [4, 0],
  [0, 3],
];

it('calculates the perimeter of a polygon', () => {
  expect(calculatePerimeter(RIGHT_TRIANGLE)).toBe(12);
});

it('calculates the area of a polygon', () => {
  expect(calculateArea(RIGHT_TRIANGLE)).toBe(6);
});

it('leaves interior, collinear and repeated points out of the convex hull', () => {
  expect(buildConvexHull([[1, 1], [2, 0], [4, 0], ...RIGHT_TRIANGLE])).toEqual(RIGHT_TRIANGLE);
});

it('keeps the bounds of any points in their convex hull', () => {
  const pointArbitrary = fc.tuple(fc.nat(50), fc.nat(50));

  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 2 }), (points) => {
      expect(calculateBounds(buildConvexHull(points))).toEqual(calculateBounds(points));
    }),
    { seed: 1 },
  );
});

it('drops the tape vertically from the widest points instead of following the underside', () => {
  const diamond = [
    [0, 3],
    [4, 0],
    [8, 3],
    [4, 6],
  ];

  expect(calculateOverTheTopLength(diamond)).toBe(16);
});
