import { buildPickedPhoto } from '@dev/fakes/fakePhotoPicker';
import { buildMeasurement } from '@dev/testing/builders';

import { areMarkersPlaced, createAnnotatedPhoto, findSsToStRatio, moveCorner } from './photoAnnotation';

describe('moveCorner', () => {
  const frame = { left: 0.2, top: 0.3, right: 0.5, bottom: 0.5 };

  it("moves only the corner's two edges", () => {
    const moved = moveCorner(frame, { xEdge: 'right', yEdge: 'top' }, { x: 0.9, y: 0.1 });

    expect(moved).toEqual({ left: 0.2, top: 0.1, right: 0.9, bottom: 0.5 });
  });

  it('stops before the opposite edges', () => {
    const moved = moveCorner(frame, { xEdge: 'left', yEdge: 'top' }, { x: 1, y: 1 });

    expect(moved).toEqual({ left: 0.46, top: 0.46, right: 0.5, bottom: 0.5 });
  });
});

describe('areMarkersPlaced', () => {
  const { markers } = createAnnotatedPhoto('id', buildPickedPhoto());

  it('is false while one marker has not moved', () => {
    expect(areMarkersPlaced({ ...markers, top: { x: 0.6, y: 0.3 } })).toBe(false);
  });

  it('is true once both have moved', () => {
    expect(areMarkersPlaced({ top: { x: 0.6, y: 0.3 }, bottom: { x: 0.6, y: 0.6 } })).toBe(true);
  });
});

describe('findSsToStRatio', () => {
  const photoEstimate = buildMeasurement({ source: 'photo', ssIn: 100, stIn: 100 });

  it('uses the last tape measurement', () => {
    const taped = [buildMeasurement({ ssIn: 40, stIn: 50 }), buildMeasurement({ ssIn: 100, stIn: 80 })];

    expect(findSsToStRatio([...taped, photoEstimate])).toBe(1.25);
  });

  it('is undefined without a tape measurement', () => {
    expect(findSsToStRatio([photoEstimate])).toBeUndefined();
  });
});
