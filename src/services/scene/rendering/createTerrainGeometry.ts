import { BufferAttribute, BufferGeometry } from 'three';
import type { ElevationGrid } from '../../geometry/elevationGrid';
import { getIslandPosition } from '../scenePositions';

/**
 * One vertex per grid node, with the true elevation in km as y. The `slope` attribute is the
 * elevation gradient along x and z. Cells farther than `radiusKm` from the origin are omitted.
 */
export function createTerrainGeometry(grid: ElevationGrid, radiusKm: number): BufferGeometry {
  const { bbox, columnCount, rowCount, elevationsM } = grid;
  const [minX, , minZ] = getIslandPosition({ lat: bbox.maxLat, lon: bbox.minLon, depthKm: 0 });
  const [maxX, , maxZ] = getIslandPosition({ lat: bbox.minLat, lon: bbox.maxLon, depthKm: 0 });
  const cellWidthKm = (maxX - minX) / (columnCount - 1);
  const cellHeightKm = (maxZ - minZ) / (rowCount - 1);
  const positions = new Float32Array(elevationsM.length * 3);
  const slopes = new Float32Array(elevationsM.length * 2);
  const indexes: number[] = [];

  // The outermost nodes serve only as neighbors for the central differences.
  for (let rowIndex = 1; rowIndex < rowCount - 1; rowIndex++) {
    for (let columnIndex = 1; columnIndex < columnCount - 1; columnIndex++) {
      const index = rowIndex * columnCount + columnIndex;
      const northIndex = index - columnCount;
      const x = minX + columnIndex * cellWidthKm;
      const z = minZ + rowIndex * cellHeightKm;
      const eastRiseM = (elevationsM[index + 1] - elevationsM[index - 1]) / 2;
      const southRiseM = (elevationsM[index + columnCount] - elevationsM[northIndex]) / 2;
      positions[index * 3] = x;
      positions[index * 3 + 1] = elevationsM[index] / 1000;
      positions[index * 3 + 2] = z;
      slopes[index * 2] = eastRiseM / 1000 / cellWidthKm;
      slopes[index * 2 + 1] = southRiseM / 1000 / cellHeightKm;
      if (rowIndex > 1 && columnIndex > 1 && x * x + z * z < radiusKm * radiusKm) {
        indexes.push(northIndex - 1, index - 1, index, northIndex - 1, index, northIndex);
      }
    }
  }

  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('slope', new BufferAttribute(slopes, 2))
    .setIndex(new BufferAttribute(new Uint32Array(indexes), 1));
}
