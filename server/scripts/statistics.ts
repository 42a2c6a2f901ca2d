export function calculateMedian(values: number[]): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middleIndex)] ?? NaN) + (sortedValues[Math.ceil(middleIndex)] ?? NaN)) / 2;
}
