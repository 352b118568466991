import { readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse as parseYaml } from 'yaml';

import * as builders from './records';
import { routes } from './routes';
import { startFakeApi } from './server';

const openapi = parseYaml(readFileSync(path.join(__dirname, '../../backend/openapi.yaml'), 'utf8'));

/** Rewrites OpenAPI 3.0's `nullable` as JSON Schema, and forbids the properties that a schema does not list. */
function convertToJsonSchema(node) {
  if (Array.isArray(node)) return node.map(convertToJsonSchema);
  if (typeof node !== 'object' || node === null) return node;
  const { nullable, ...schema } = Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, convertToJsonSchema(value)]),
  );
  if (schema.type === 'object' && schema.properties) schema.additionalProperties = false;
  return nullable ? { anyOf: [schema, { type: 'null' }] } : schema;
}

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
const components = convertToJsonSchema(openapi.components);

function getSchemaErrors(schema, value) {
  const validate = ajv.compile({ ...schema, components });
  return validate(value) ? [] : validate.errors;
}

const operations = Object.fromEntries(
  Object.entries(openapi.paths).flatMap(([apiPath, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${apiPath.replace('/api', '').replace(/{\w+}/, ':id')}`,
      operation,
    ]),
  ),
);

const PENDING_DOCUMENT = builders.buildDocument();

function buildRecords() {
  const permit = builders.buildPermit();
  const application = builders.buildApplication({ applicant: builders.buildApplicant(), permit });
  application.documents.push(PENDING_DOCUMENT);
  return {
    vehicles: [builders.buildVehicle()],
    permits: [permit],
    applications: [application],
    messages: [builders.buildMessage({ applicationId: application.id })],
    notifications: [builders.buildNotification()],
    pendingUploads: [{ id: PENDING_DOCUMENT.id, applicationId: application.id, document: PENDING_DOCUMENT }],
  };
}

function buildRequestBodies(applicationId) {
  const { deletionRequestedAt: _deletionRequestedAt, ...profile } = builders.buildProfile();
  return {
    'POST /session': { code: 'code', codeVerifier: 'v'.repeat(43) },
    'PUT /me/push-token': { pushToken: 'push-token' },
    'PUT /profile': profile,
    'POST /vehicles': builders.buildVehicleDetails(),
    'PUT /vehicles/:id': builders.buildVehicleDetails(),
    'POST /permits/:id/revoke': { reason: 'Forged certificate' },
    'POST /applications': { permitType: 'goods', country: 'BW' },
    'PATCH /applications/:id': { draftStep: 3 },
    'POST /applications/:id/approve': { expectedVersion: 1 },
    'POST /applications/:id/reject': { expectedVersion: 1, reason: 'Expired insurance' },
    'POST /applications/:id/request-info': { expectedVersion: 1, text: 'Send the second page' },
    'POST /applications/:id/pay': { returnUrl: 'tsela://payment' },
    'POST /documents': { applicationId, kind: 'insurance', mime: 'application/pdf', sizeBytes: 1000 },
    'POST /messages': { applicationId, body: 'Sent.' },
    'POST /messages/read': { applicationId },
    'PUT /prefs': builders.buildPrefs(),
  };
}

async function sendSampleRequest(api, routeName) {
  const [method, routePath] = routeName.split(' ');
  const resourceName = routePath.split('/')[1];
  const applicationId = api.records.applications[0].id;
  const recordId = resourceName === 'documents' ? PENDING_DOCUMENT.id : api.records[resourceName]?.[0]?.id;
  const query = routeName === 'GET /messages' ? `?applicationId=${applicationId}` : '';

  return fetch(`${api.serverUrl}/api${routePath.replace(':id', recordId)}${query}`, {
    method,
    headers: { Authorization: `Bearer ${api.records.token}`, 'Content-Type': 'application/json' },
    body: method === 'GET' ? undefined : JSON.stringify(buildRequestBodies(applicationId)[routeName] ?? {}),
  });
}

let api;

beforeEach(async () => {
  api = await startFakeApi(buildRecords());
});

afterEach(() => api.stop());

test('has exactly the routes of openapi.yaml', () => {
  expect(Object.keys(routes).sort()).toEqual(Object.keys(operations).sort());
});

test.each(Object.keys(routes))('%s answers as openapi.yaml describes', async (routeName) => {
  const [expectedStatus, { content = {} }] = Object.entries(operations[routeName].responses)[0];

  const response = await sendSampleRequest(api, routeName);

  expect(response.status).toBe(Number(expectedStatus));
  expect(response.headers.get('content-type')?.split(';')[0]).toBe(Object.keys(content)[0]);
  const jsonSchema = content['application/json']?.schema;
  if (jsonSchema) expect(getSchemaErrors(jsonSchema, await response.json())).toEqual([]);
});

test('a scripted refusal has the error format of openapi.yaml', async () => {
  api.refuseRequests('POST /vehicles', { message: 'Check the form.', fieldErrors: { vin: ['Already added.'] } });

  const response = await sendSampleRequest(api, 'POST /vehicles');

  expect(getSchemaErrors({ $ref: '#/components/schemas/Error' }, await response.json())).toEqual([]);
});
