import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// React Native libraries keep their browser implementations in `.web.*` files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Does what babel-preset-expo does on the phone: records the variables that a worklet captures. */
function createWorkletsPlugin(filter: { id: RegExp; code: RegExp }): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter,
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

const libraryWorkletsPlugin = createWorkletsPlugin({
  id: /react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/,
  code: /worklet|useAnimated|useDerivedValue/,
});

// A server that bundles dependencies replaces its whole cache, which would break another server.
const cachePerPortPlugin: Plugin = {
  name: 'cache-per-port',
  config: ({ server }) => ({ cacheDir: `../node_modules/.vite/${server?.port ?? 'default'}` }),
};

export default defineConfig({
  root: import.meta.dirname,
  publicDir: path.resolve(import.meta.dirname, '../assets'),
  server: { host: '127.0.0.1' },
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  plugins: [
    cachePerPortPlugin,
    react(),
    createWorkletsPlugin({
      id: /\.tsx?$/,
      code: /worklet|react-native-(gesture-handler|reanimated)/,
    }),
  ],
  build: { rolldownOptions: { moduleTypes: { '.js': 'jsx' }, plugins: [libraryWorkletsPlugin] } },
  optimizeDeps: {
    // sqlite-wasm locates its binary relative to its own module URL.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      plugins: [libraryWorkletsPlugin],
    },
  },
});
