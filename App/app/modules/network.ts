import NetInfo from '@react-native-community/netinfo';

import axios from 'axios';

import type { Network } from '@app/services/types';
import { wrapWebSocket } from '@app/services/wrapWebSocket';

export function createNetwork(): Network {
  // The reachability probe polls a Google address by default.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: (url, handlers) => wrapWebSocket(new WebSocket(url), handlers),
    // `isConnected` is null while unknown, which must not show as offline.
    onConnectionChange: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected ?? true),
      ),
  };
}
