/** `values` must not be empty. */
export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Of two middle values, returns the smaller. Returns NaN when `values` is empty. */
export function getLowerMedian(values: number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? NaN;
}

/** Returns 0 for fewer than two values. */
export function getSampleStandardDeviation(values: number[]): number {
  if (values.length < 2) return 0;
  const mean = getMean(values);
  const sumOfSquares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return Math.sqrt(sumOfSquares / (values.length - 1));
}
