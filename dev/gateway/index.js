const { parseArgs } = require('node:util');

const { createGatewayServer } = require('./gatewayServer');
const { PaymentStore } = require('./paymentStore');

// dev/backend/tsela_dev/settings.py gives the server the same two values.
const API_KEY = 'dev-gateway-key';
const WEBHOOK_SECRET = 'dev-gateway-secret';

const { values: options } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '8010' },
    'data-file': { type: 'string', default: '.local/gateway/payments.jsonl' },
  },
});

const store = new PaymentStore(options['data-file']);
createGatewayServer({ store, apiKey: API_KEY, webhookSecret: WEBHOOK_SECRET }).listen(
  Number(options.port),
  options.host,
);
