import axios from 'axios';
import { WebSocket } from 'ws';

import type { Transports } from './FakeNetwork';

export const nodeTransports: Transports = {
  // Jest's React Native environment resolves axios's browser build, which has
  // no `http` adapter. The `fetch` adapter is in every build.
  httpAdapter: axios.getAdapter('fetch'),
  createWebSocket: url => new WebSocket(url),
};
