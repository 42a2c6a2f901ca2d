/** Returns the value below which `fraction` of `values` lie, interpolating between neighbours. */
export function calculateQuantile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const position = (sortedValues.length - 1) * fraction;
  const lowerValue = sortedValues[Math.floor(position)];
  const upperValue = sortedValues[Math.ceil(position)];
  if (lowerValue === undefined || upperValue === undefined) throw new RangeError('values must not be empty');
  return lowerValue + (upperValue - lowerValue) * (position % 1);
}

export function calculateMedian(values: number[]): number {
  return calculateQuantile(values, 0.5);
}

export function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}
