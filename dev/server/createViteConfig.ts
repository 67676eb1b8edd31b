import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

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
    logLevel: 'warn',
    clearScreen: false,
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
