import { getReducedSize, readCaptureMetadata } from './photos';

describe('getReducedSize', () => {
  it.each([
    [4032, 3024, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [800, 600, 800, 600],
    [20000, 4, 1600, 1],
  ])('turns %i × %i into %i × %i', (width, height, expectedWidth, expectedHeight) => {
    expect(getReducedSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
  });
});

describe('readCaptureMetadata', () => {
  const now = new Date('2026-08-06T04:15:00Z');

  beforeEach(() => setTimeZone('America/Denver'));

  it('prefers the capture time to the modification time', () => {
    const exif = { DateTimeOriginal: '2026:07:04 18:30:05', DateTime: '2026:07:20 09:00:00' };

    expect(readCaptureMetadata(exif, now).takenAt).toBe('2026-07-04T18:30:05');
  });

  it.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  ', '2026:02:30 10:00:00', '4501:01:01 00:00:00'])(
    'uses the local time for the capture time %p',
    (DateTimeOriginal) => {
      expect(readCaptureMetadata({ DateTimeOriginal }, now).takenAt).toBe('2026-08-05T22:15:00');
    },
  );

  it.each([
    [{ FocalLenIn35mmFilm: 26 }, 26],
    [{ FocalLengthIn35mmFilm: 24 }, 24],
    [{ FocalLengthIn35mmFilm: 0 }, null],
    [{}, null],
  ])('reads the focal length of %p as %p', (exif, expected) => {
    expect(readCaptureMetadata(exif, now).focalLength35mm).toBe(expected);
  });
});
