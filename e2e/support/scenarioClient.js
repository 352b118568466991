const { spawn } = require('node:child_process');
const { once } = require('node:events');
const readline = require('node:readline');

const { getBackendSpawnOptions } = require('../../dev/scripts/backendProcess');
const { STACK } = require('./stack');

/** @typedef {{id: string, role: string, email: string, password: string, token: string, businessName?: string}} Account */

/**
 * Creates records through the server's own services, in one `manage.py run_scenarios` process.
 * Applications and permits are returned as the API returns them. Without `vehicleId`, each gets a new truck.
 * `permitType` follows the vehicle's type and `country` is BW, unless they are given.
 */
function startScenarioClient() {
  const child = spawn('python', ['manage.py', 'run_scenarios'], {
    ...getBackendSpawnOptions(STACK.environment),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const responseLines = readline.createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function runScenario(name, options = {}) {
    child.stdin.write(`${JSON.stringify({ name, options })}\n`);
    const { value: line, done: hasExited } = await responseLines.next();
    const response = hasExited ? { error: 'run_scenarios exited' } : JSON.parse(line);
    if (response.error) {
      throw new Error(`Scenario ${name} failed: ${response.error}`);
    }
    return response.result;
  }

  return {
    /** `{hasProfile = true, businessName?, legalName?}` @returns {Promise<Account>} */
    createOperator: (options) => runScenario('createOperator', options),
    /** @returns {Promise<Account>} */
    createReviewer: () => runScenario('createReviewer'),
    /** `{ownerId, type = 'truck', registration?, vin?, make?, gvmKg?, seats?}` */
    createVehicle: (options) => runScenario('createVehicle', options),
    /** `{ownerId, status, vehicleId?, country?, permitType?, ageDays = 0, draftStep = 5, hasDocuments = true, reviewerId?}` */
    createApplication: (options) => runScenario('createApplication', options),
    /** `{applicationId}`; the detail that its owner sees, with `payments` and `permit`. */
    getApplication: (options) => runScenario('getApplication', options),
    /** `{ownerId, daysLeft = 300, isRevoked = false, vehicleId?, country?, permitType?}`; validTo is today + daysLeft. */
    createPermit: (options) => runScenario('createPermit', options),
    /** `{ownerId, count}` */
    createPermits: (options) => runScenario('createPermits', options),
    /** `{applicationId}`; ends the attempt's 30 minutes and runs the reconciliation. */
    expirePendingPayment: (options) => runScenario('expirePendingPayment', options),
    /** `{ownerId, ageDays}`; backdates the operator's deletion request and emails the administrators. */
    sendDeletionReminder: (options) => runScenario('sendDeletionReminder', options),
    /** Acts on the permits of every test. */
    runNightlyJob: () => runScenario('runNightlyJob'),
    /** `{recipient}`; the emails sent so far, oldest first. */
    listEmails: (options) => runScenario('listEmails', options),
    async close() {
      child.stdin.end();
      await exit;
    },
  };
}

module.exports = { startScenarioClient };
