import * as Location from 'expo-location';
import type { LocationResult } from '../../types/services';

const POSITION_TIMEOUT_MS = 20_000;

/** `getCurrentPositionAsync` has no timeout option, and can stay pending indoors. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function requestDeviceLocation(): Promise<LocationResult> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const { coords } = await getPositionWithTimeout();
    return { status: 'granted', coordinates: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}
