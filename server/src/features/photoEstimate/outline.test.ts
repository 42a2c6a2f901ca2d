import { expect, it } from 'vitest';
import { extractOutline } from './outline';
import { calculateBounds } from './polygon';

/** The crop is the whole photo, so mask pixels are photo pixels. */
const PHOTO = { widthPx: 320, heightPx: 320, boundingBox: { left: 0, top: 0, right: 320, bottom: 320 } };
/** To 5 px. */
const DISK_BOUNDS = {
  left: expect.closeTo(30, -1),
  top: expect.closeTo(30, -1),
  right: expect.closeTo(290, -1),
  bottom: expect.closeTo(290, -1),
};

function drawMask(isForeground) {
  return Uint8Array.from({ length: 320 * 320 }, (_, index) =>
    Number(isForeground(index % 320, Math.floor(index / 320))),
  );
}

function isInDisk(x, y) {
  return Math.hypot(x - 160, y - 160) <= 130.5;
}

it('maps the contour to photo pixels', () => {
  const photo = { widthPx: 640, heightPx: 960, boundingBox: { left: 0, top: 0, right: 640, bottom: 960 } };

  const { contour } = extractOutline(drawMask(isInDisk), photo);

  expect(calculateBounds(contour)).toEqual({ left: 61, top: 91.5, right: 581, bottom: 871.5 });
});

it.each([
  ['a smaller object', (x, y) => x < 55 && y < 55],
  ['a stem', (x, y) => x > 150 && x < 160 && y < 100],
  ['a touching yardstick', (x) => x > 280 && x < 290],
])('leaves out %s', (_description, isInOtherObject) => {
  const { contour } = extractOutline(
    drawMask((x, y) => isInDisk(x, y) || isInOtherObject(x, y)),
    PHOTO,
  );

  expect(calculateBounds(contour)).toEqual(DISK_BOUNDS);
});

it('lowers the solidity by the area that a leaf hides', () => {
  const mask = drawMask((x, y) => isInDisk(x, y) && Math.hypot(x - 160, y - 160) > 52);

  expect(extractOutline(mask, PHOTO).solidity).toBeCloseTo(0.84, 1);
});

it.each([
  [0, false],
  [40, true],
  [-40, true],
])('with the object %i px off centre, reports isCutOff as %s', (offsetPx, expectedIsCutOff) => {
  const mask = drawMask((x, y) => isInDisk(x - offsetPx, y));

  expect(extractOutline(mask, PHOTO).isCutOff).toBe(expectedIsCutOff);
});

it.each([
  ['an empty mask', () => false],
  ['an object that covers 37% of the box', (x, y) => Math.hypot(x - 160, y - 160) <= 110],
])('finds no outline in %s', (_description, isForeground) => {
  expect(extractOutline(drawMask(isForeground), PHOTO)).toBeNull();
});
