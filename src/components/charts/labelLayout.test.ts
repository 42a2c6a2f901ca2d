import { layOutLabels } from './labelLayout';

const PLOT_WIDTH = 330;
const label = { anchor: { x: 330, y: 100 }, width: 60 };

describe('layOutLabels', () => {
  it('prefers the space above and left of the anchor', () => {
    expect(layOutLabels([label], [], PLOT_WIDTH)[0].frame).toEqual({ left: 262, top: 80, width: 60 });
  });

  it('separates labels with the same anchor', () => {
    const labels = layOutLabels([label, label, label, label, label], [], PLOT_WIDTH);

    expect(labels.map(({ frame }) => frame.top)).toEqual([80, 104, 62, 122, 44]);
  });

  it('moves under the anchor when a line passes above it', () => {
    const linePoints = Array.from({ length: 80 }, (_, index) => ({ x: index * 4.2, y: 90 }));

    expect(layOutLabels([label], linePoints, PLOT_WIDTH)[0].frame.top).toBe(104);
  });

  it('keeps a label inside the plot', () => {
    const cornerLabel = { anchor: { x: 0, y: 0 }, width: 60 };

    expect(layOutLabels([cornerLabel], [], PLOT_WIDTH)[0].frame).toMatchObject({ left: 8, top: 0 });
  });
});
