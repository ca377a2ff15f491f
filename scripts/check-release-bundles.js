// Compiles the iOS and Android release bundles to Hermes bytecode, and checks their size and content.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 4_500_000;
const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/bundles');
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|__tests__|e2e|server)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.join(OUTPUT_DIRECTORY, platform),
  };
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
  execFileSync(process.execPath, [cliPath, 'bundle', ...Object.entries(options).flat()], {
    cwd: PROJECT_DIRECTORY,
    // Metro caches under TMPDIR. A separate cache keeps this address out of real release builds.
    env: { ...process.env, API_BASE_URL: 'https://api.spotlot.example', TMPDIR: OUTPUT_DIRECTORY },
  });
  return bundlePath;
}

function compileBytecode(bundlePath) {
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

function checkBundle(platform) {
  const bundlePath = buildBundle(platform);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const byteCount = statSync(compileBytecode(bundlePath)).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode from ${sources.length} modules`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('ios');
checkBundle('android');
