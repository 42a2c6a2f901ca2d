import sharp from 'sharp';
import { expect, it } from 'vitest';
import { readRgbSquare } from './images';

const createWhiteImage = () => sharp({ create: { width: 8, height: 4, channels: 3, background: 'white' } });

it.each([
  ['a greyscale JPEG', createWhiteImage().toColourspace('b-w').jpeg()],
  ['a CMYK JPEG', createWhiteImage().toColourspace('cmyk').jpeg()],
  ['a transparent PNG', createWhiteImage().ensureAlpha(0).png()],
  ['a 16-bit PNG', createWhiteImage().toColourspace('rgb16').png()],
])('reads %s as three 8-bit channels', async (_description, image) => {
  const rgbPixels = await readRgbSquare(sharp(await image.toBuffer()), 1, 'fill');

  expect([...rgbPixels]).toEqual([255, 255, 255]);
});
