import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../services/device';

export function createConnectivity(): Connectivity {
  // The reachability check polls a Google host. A site's network may have no internet access.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while the state is unknown, which must not block a connection attempt.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
