import { useMemo, useState } from 'react';
import type { EdgePadding, Region } from 'react-native-maps';
import { clampNumber } from '../../src/services/geometry/clampNumber';
import {
  createMapProjection,
  type MapProjection,
} from '../../src/services/geometry/createMapProjection';
import { RADIANS_PER_DEGREE } from '../../src/services/geometry/greatCircle';
import type { Coordinates, Size } from '../../src/types/geometry';

const MIN_DP_PER_DEGREE = 1.2;
const MAX_DP_PER_DEGREE = 6000;
const MAX_CENTER_LATITUDE = 65;

interface Camera extends Coordinates {
  dpPerDegree: number;
}

interface MapCamera {
  projection: MapProjection;
  visibleRegion: Region;
  showRegion(region: Region): void;
  /** Translates the map by a distance in dp, and scales it about its center. */
  moveCamera(deltaX: number, deltaY: number, zoomFactor: number): void;
}

function fitCamera(region: Region, size: Size, top: number, bottom: number): Camera {
  const widthDegrees = region.longitudeDelta * Math.cos(region.latitude * RADIANS_PER_DEGREE);
  const dpPerDegree = Math.min(
    size.width / widthDegrees,
    Math.max(size.height / 3, size.height - top - bottom) / region.latitudeDelta,
  );
  const lat = region.latitude + (top - bottom) / 2 / dpPerDegree;
  return { lat, lon: region.longitude, dpPerDegree };
}

export function useMapCamera(initialRegion: Region, size: Size, padding?: EdgePadding): MapCamera {
  // A region is fitted on every render, so it follows changes of size and padding.
  const [target, setTarget] = useState<Region | Camera>(initialRegion);
  const resolveCamera = (value: Region | Camera): Camera =>
    'dpPerDegree' in value
      ? value
      : fitCamera(value, size, padding?.top ?? 0, padding?.bottom ?? 0);
  const { lat, lon, dpPerDegree } = resolveCamera(target);
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);

  const view = useMemo(() => {
    const latitudeDelta = size.height / dpPerDegree;
    const longitudeDelta = size.width / dpPerDegree / lonScale;
    const bbox = {
      minLat: lat - latitudeDelta / 2,
      maxLat: lat + latitudeDelta / 2,
      minLon: lon - longitudeDelta / 2,
      maxLon: lon + longitudeDelta / 2,
    };
    return {
      projection: createMapProjection(bbox, size),
      visibleRegion: { latitude: lat, longitude: lon, latitudeDelta, longitudeDelta },
    };
  }, [lat, lon, lonScale, dpPerDegree, size]);

  function moveCamera(deltaX: number, deltaY: number, zoomFactor: number): void {
    setTarget((previousTarget) => {
      const camera = resolveCamera(previousTarget);
      return {
        lat: clampNumber(
          camera.lat + deltaY / dpPerDegree,
          -MAX_CENTER_LATITUDE,
          MAX_CENTER_LATITUDE,
        ),
        lon: camera.lon - deltaX / dpPerDegree / lonScale,
        dpPerDegree: clampNumber(
          camera.dpPerDegree * zoomFactor,
          MIN_DP_PER_DEGREE,
          MAX_DP_PER_DEGREE,
        ),
      };
    });
  }

  return { ...view, showRegion: setTarget, moveCamera };
}
