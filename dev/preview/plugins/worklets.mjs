import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

const LIBRARY_FILE_PATTERN =
  /node_modules\/(react-native-(reanimated|gesture-handler|keyboard-controller|toast-message)|@gorhom\/bottom-sheet)\/.*\.js$/;
const PROJECT_FILE_PATTERN = /^(?!.*\/(node_modules|\.cache)\/).*\.jsx?$/;
const WORKLET_SOURCE_PATTERN =
  /'worklet'|react-native-(reanimated|gesture-handler|keyboard-controller|worklets)/;

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  // Vite reports errors against the output, so keep its line numbers equal to the source's.
  retainLines: true,
  presets: [['@babel/preset-react', { runtime: 'automatic' }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

function requiresBabel(code, filePath) {
  return (
    LIBRARY_FILE_PATTERN.test(filePath) ||
    (PROJECT_FILE_PATTERN.test(filePath) && WORKLET_SOURCE_PATTERN.test(code))
  );
}

/** Compiles worklets with Babel, as Metro does. Results are cached by content in cacheDirectory. */
export function createWorkletsPlugin(cacheDirectory) {
  const { version } = require('react-native-worklets/package.json');
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    name: 'worklets',
    enforce: 'pre',
    transform(code, id) {
      const [filePath] = id.split('?');
      if (!requiresBabel(code, filePath)) {
        return null;
      }
      const cacheKey = createHash('sha256')
        .update(JSON.stringify([version, BABEL_OPTIONS, filePath, code]))
        .digest('hex');
      const cachePath = path.join(cacheDirectory, cacheKey);
      if (!existsSync(cachePath)) {
        const { transformSync } = require('@babel/core');
        const result = transformSync(code, { ...BABEL_OPTIONS, filename: filePath });
        // The rename keeps a concurrent build from reading a partial file.
        const temporaryPath = `${cachePath}.${process.pid}`;
        writeFileSync(temporaryPath, result.code);
        renameSync(temporaryPath, cachePath);
      }
      return { code: readFileSync(cachePath, 'utf8'), map: null };
    },
  };
}
