import type { RequestInterceptor } from './FakeApiServer';

/** Values for `FakeApiServer.interceptor`. */
export const NETWORK_FAULTS = {
  unreachable: () => Promise.reject(new Error('Network Error')),
  timeout: () => new Promise<never>(() => {}),
  /** The server commits the request, and the phone times out. */
  lostResponse: (_route, handleRequest) => {
    handleRequest();
    return new Promise<never>(() => {});
  },
  serverError: () => ({
    status: 503,
    data: { code: 'overloaded', message: 'Try again later' },
  }),
  captivePortal: () => ({ status: 200, data: '<html>Wi-Fi login</html>' }),
} satisfies Record<string, RequestInterceptor>;
