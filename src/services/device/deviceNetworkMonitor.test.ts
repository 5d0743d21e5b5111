import NetInfo from '@react-native-community/netinfo';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as online %p', (isConnected, isExpectedOnline) => {
  const listener = jest.fn();
  deviceNetworkMonitor.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(isExpectedOnline);
});
