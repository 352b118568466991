// The servers that `npm run dev` and the end-to-end tests run, each on its own ports and state directory.
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const concurrently = require('concurrently');
const S3rver = require('s3rver');

const { ROOT_DIRECTORY, exitWithError, getBackendSpawnOptions } = require('./backendProcess');

const BUCKET_NAME = 'tsela-documents';
const KILL_TIMEOUT_MS = 5000;
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/**
 * @typedef {object} Stack
 * @property {string} host
 * @property {{API_PORT: number, GATEWAY_PORT: number, STORAGE_PORT: number, APP_PORT: number}} ports
 * @property {string} stateDirectory Stored documents, the gateway's payments and Beat's schedule.
 * @property {Record<string, string>} environment What dev/backend/tsela_dev/settings.py reads.
 */

/** @returns {Stack} */
function defineStack({ host, ports, stateDirectory, environment }) {
  return { host, ports, stateDirectory, environment: { DEV_HOST: host, ...ports, ...environment } };
}

function getServerUrl({ host, ports }) {
  return `http://${host}:${ports.API_PORT}`;
}

function getPreviewUrl({ host, ports }) {
  return `http://${host === '127.0.0.1' ? 'localhost' : host}:${ports.APP_PORT}`;
}

async function checkPortsAvailable({ host, ports }) {
  for (const [variableName, port] of Object.entries(ports)) {
    try {
      const server = net.createServer().listen(port, host);
      await once(server, 'listening');
      await once(server.close(), 'close');
    } catch (error) {
      const remedy =
        error.code === 'EADDRINUSE'
          ? 'Stop the program that uses it, or choose another port.'
          : 'DEV_HOST must be an address of this machine, and the port a number from 1024 to 65535.';
      exitWithError(`Cannot listen on ${host}:${port} (${variableName}, ${error.code}). ${remedy}`);
    }
  }
}

/** Runs the S3 stand-in inside this process. */
async function startStorage({ host, ports, stateDirectory }) {
  const directory = path.join(stateDirectory, 'storage');
  fs.mkdirSync(directory, { recursive: true });
  const corsConfig = fs.readFileSync(require.resolve('./storageCors.xml'));
  await new S3rver({
    address: host,
    port: ports.STORAGE_PORT,
    directory,
    silent: true,
    vhostBuckets: false,
    configureBuckets: [{ name: BUCKET_NAME, configs: [corsConfig] }],
  }).run();
}

/** Commands for `runProcesses`. Paths go through the environment, so the shell never parses them. */
function getServerCommands({ host, ports, stateDirectory, environment }, { uvicornOptions = '' } = {}) {
  const backendOptions = getBackendSpawnOptions({
    ...environment,
    STATE_DIRECTORY: stateDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
  });
  const apiAddress = `--host ${host} --port ${ports.API_PORT}`;
  const gatewayAddress = `--host ${host} --port ${ports.GATEWAY_PORT}`;
  return {
    api: { ...backendOptions, command: `uvicorn config.asgi:application ${apiAddress} ${uvicornOptions}` },
    worker: { ...backendOptions, command: 'celery --quiet --app config worker --pool threads --concurrency 4' },
    beat: { ...backendOptions, command: 'celery --quiet --app config beat --schedule "$STATE_DIRECTORY/schedule"' },
    gateway: {
      cwd: ROOT_DIRECTORY,
      env: { STATE_DIRECTORY: stateDirectory },
      command: `node dev/gateway ${gatewayAddress} --data-file "$STATE_DIRECTORY/payments.jsonl"`,
    },
  };
}

/** Runs commands, keyed by name, until one exits or a signal arrives; then stops all of them and this process. */
function runProcesses(commandsByName) {
  const commands = Object.entries(commandsByName).map(([name, command]) => ({
    ...command,
    name,
    // Without `exec`, the shell would report an exit while its child is still shutting down.
    command: `exec ${command.command}`,
  }));
  concurrently(commands, {
    prefix: 'name',
    prefixColors: 'auto',
    padPrefix: true,
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    successCondition: 'first',
  }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

/** Resolves to false if `url` has not answered within STARTUP_TIMEOUT_MS. */
async function waitForUrl(url) {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

module.exports = {
  checkPortsAvailable,
  defineStack,
  getPreviewUrl,
  getServerCommands,
  getServerUrl,
  runProcesses,
  startStorage,
  waitForUrl,
};
