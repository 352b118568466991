import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';

import { RecordNotFoundError } from './collections';
import { buildCatalog, buildOperator, buildPrefs } from './records';
import { CREATING_ROUTES, routes } from './routes';

/** The ways in which a phone fails to reach the API. */
const NETWORK_FAILURES = {
  unreachable: (response) => response.socket.destroy(),
  hanging: () => {},
  unavailable: (response) => response.status(503).type('html').send('<h1>Service Unavailable</h1>'),
  portal: (response) => response.type('html').send('<h1>Welcome to Border Wi-Fi</h1>'),
};

const buildError = (code, message) => ({ code, message, fieldErrors: {} });

function runRoute(routeName, request) {
  try {
    const body = routes[routeName](request);
    if (body === undefined) return { status: 204 };
    // The copy keeps a held response as it was when the request arrived.
    const snapshot = Buffer.isBuffer(body) ? body : JSON.parse(JSON.stringify(body));
    return { status: CREATING_ROUTES.includes(routeName) ? 201 : 200, body: snapshot };
  } catch (error) {
    if (error instanceof RecordNotFoundError) return { status: 404, body: buildError('not_found', 'Not found.') };
    throw error;
  }
}

function sendResult(response, { status, body }) {
  if (Buffer.isBuffer(body)) response.type('pdf').send(body);
  else response.status(status).json(body);
}

/**
 * Starts an in-memory API for one account on a loopback port. It stores and returns records and applies no business
 * rule: a test scripts each refusal. A route is named as in routes.js, such as 'POST /applications/:id/submit'.
 */
export async function startFakeApi(initialRecords) {
  const records = {
    token: randomUUID(),
    user: buildOperator(),
    catalog: buildCatalog(),
    prefs: buildPrefs(),
    // What refresh-payment learns about a pending payment: paid, failed or pending.
    gatewayStatus: 'paid',
    pushToken: null,
    vehicles: [],
    applications: [],
    permits: [],
    messages: [],
    notifications: [],
    pendingUploads: [],
    ...initialRecords,
  };
  const requests = [];
  const interceptors = new Map();
  let networkFailure = null;

  const app = express();
  app.use(express.json());
  app.use((_request, response, next) => (networkFailure ? NETWORK_FAILURES[networkFailure](response) : next()));
  app.get('/api/health', (_request, response) => response.json({ status: 'ok' }));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const serverUrl = `http://127.0.0.1:${server.address().port}`;

  for (const routeName of Object.keys(routes)) {
    const [method, path] = routeName.split(' ');
    app[method.toLowerCase()](`/api${path}`, ({ params, query, body = {}, headers }, response) => {
      const request = { routeName, params: { ...params }, query: { ...query }, body };
      requests.push(request);
      if (routeName !== 'POST /session' && headers.authorization !== `Bearer ${records.token}`) {
        sendResult(response, { status: 401, body: buildError('not_authenticated', 'Sign in again.') });
        return;
      }
      const getResult = () => runRoute(routeName, { ...request, records, serverUrl });
      const interceptor = interceptors.get(routeName);
      if (interceptor) interceptor(response, getResult);
      else sendResult(response, getResult());
    });
  }

  function interceptRoute(routeName, interceptor) {
    if (!routes[routeName]) throw new Error(`routeName must be a key of routes, got "${routeName}"`);
    interceptors.set(routeName, interceptor);
    return () => interceptors.delete(routeName);
  }

  return {
    serverUrl,
    httpServer: server,
    records,
    requests,
    getRequests: (routeName) => requests.filter((request) => request.routeName === routeName),

    /** Answers the route with an error until the returned function is called. */
    refuseRequests(routeName, { status = 400, code = 'invalid', message = '', fieldErrors = {} }) {
      return interceptRoute(routeName, (response) =>
        sendResult(response, { status, body: { code, message, fieldErrors } }),
      );
    },

    /** Runs the route at once, and holds its responses until the returned function is called. */
    holdResponses(routeName) {
      const heldResponses = [];
      const stopIntercepting = interceptRoute(routeName, (response, getResult) =>
        heldResponses.push([response, getResult()]),
      );
      return () => {
        stopIntercepting();
        heldResponses.forEach(([response, result]) => sendResult(response, result));
      };
    },

    /** Runs the route's next request, and drops the connection before the response. */
    dropNextResponse(routeName) {
      const stopIntercepting = interceptRoute(routeName, (response, getResult) => {
        stopIntercepting();
        getResult();
        response.socket.destroy();
      });
    },

    /** Takes unreachable, hanging, unavailable (503) or portal (an HTML 200); null restores the network. */
    setNetworkFailure(failureName) {
      networkFailure = failureName;
    },

    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
