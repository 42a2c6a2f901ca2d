/** [x, y]. In an image, x grows to the right and y grows downwards. */
export type Point = [number, number];

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function calculateDistance([x0, y0]: Point, [x1, y1]: Point): number {
  return Math.hypot(x1 - x0, y1 - y0);
}

export function calculateBounds(points: Point[]): Bounds {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

function listEdges(polygon: Point[]): [Point, Point][] {
  return polygon.map((vertex, index) => [polygon.at(index - 1) ?? vertex, vertex]);
}

export function calculatePerimeter(polygon: Point[]): number {
  return listEdges(polygon).reduce((sum, [start, end]) => sum + calculateDistance(start, end), 0);
}

export function calculateArea(polygon: Point[]): number {
  const doubleArea = listEdges(polygon).reduce((sum, [[x0, y0], [x1, y1]]) => sum + x0 * y1 - x1 * y0, 0);
  return Math.abs(doubleArea) / 2;
}

function calculateCrossProduct(origin: Point, first: Point, second: Point): number {
  return (first[0] - origin[0]) * (second[1] - origin[1]) - (first[1] - origin[1]) * (second[0] - origin[0]);
}

function isConvexExtension(chain: Point[], point: Point): boolean {
  const [secondLast, last] = chain.slice(-2);
  return !secondLast || !last || calculateCrossProduct(secondLast, last, point) > 0;
}

function buildHalfHull(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (!isConvexExtension(chain, point)) {
      chain.pop();
    }
    chain.push(point);
  }
  // The last vertex is the first vertex of the other half.
  return chain.slice(0, -1);
}

/** Returns the vertices of the convex hull in order (Andrew's monotone chain). */
export function buildConvexHull(points: Point[]): Point[] {
  const sortedPoints = points.toSorted(([x0, y0], [x1, y1]) => x0 - x1 || y0 - y1);
  return [...buildHalfHull(sortedPoints), ...buildHalfHull(sortedPoints.toReversed())];
}

/**
 * Returns the length of a tape that runs over the top of `outline` and drops vertically from its leftmost and
 * rightmost points to the level of its lowest point.
 */
export function calculateOverTheTopLength(outline: Point[]): number {
  const { left, right, bottom } = calculateBounds(outline);
  const closedTapePath = buildConvexHull([...outline, [left, bottom], [right, bottom]]);
  return calculatePerimeter(closedTapePath) - (right - left);
}
