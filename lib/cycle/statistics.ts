/** `values` must not be empty. */
export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the two middle values, which are the same for an odd count and NaN for none. */
function getMiddleValues(values: number[]): [number, number] {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (values.length - 1) / 2;
  return [
    sortedValues[Math.floor(middleIndex)] ?? NaN,
    sortedValues[Math.ceil(middleIndex)] ?? NaN,
  ];
}

export function getMedian(values: number[]): number {
  return getMean(getMiddleValues(values));
}

export function getLowerMedian(values: number[]): number {
  return getMiddleValues(values)[0];
}

/** Returns 0 for fewer than two values. */
export function getSampleStandardDeviation(values: number[]): number {
  if (values.length < 2) return 0;
  const mean = getMean(values);
  const sumOfSquares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return Math.sqrt(sumOfSquares / (values.length - 1));
}
