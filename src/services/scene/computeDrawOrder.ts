const RANK_COUNT = 11;

/**
 * Returns the point indexes by ascending whole magnitude, as displayed, so that weak quakes never
 * cover strong ones. It is a counting sort, which keeps the time order within a magnitude.
 */
export function computeDrawOrder(magnitudes: Float32Array): Uint32Array {
  'worklet';
  const pointCount = magnitudes.length;
  const ranks = new Uint8Array(pointCount);
  const nextPositions = new Uint32Array(RANK_COUNT + 1);
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    const hundredths = magnitudes[pointIndex];
    // The integer array truncates the quotient.
    if (hundredths > 0) ranks[pointIndex] = (hundredths + 5) / 100;
    nextPositions[ranks[pointIndex] + 1]++;
  }
  for (let rank = 1; rank < RANK_COUNT; rank++) nextPositions[rank] += nextPositions[rank - 1];

  const drawOrder = new Uint32Array(pointCount);
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    drawOrder[nextPositions[ranks[pointIndex]]++] = pointIndex;
  }
  return drawOrder;
}
