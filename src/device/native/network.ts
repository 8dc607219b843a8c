import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../system';

export function createNetwork(apiUrl: string): Network {
  // Android reports reachability itself. On iOS NetInfo polls this URL, which defaults to Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/reachability`,
    reachabilityMethod: 'HEAD',
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Either value is null until it has been checked, which counts as online.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
