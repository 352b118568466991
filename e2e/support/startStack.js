// Starts the whole product on an empty database. The preview's port opens last, so it signals readiness.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const express = require('express');

const { ROOT_DIRECTORY, runBackendCommand, runCommand } = require('../../dev/scripts/backendProcess');
const {
  checkPortsAvailable,
  getServerCommands,
  runProcesses,
  startStorage,
  waitForUrl,
} = require('../../dev/scripts/localStack');
const { BUILD_DIRECTORY, MAIL_DIRECTORY, SERVER_URL, STACK } = require('./stack');

async function exportWebBuild() {
  // Metro caches the inlined SERVER_URL under TMPDIR, so each address gets a cache of its own.
  const cacheDirectory = path.join(os.tmpdir(), `tsela-e2e-${os.userInfo().uid}-${STACK.ports.API_PORT}`);
  fs.mkdirSync(cacheDirectory, { recursive: true });
  await runCommand(['npx', 'expo', 'export', '--platform', 'web', '--output-dir', BUILD_DIRECTORY], {
    cwd: path.join(ROOT_DIRECTORY, 'dev', 'app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_SERVER_URL: SERVER_URL, TMPDIR: cacheDirectory },
  });
}

function serveWebBuild() {
  express()
    // A page of the app's origin that runs no app, where a test can prepare localStorage.
    .get('/blank', (request, response) => response.send('<!doctype html><title>Blank</title>'))
    .use(express.static(BUILD_DIRECTORY, { dotfiles: 'allow' }))
    .use((request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }))
    .listen(STACK.ports.APP_PORT, STACK.host);
}

async function main() {
  await checkPortsAvailable(STACK);
  fs.rmSync(STACK.stateDirectory, { recursive: true, force: true });
  fs.mkdirSync(MAIL_DIRECTORY, { recursive: true });

  await runBackendCommand(['python', 'manage.py', 'prepare_database', '--recreate'], STACK.environment);
  if (!process.env.E2E_SKIP_EXPORT) {
    await exportWebBuild();
  }
  await startStorage(STACK);

  // Beat is left out: a test runs a scheduled job itself, so none changes its records unasked.
  const { api, worker, gateway } = getServerCommands(STACK);
  runProcesses({ api, worker, gateway });
  if (await waitForUrl(`${SERVER_URL}/api/health`)) {
    serveWebBuild();
  }
}

main();
