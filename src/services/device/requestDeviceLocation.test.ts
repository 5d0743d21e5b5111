import * as Location from 'expo-location';
import { requestDeviceLocation } from './requestDeviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));

it('returns the coordinates of the position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 19.7, longitude: -155.1 },
  });

  expect(await requestDeviceLocation()).toEqual({
    status: 'granted',
    coordinates: { lat: 19.7, lon: -155.1 },
  });
});

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestDeviceLocation()).toEqual({ status: 'denied' });
});

it('reports the location as unavailable after the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = requestDeviceLocation();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
