import { calculateFocusBox, calculateImageLayout, toCanvasPoint, toImagePoint, WHOLE_IMAGE } from './imageLayout';

const LANDSCAPE = { width: 1600, height: 1200 };
const CANVAS = { width: 400, height: 400 };
const CENTER_BOX = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

const wholeLayout = calculateImageLayout(LANDSCAPE, CANVAS, WHOLE_IMAGE);
const zoomedLayout = calculateImageLayout(LANDSCAPE, CANVAS, CENTER_BOX);

describe('calculateImageLayout', () => {
  it('centres a landscape image vertically', () => {
    expect(wholeLayout.imageRect).toEqual({ left: 0, top: 50, width: 400, height: 300 });
  });

  it('centres a portrait image horizontally', () => {
    const { imageRect } = calculateImageLayout({ width: 1200, height: 1600 }, CANVAS, WHOLE_IMAGE);

    expect(imageRect).toEqual({ left: 50, top: 0, width: 300, height: 400 });
  });

  it('enlarges the image until the focus box fits the canvas', () => {
    expect(zoomedLayout.imageRect).toEqual({ left: -200, top: -100, width: 800, height: 600 });
  });

  it('leaves no gap beside a focus box at the edge', () => {
    const { imageRect } = calculateImageLayout(LANDSCAPE, CANVAS, { left: 0, top: 0, right: 0.5, bottom: 0.25 });

    expect(imageRect).toMatchObject({ left: 0, top: 0 });
  });
});

describe('toCanvasPoint', () => {
  it('follows the zoom', () => {
    expect(toCanvasPoint({ x: 0.75, y: 0.25 }, zoomedLayout)).toEqual({ x: 400, y: 50 });
  });
});

describe('toImagePoint', () => {
  it('measures from the image, not from the canvas', () => {
    expect(toImagePoint({ x: 100, y: 125 }, wholeLayout)).toEqual({ x: 0.25, y: 0.25 });
  });

  it("stops at the image's edges", () => {
    expect(toImagePoint({ x: 900, y: 10 }, wholeLayout)).toEqual({ x: 1, y: 0 });
  });

  it("stops at the canvas's edge when zoomed in", () => {
    expect(toImagePoint({ x: -80, y: 200 }, zoomedLayout)).toEqual({ x: 0.25, y: 0.5 });
  });
});

describe('calculateFocusBox', () => {
  it('adds a margin where the image has room', () => {
    const points = [
      { x: 0, y: 0.25 },
      { x: 0.5, y: 0.75 },
    ];

    expect(calculateFocusBox(points)).toEqual({ left: 0, top: 0.125, right: 0.625, bottom: 0.875 });
  });
});
