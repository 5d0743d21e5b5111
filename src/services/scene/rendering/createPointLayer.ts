import { BufferAttribute, BufferGeometry, Points, type ShaderMaterial } from 'three';
import type {
  ColorStop,
  PointCloud,
  SceneFrame,
  ScenePalette,
  SceneSpaceId,
} from '../../../types/scene';
import type { ViewUniforms } from './createLines';
import { COLOR_MODE_CODES, POINT_FRAGMENT_SHADER, POINT_VERTEX_SHADER } from './pointShaders';
import { createLayerMaterial, parseColor } from './sceneLayers';

/** Points have their nominal size at this width of the scene's frame and this quake count. */
const REFERENCE_WIDTH_DP = 390;
const REFERENCE_QUAKE_COUNT = 750;
const MAX_DENSITY_SCALE = 1.8;

interface PointLayer {
  points: Points<BufferGeometry, ShaderMaterial>;
  applyFrame(frame: SceneFrame): void;
}

function encodeStops(stops: ColorStop[]): number[] {
  return stops.flatMap(({ color, offset }) => [...parseColor(color).toArray(), offset]);
}

function createPointGeometry(pointCloud: PointCloud): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(pointCloud.hypocenters, 3))
    .setAttribute('magnitude', new BufferAttribute(pointCloud.magnitudes, 1))
    .setAttribute('quakeCount', new BufferAttribute(pointCloud.quakeCounts, 1))
    .setAttribute('startStep', new BufferAttribute(pointCloud.startSteps, 1))
    .setAttribute('endStep', new BufferAttribute(pointCloud.endSteps, 1))
    .setIndex(new BufferAttribute(pointCloud.drawOrder, 1));
}

/** Points shrink as they become more numerous, which also limits overdraw. */
function getDensityScale({ drawnCount, isGrouped }: PointCloud, spaceId: SceneSpaceId): number {
  // Beneath the island, more quakes add few voxels.
  const exponent = isGrouped && spaceId === 'island' ? 0.12 : 0.2;
  return Math.min(MAX_DENSITY_SCALE, (REFERENCE_QUAKE_COUNT / drawnCount) ** exponent);
}

/** All quakes in one draw call. Only a new point cloud uploads data; the rest is uniforms. */
export function createPointLayer(palette: ScenePalette, { pixelRatio }: ViewUniforms): PointLayer {
  const uniforms = {
    pixelRatio,
    isGlobe: { value: false },
    isGrouped: { value: false },
    isPlaying: { value: false },
    colorMode: { value: 0 },
    timeStep: { value: 0 },
    depthExaggeration: { value: 1 },
    densityScale: { value: 1 },
    referenceDepth: { value: 1 },
    maxDepthKm: { value: palette.maxDepthKm },
    depthStops: { value: encodeStops(palette.depthStops) },
    ageStops: { value: encodeStops(palette.ageStops) },
    magnitudeColors: { value: palette.magnitudeColors.map(parseColor) },
  };
  const material = createLayerMaterial({
    vertexShader: POINT_VERTEX_SHADER,
    fragmentShader: POINT_FRAGMENT_SHADER,
    uniforms,
    defines: {
      DEPTH_STOP_COUNT: palette.depthStops.length,
      AGE_STOP_COUNT: palette.ageStops.length,
      MAGNITUDE_CLASS_COUNT: palette.magnitudeColors.length,
    },
  });
  const points = new Points(new BufferGeometry(), material);
  // Culling would compute a bounding sphere from every point, in the wrong coordinates.
  points.frustumCulled = false;
  let uploadedCloud: PointCloud | null = null;

  function applyFrame({ space, viewport, pointCloud, appearance }: SceneFrame): void {
    points.visible = pointCloud !== null && pointCloud.drawnCount > 0;
    if (pointCloud === null) return;
    if (pointCloud !== uploadedCloud) {
      points.geometry.dispose();
      points.geometry = createPointGeometry(pointCloud);
      uploadedCloud = pointCloud;
    }
    uniforms.isGlobe.value = space.id === 'globe';
    uniforms.isGrouped.value = pointCloud.isGrouped;
    uniforms.isPlaying.value = appearance.isPlaying;
    uniforms.colorMode.value = COLOR_MODE_CODES[appearance.colorMode];
    uniforms.timeStep.value = appearance.timeStep;
    uniforms.depthExaggeration.value = appearance.depthExaggeration;
    uniforms.densityScale.value = getDensityScale(pointCloud, space.id);
    uniforms.referenceDepth.value =
      (viewport.focalLength * space.frameSize.width) / REFERENCE_WIDTH_DP;
  }

  return { points, applyFrame };
}
