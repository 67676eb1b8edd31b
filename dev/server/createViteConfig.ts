import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { createLogger, type InlineConfig, type Logger } from 'vite';

const APP_DIRECTORY = fileURLToPath(new URL('../../App/app/', import.meta.url));
const PREVIEW_DIRECTORY = fileURLToPath(new URL('../preview', import.meta.url));

// The .web extensions are for libraries' own files; the app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    appType: 'mpa',
    customLogger: createViteLogger(),
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: true },
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@app\//, replacement: APP_DIRECTORY },
      ],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  };
}

/** Omits the ECONNRESET that the proxy reports when a browser tab closes. */
function createViteLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ECONNRESET')) logger.error(message, options);
    },
  };
}
