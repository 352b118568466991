const { runBackendCommand } = require('../../dev/scripts/backendProcess');
const { STACK } = require('../support/stack');

module.exports = async function seedDatabase() {
  await runBackendCommand(['python', 'manage.py', 'seed_database'], STACK.environment);
};
