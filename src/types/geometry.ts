/** WGS 84 degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Inclusive bounds in degrees. */
export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

/** Dimensions of a view in dp. */
export interface Size {
  width: number;
  height: number;
}

/** A position in a view, in dp from its top left corner. */
export interface Point {
  x: number;
  y: number;
}
