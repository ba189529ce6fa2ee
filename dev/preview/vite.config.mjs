import path from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './plugins/worklets.mjs';

const rootDirectory = path.resolve(import.meta.dirname, '../..');
const cacheDirectory = path.join(rootDirectory, '.cache');

// `.web.js` selects the rendering libraries' own browser builds. The app has no such files.
const extensions = ['.web.js', '.js', '.jsx', '.mjs', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => {
  const workletsPlugin = createWorkletsPlugin(path.join(cacheDirectory, 'babel'));
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };

  return {
    root: import.meta.dirname,
    cacheDir: path.join(cacheDirectory, 'vite'),
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      // A dependency that is discovered after start-up reloads the page.
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { plugins: [workletsPlugin], moduleTypes, resolve: { extensions } },
    },
    worker: { format: 'es' },
    server: { fs: { allow: [rootDirectory] } },
    build: {
      outDir: path.join(cacheDirectory, 'preview'),
      emptyOutDir: true,
      // Unminified, so that a stack trace from a failed test names the real functions.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
