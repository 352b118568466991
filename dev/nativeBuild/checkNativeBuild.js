// Checks what can be checked of the phone build without an SDK: the Hermes bundles and the generated native projects.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { findNativeProjectProblems } = require('./nativeProjectChecks');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/nativeBuild');
const PLATFORMS = ['android', 'ios'];
const MAX_ANDROID_BYTECODE_BYTES = 5_000_000;
const MAX_ASSET_BYTES = 2_500_000;

const RELEASE_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_GIT_STATUS: '1',
  EXPO_NO_TELEMETRY: '1',
  APP_VARIANT: 'release',
  EXPO_PUBLIC_SERVER_URL: 'https://permits.example.test',
  GOOGLE_SERVICES_JSON: path.join(ROOT_DIRECTORY, 'dev/firebase/google-services.json'),
  GOOGLE_SERVICE_INFO_PLIST: path.join(ROOT_DIRECTORY, 'dev/firebase/GoogleService-Info.plist'),
};

function runExpo(commandArguments, projectDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: RELEASE_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

function listBundledSources(bundlePath) {
  return JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

function checkBundles() {
  const exportDirectory = path.join(OUTPUT_DIRECTORY, 'export');
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // As in a release build, the source map is a separate file, which leaves the debug tables out of the bytecode.
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', exportDirectory], FRONTEND_DIRECTORY);

  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  const getFileSize = (filePath) => fs.statSync(path.join(exportDirectory, filePath)).size;

  return PLATFORMS.flatMap((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const bytecodeBytes = getFileSize(bundle);
    const assetBytes = [...new Set(assets.map((asset) => asset.path))].reduce(
      (sum, file) => sum + getFileSize(file),
      0,
    );
    console.log(`${platform}: bytecode ${formatMegabytes(bytecodeBytes)}, assets ${formatMegabytes(assetBytes)}`);

    const devSources = listBundledSources(path.join(exportDirectory, bundle)).filter((source) =>
      /^\/?(dev|frontend\/tests)\//.test(source),
    );
    return [
      platform === 'android' &&
        bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES &&
        `android: bytecode exceeds ${formatMegabytes(MAX_ANDROID_BYTECODE_BYTES)}`,
      assetBytes > MAX_ASSET_BYTES && `${platform}: assets exceed ${formatMegabytes(MAX_ASSET_BYTES)}`,
      ...devSources.map((source) => `${platform}: the bundle contains ${source}`),
    ].filter(Boolean);
  });
}

/** Prebuild edits package.json and replaces android/ and ios/, so it runs on a copy. */
function checkNativeProjects() {
  const projectDirectory = path.join(OUTPUT_DIRECTORY, 'project');
  for (const name of ['package.json', 'app.config.js', 'index.js', 'assets', 'plugins']) {
    fs.cpSync(path.join(FRONTEND_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  runExpo(['prebuild', '--no-install'], projectDirectory);
  return findNativeProjectProblems(projectDirectory);
}

async function main() {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const problems = [...(await checkNativeProjects()), ...checkBundles()];
  problems.forEach((problem) => console.error(problem));
  console.log(problems.length === 0 ? 'The native build checks passed.' : `${problems.length} checks failed.`);
  process.exitCode = problems.length === 0 ? 0 : 1;
}

main();
