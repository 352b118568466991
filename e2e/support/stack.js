/**
 * Where the end-to-end stack runs. It shares no database, Redis number, port or file with `npm run dev`.
 *
 * E2E_PORT          The first of four consecutive ports (8100). It also names the database and the state directory.
 * E2E_REDIS_NUMBER  The Redis database number (1).
 * E2E_SKIP_EXPORT   When set, serves the previous web build instead of exporting a new one.
 * E2E_REUSE_STACK   When set, uses the stack that `node e2e/support/startStack.js` already runs.
 * E2E_SERVER_LOG    When set, prints the servers' output.
 *
 * DATABASE_URL and REDIS_URL name the servers, as in development; their database name and number are replaced.
 */
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../dev/scripts/backendProcess');
const { defineStack, getPreviewUrl, getServerUrl } = require('../../dev/scripts/localStack');

const firstPort = Number(process.env.E2E_PORT || 8100);
const redisNumber = process.env.E2E_REDIS_NUMBER || 1;
const runDirectory = path.join(ROOT_DIRECTORY, '.local', 'e2e', String(firstPort));
const stateDirectory = path.join(runDirectory, 'state');

function replaceUrlPath(url, pathname) {
  return Object.assign(new URL(url), { pathname }).href;
}

const MAIL_DIRECTORY = path.join(stateDirectory, 'mail');
const STACK = defineStack({
  host: '127.0.0.1',
  ports: { API_PORT: firstPort, GATEWAY_PORT: firstPort + 1, STORAGE_PORT: firstPort + 2, APP_PORT: firstPort + 3 },
  stateDirectory,
  environment: {
    DATABASE_URL: replaceUrlPath(
      process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432',
      `/tsela_e2e_${firstPort}`,
    ),
    REDIS_URL: replaceUrlPath(process.env.REDIS_URL || 'redis://127.0.0.1:6379', `/${redisNumber}`),
    DEV_MAIL_DIRECTORY: MAIL_DIRECTORY,
  },
});

module.exports = {
  BUILD_DIRECTORY: path.join(runDirectory, 'web'),
  MAIL_DIRECTORY,
  PREVIEW_URL: getPreviewUrl(STACK),
  SERVER_URL: getServerUrl(STACK),
  STACK,
};
