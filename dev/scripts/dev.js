// `npm run dev`: the servers, their stand-ins and Expo. With --device, Expo serves a development build.
const path = require('node:path');
const { parseArgs } = require('node:util');

const { ROOT_DIRECTORY, runBackendCommand } = require('./backendProcess');
const {
  checkPortsAvailable,
  defineStack,
  getPreviewUrl,
  getServerCommands,
  getServerUrl,
  runProcesses,
  startStorage,
  waitForUrl,
} = require('./localStack');

const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_PORTS = { API_PORT: 8000, GATEWAY_PORT: 8010, STORAGE_PORT: 8020, APP_PORT: 8081 };
const FIREBASE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'firebase');

function readStackFromEnvironment() {
  const ports = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, Number(process.env[name] || port)]);
  return defineStack({
    host: process.env.DEV_HOST || LOOPBACK_HOST,
    ports: Object.fromEntries(ports),
    stateDirectory: path.resolve(ROOT_DIRECTORY, process.env.DEV_STATE_DIRECTORY || '.local/dev'),
  });
}

function getExpoCommand(stack, isDeviceMode) {
  const hostOption = stack.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return {
    command: `npx expo start ${isDeviceMode ? '--dev-client' : '--go'} ${hostOption} --port ${stack.ports.APP_PORT}`,
    cwd: path.join(ROOT_DIRECTORY, isDeviceMode ? 'frontend' : 'dev/app'),
    env: {
      APP_VARIANT: 'development',
      EXPO_PUBLIC_SERVER_URL: getServerUrl(stack),
      REACT_NATIVE_PACKAGER_HOSTNAME: stack.host,
      GOOGLE_SERVICES_JSON: process.env.GOOGLE_SERVICES_JSON ?? path.join(FIREBASE_DIRECTORY, 'google-services.json'),
      GOOGLE_SERVICE_INFO_PLIST:
        process.env.GOOGLE_SERVICE_INFO_PLIST ?? path.join(FIREBASE_DIRECTORY, 'GoogleService-Info.plist'),
    },
    // Expo needs the terminal itself for its QR code and its keyboard commands.
    raw: true,
  };
}

function printAddresses(stack, isDeviceMode) {
  const phoneHint =
    stack.host === LOOPBACK_HOST
      ? "restart with DEV_HOST set to this computer's LAN address"
      : `scan Expo's QR code with ${isDeviceMode ? 'the development build' : 'Expo Go'}`;
  const lines = [
    'Tsela is running. Ctrl-C stops it.',
    ...(isDeviceMode ? [] : [`  Browser preview  ${getPreviewUrl(stack)}`]),
    `  On a phone       ${phoneHint}`,
    `  API              ${getServerUrl(stack)}/api`,
    `  Admin            ${getServerUrl(stack)}/admin/`,
    '  Test logins      dev/testAccounts.json',
    '  Email            printed here by the worker',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function main() {
  const { values: options } = parseArgs({ options: { device: { type: 'boolean' } } });
  const stack = readStackFromEnvironment();

  await checkPortsAvailable(stack);
  await runBackendCommand(['python', 'manage.py', 'prepare_database'], stack.environment);
  await startStorage(stack);
  await runBackendCommand(['python', 'manage.py', 'seed_database'], stack.environment);

  runProcesses({
    ...getServerCommands(stack, { uvicornOptions: '--reload --log-level warning' }),
    expo: getExpoCommand(stack, options.device),
  });
  const expoStatusUrl = `http://${stack.host}:${stack.ports.APP_PORT}/status`;
  if ((await waitForUrl(`${getServerUrl(stack)}/api/health`)) && (await waitForUrl(expoStatusUrl))) {
    printAddresses(stack, options.device);
  }
}

main();
