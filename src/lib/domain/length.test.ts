import fc from 'fast-check';

import { convertFromInches, convertToInches, parseLength } from './length';

const PROPERTY_OPTIONS = { seed: 340 };

describe('parseLength', () => {
  it.each(['93,5', '93.5', '93 1/2', '93-1/2', '93½', '93 ½', ' 93.50 ', '93 4/8', '９３.５', '٩٣٫٥'])(
    'reads %j as 93.5',
    (text) => {
      expect(parseLength(text)).toBe(93.5);
    },
  );

  it.each([
    ['150', 150],
    ['93.', 93],
    [',5', 0.5],
    ['3/4', 0.75],
    ['93,125', 93.125],
  ])('reads %j as %d', (text, expectedLength) => {
    expect(parseLength(text)).toBe(expectedLength);
  });

  it.each(['', ' ', '.', 'abc', '-5', '1e3', '9.3.5', '93 5', '931/2', '93 1/0', '93 cm'])('rejects %j', (text) => {
    expect(parseLength(text)).toBeNull();
  });

  it('reads any hundredth with either decimal separator', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 99_999 }),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        expect(parseLength((hundredths / 100).toFixed(2).replace('.', separator))).toBe(hundredths / 100);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads any whole number with sixteenths', () => {
    const property = fc.property(fc.nat(400), fc.nat(15), (inches, sixteenths) => {
      expect(parseLength(`${inches} ${sixteenths}/16`) * 16).toBe(inches * 16 + sixteenths);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never returns NaN or a negative number', () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,/ -½e') }), (text) => {
      expect(parseLength(text) ?? 0).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('unit conversion', () => {
  it.each([
    [381, 150],
    [254, 100],
    [228.6, 90],
  ])('converts %d cm to exactly %d in', (lengthCm, expectedLengthIn) => {
    expect(convertToInches(lengthCm, 'cm')).toBe(expectedLengthIn);
  });

  it('returns any length in millimetres unchanged from a round trip through inches', () => {
    const property = fc.property(fc.integer({ min: 26, max: 10_160 }), (lengthMm) => {
      expect(convertFromInches(convertToInches(lengthMm / 10, 'cm'), 'cm')).toBeCloseTo(lengthMm / 10, 4);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
