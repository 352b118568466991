const { createHmac } = require('node:crypto');
const http = require('node:http');
const { json, text } = require('node:stream/consumers');

const { renderPaymentPage } = require('./paymentPage');

const NOTIFICATION_TIMEOUT_MS = 5000;
const FINAL_STATUSES = ['paid', 'failed'];
const REQUIRED_FIELDS = ['reference', 'amountCents', 'currency', 'description', 'expiresAt', 'returnUrl', 'notifyUrl'];

function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function serializePayment({ gatewayRef, reference, status, amountCents, currency }, request) {
  const paymentUrl = `http://${request.headers.host}/pay/${gatewayRef}`;
  return { gatewayRef, reference, status, amountCents, currency, paymentUrl };
}

async function sendNotification(payment, webhookSecret) {
  const body = JSON.stringify({ reference: payment.reference });
  const signature = createHmac('sha256', webhookSecret).update(body).digest('hex');
  try {
    await fetch(payment.notifyUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Gateway-Signature': signature },
      body,
      signal: AbortSignal.timeout(NOTIFICATION_TIMEOUT_MS),
    });
  } catch (error) {
    console.warn(`POST ${payment.notifyUrl} failed for ${payment.gatewayRef}: ${error.message}`);
  }
}

async function handleCreatePayment(request, response, { store }) {
  const fields = await json(request).catch(() => null);
  const missingFields = REQUIRED_FIELDS.filter((name) => fields?.[name] === undefined);
  if (missingFields.length > 0) {
    return sendJson(response, 400, { error: `Missing JSON fields: ${missingFields.join(', ')}` });
  }
  return sendJson(response, 200, serializePayment(store.createPayment(fields), request));
}

async function handlePaymentForm(request, response, payment, { store, webhookSecret }) {
  const status = new URLSearchParams(await text(request)).get('paymentStatus');
  if (!FINAL_STATUSES.includes(status)) {
    return sendJson(response, 400, { error: `paymentStatus must be paid or failed, got ${status}` });
  }
  if (payment.status === 'pending') {
    // Not awaited: as with a real gateway, the notification races the browser's return.
    sendNotification(store.savePayment({ ...payment, status }), webhookSecret);
  }
  return response.writeHead(303, { Location: payment.returnUrl }).end();
}

async function routeRequest(request, response, options) {
  const [, resource, gatewayRef] = request.url.split('?')[0].split('/');
  const route = `${request.method} /${resource}`;

  if (resource === 'payments' && request.headers.authorization !== `Bearer ${options.apiKey}`) {
    return sendJson(response, 401, { error: 'The Authorization header must hold the API key' });
  }
  if (route === 'POST /payments') {
    return handleCreatePayment(request, response, options);
  }

  const payment = options.store.getPayment(gatewayRef);
  if (payment && route === 'GET /payments') {
    return sendJson(response, 200, serializePayment(payment, request));
  }
  if (payment && route === 'GET /pay') {
    const headers = { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' };
    return response.writeHead(200, headers).end(renderPaymentPage(payment));
  }
  if (payment && route === 'POST /pay') {
    return handlePaymentForm(request, response, payment, options);
  }
  return sendJson(response, 404, { error: `No payment or route matches ${request.method} ${request.url}` });
}

/**
 * Implements the contract in docs/payment-gateway.md.
 * @param {{store: import('./paymentStore').PaymentStore, apiKey: string, webhookSecret: string}} options
 */
function createGatewayServer(options) {
  return http.createServer((request, response) => {
    routeRequest(request, response, options).catch((error) => sendJson(response, 500, { error: error.message }));
  });
}

module.exports = { createGatewayServer };
