import type { QuakeCatalog } from './catalog';
import type { TimeWindow } from './filter';
import type { BoundingBox, Coordinates, Point, Size } from './geometry';
import type { Units } from './settings';

/** Scene coordinates: right-handed, y up. The unit is 1 km (island) or the Earth's radius (globe). */
export type Vector = [x: number, y: number, z: number];

export interface Hypocenter extends Coordinates {
  depthKm: number;
}

/** A camera that looks at a target with y up, so it has no roll. */
export interface OrbitCamera {
  /** 0 places the camera on the target's +z side, and 90 on its +x side. */
  azimuthDegrees: number;
  elevationDegrees: number;
  distance: number;
  targetX: number;
  targetY: number;
  targetZ: number;
}

export type SceneSpaceId = 'island' | 'globe';

/** The extent of a scene and the limits of its camera. Plain data, because worklets capture it. */
export interface SceneSpace {
  id: SceneSpaceId;
  /** Quakes outside this box are not drawn. */
  bbox: BoundingBox;
  /** The size in scene units that the opening view fits on screen. */
  frameSize: Size;
  openingCamera: OrbitCamera;
  minDistance: number;
  maxDistance: number;
  /** The limit on the target's distance from its opening position. */
  maxPanDistance: number;
}

/** A view's size and pinhole parameters, all in dp. */
export interface SceneViewport extends Size {
  /** Where the camera's target appears. */
  center: Point;
  focalLength: number;
}

export type QuakeColumns = Pick<
  QuakeCatalog,
  'times' | 'lats' | 'lons' | 'depthsKm' | 'magnitudes'
>;

/** A point is one quake, or the state of one voxel during the time steps [startStep, endStep). */
export interface PointStates {
  /** The catalog row of the point's strongest quake. */
  quakeIndexes: Uint32Array;
  quakeCounts: Float32Array;
  startSteps: Float32Array;
  endSteps: Float32Array;
}

export interface PointCloud extends PointStates {
  /** Longitude, latitude and depth in km of each point. */
  hypocenters: Float32Array;
  /** Integer hundredths, or `NULL_MAGNITUDE`. */
  magnitudes: Float32Array;
  /** Point indexes, from the first drawn to the last. */
  drawOrder: Uint32Array;
  isGrouped: boolean;
  timeWindow: TimeWindow;
  /** The number of drawn quakes up to and including each time step. */
  cumulativeCounts: Uint32Array;
  drawnCount: number;
  outsideCount: number;
  unknownDepthCount: number;
  maxDepthKm: number;
  strongestQuakeIndex: number | null;
}

/** A point cloud with the catalog that its `quakeIndexes` refer to. */
export interface SceneQuakes {
  catalog: QuakeCatalog;
  pointCloud: PointCloud;
}

export type ColorMode = 'depth' | 'age' | 'magnitude';

export interface SceneAppearance {
  colorMode: ColorMode;
  depthExaggeration: number;
  /** Quakes of later time steps are hidden. */
  timeStep: number;
  /** Enlarges the points of the last few time steps. */
  isPlaying: boolean;
}

export interface ColorStop {
  /** In [0, 1]. */
  offset: number;
  color: string;
}

/** Colors are `#RRGGBB`. */
export interface ScenePalette {
  background: string;
  backgroundCenter: string;
  ocean: string;
  atmosphere: string;
  lowland: string;
  highland: string;
  continent: string;
  contour: string;
  coastline: string;
  ring: string;
  /** The depth at offset 1 of `depthStops`. */
  maxDepthKm: number;
  depthStops: ColorStop[];
  /** From oldest to newest. */
  ageStops: ColorStop[];
  /** Indexed by magnitude class. */
  magnitudeColors: string[];
}

/** Everything that determines one rendered image. */
export interface SceneFrame {
  space: SceneSpace;
  units: Units;
  camera: OrbitCamera;
  viewport: SceneViewport;
  pointCloud: PointCloud | null;
  appearance: SceneAppearance;
}

export interface SceneCanvasProps {
  frame: SceneFrame;
  /** No GL call is made while this is false. */
  isActive: boolean;
}

/** Runs a `'worklet'` function on another thread. Its arguments and its result are copied. */
export type WorkletRunner = <Arguments extends unknown[], Result>(
  worklet: (...workletArguments: Arguments) => Result,
  ...workletArguments: Arguments
) => Promise<Result>;
