const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..', '..');
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const VIRTUALENV_BIN_DIRECTORY = path.join(BACKEND_DIRECTORY, '.venv', 'bin');

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** The `cwd` and `env` of a backend process: backend/, its virtualenv first on PATH, and the dev settings. */
function getBackendSpawnOptions(environment = {}) {
  if (!fs.existsSync(path.join(VIRTUALENV_BIN_DIRECTORY, 'django-admin'))) {
    exitWithError("The server's packages are not installed. Run: poetry -C backend install");
  }
  const env = {
    ...process.env,
    PATH: [VIRTUALENV_BIN_DIRECTORY, process.env.PATH].join(path.delimiter),
    PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev', 'backend'),
    PYTHONUNBUFFERED: '1',
    DJANGO_SETTINGS_MODULE: 'tsela_dev.settings',
    ...environment,
  };
  return { cwd: BACKEND_DIRECTORY, env };
}

/** Runs a program. If it fails, this process exits with its status; the program prints its own error. */
async function runCommand([program, ...args], spawnOptions) {
  const [exitCode] = await once(spawn(program, args, { ...spawnOptions, stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) {
    process.exit(exitCode ?? 1);
  }
}

function runBackendCommand(command, environment) {
  return runCommand(command, getBackendSpawnOptions(environment));
}

module.exports = { ROOT_DIRECTORY, exitWithError, getBackendSpawnOptions, runBackendCommand, runCommand };
