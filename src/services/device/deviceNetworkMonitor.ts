import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../types/services';

export const deviceNetworkMonitor: NetworkMonitor = {
  // `isConnected` is null while unknown; a request is the better test in that state.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
