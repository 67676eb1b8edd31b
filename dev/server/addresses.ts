export const LOOPBACK_HOST = '127.0.0.1';

/** The API sends no CORS headers, so the preview's own origin proxies it. */
export const API_PROXY_PATH = '/api';

/** Where the preview's origin proxies the inbox and the fake tags. */
export const CONTROL_PROXY_PATH = '/control';
