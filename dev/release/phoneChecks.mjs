import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../stack/settings.mjs';
import { assertNoDevelopmentData } from './assertNoDevelopmentData.mjs';
import { OUTPUT_DIRECTORY, runCommand } from './runCommand.mjs';

const MAX_BYTECODE_MEGABYTES = 7;
const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMES_COMPILER_PATH = path.join(
  MODULE_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|src\/testing)\/|node_modules\/(react-native-web|@sqlite\.org|node-sqlite3-wasm)\//;

function runReactNative(commandArguments) {
  return runCommand(path.join(MODULE_DIRECTORY, '.bin/react-native'), commandArguments);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Builds the release bundle, checks what it contains, and compiles it to Hermes bytecode. */
export function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const developmentModules = readJson(sourceMapPath)
    .sections.flatMap((section) => section.map.sources)
    .map((sourcePath) => path.relative(ROOT_DIRECTORY, sourcePath))
    .filter((sourcePath) => DEVELOPMENT_MODULE_PATTERN.test(sourcePath));
  assert.deepEqual(developmentModules, [], `The ${platform} bundle contains development modules`);

  // The source map option moves the debug information out of the bytecode, as the native builds do.
  const compilerOptions = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(HERMES_COMPILER_PATH, [...compilerOptions, '-out', bytecodePath, bundlePath]);
  assertNoDevelopmentData(bytecodePath);

  const megabytes = statSync(bytecodePath).size / 1_000_000;
  const summary = `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`;
  console.log(`${summary} (target: at most ${MAX_BYTECODE_MEGABYTES} MB)`);
  assert.ok(megabytes <= MAX_BYTECODE_MEGABYTES, `${summary} exceeds the target`);
}

function hasNativeCode(packageName) {
  const packageDirectory = path.join(MODULE_DIRECTORY, packageName);
  return (
    existsSync(path.join(packageDirectory, 'android')) &&
    readdirSync(packageDirectory).some((fileName) => fileName.endsWith('.podspec'))
  );
}

export function checkAutolinking() {
  const linkedPackages = JSON.parse(runReactNative(['config'])).dependencies;
  const { dependencies } = readJson(path.join(ROOT_DIRECTORY, 'package.json'));
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter((packageName) => {
    const platforms = linkedPackages[packageName]?.platforms;
    return !platforms?.android || !platforms?.ios;
  });
  assert.deepEqual(unlinkedPackages, [], 'Native packages are not linked on both platforms');
  console.log(`autolinking: ${nativePackages.length} native packages on both platforms`);
}

export function checkCodegen() {
  runReactNative(['codegen', `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`]);
  console.log('codegen: generated the native interfaces');
}
