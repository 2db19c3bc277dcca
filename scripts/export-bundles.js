/** Exports the iOS and Android bundles to dist/, and checks their size and their modules. */

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTE_COUNT = 8_000_000;
// A source map names each module by its path from the project root.
const APP_MODULE_PATH = '/src/App.js';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|src\/testing)\//;
// The Hermes compiler ships no binary for Linux on Arm, where the JavaScript is measured instead.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles() {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  execFileSync('npx', ['expo', 'export', ...options], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkByteCount(bundlePath) {
  const byteCount = fs.statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  console.log(`${bundlePath}: ${byteCount} bytes`);
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(
      `byteCount=${byteCount} exceeds MAX_BUNDLE_BYTE_COUNT=${MAX_BUNDLE_BYTE_COUNT}`,
    );
  }
}

function checkModules(bundlePath) {
  const { sources } = readOutputJson(`${bundlePath}.map`);
  if (!sources.includes(APP_MODULE_PATH)) {
    throw new Error(`The source map of ${bundlePath} lacks APP_MODULE_PATH=${APP_MODULE_PATH}`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentModules.join(', ')}`);
  }
}

exportBundles();
const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of PLATFORMS) {
  checkByteCount(fileMetadata[platform].bundle);
  checkModules(fileMetadata[platform].bundle);
}
