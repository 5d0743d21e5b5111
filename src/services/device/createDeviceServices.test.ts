import { Appearance, Share } from 'react-native';
import { createDeviceServices } from './createDeviceServices';

jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { serverUrl: 'https://server.test' } },
}));
jest.mock('./createDevicePushGateway', () => ({ createDevicePushGateway: jest.fn() }));

it('reads USGS directly and the server of the build settings', () => {
  expect(createDeviceServices().config).toEqual({
    usgsUrl: 'https://earthquake.usgs.gov',
    serverUrl: 'https://server.test',
    appVersion: '1.2.3',
  });
});

it('passes text to the share sheet', async () => {
  const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createDeviceServices().shareText('Magnitude 3.4');

  expect(shareContent).toHaveBeenCalledWith({ message: 'Magnitude 3.4' });
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s theme as the color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createDeviceServices().applyNativeTheme(preference, '#0B0F14');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
