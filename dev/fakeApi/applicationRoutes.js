import { deleteRecord, findRecord, getPage, insertRecord } from './collections';
import {
  buildApplicationEvent,
  buildDocument,
  buildDraft,
  buildEmptyDraft,
  buildPayment,
  buildPermit,
} from './records';

const CURRENT_STATUSES = ['draft', 'awaiting_payment', 'under_review', 'info_requested'];
const SUMMARY_FIELDS = `id kind status permitType country countryName registration businessName draftStep submittedAt
  updatedAt permitId hasUnreadMessages renewedPermitValidTo`.split(/\s+/);
const VEHICLE_FIELDS = ['registration', 'vin', 'make', 'type', 'gvmKg', 'seats'];

const pickFields = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

function updateApplication(application, fields) {
  return Object.assign(application, fields, { version: application.version + 1, updatedAt: new Date().toISOString() });
}

function setStatus({ records, params }, status, fields) {
  const application = findRecord(records.applications, params.id);
  const events = [...application.events, buildApplicationEvent({ status })];
  return updateApplication(application, { status, events, ...fields });
}

/** Stores a draft's fields, with the names and amounts that they refer to. */
function saveDraftFields({ catalog, vehicles }, draft, fields) {
  updateApplication(draft, fields);
  const tariff = catalog.permitTypes.find(({ permitType }) => permitType === draft.permitType);
  const country = catalog.countries.find(({ code }) => code === draft.country);
  const vehicle = vehicles.find(({ id }) => id === draft.vehicleId);
  const getPostName = (postCode) => country?.borderPosts.find(({ code }) => code === postCode)?.name ?? null;

  return Object.assign(
    draft,
    tariff && pickFields(tariff, ['feeCents', 'requiredDocumentKinds']),
    vehicle && { vehicle: pickFields(vehicle, VEHICLE_FIELDS), registration: vehicle.registration },
    {
      countryName: country?.name ?? null,
      entryPostName: getPostName(draft.entryPost),
      exitPostName: getPostName(draft.exitPost),
    },
  );
}

function matchesQuery(application, { scope, status, search }) {
  const text = `${application.businessName} ${application.registration}`.toLowerCase();
  return (
    (!scope || CURRENT_STATUSES.includes(application.status) === (scope === 'current')) &&
    (!status || application.status === status) &&
    (!search || text.includes(search.toLowerCase()))
  );
}

function countByStatus(applications, status) {
  return applications.filter((application) => application.status === status).length;
}

function findDocumentOwner(applications, documentId) {
  return applications.find(({ documents }) => documents.some(({ id }) => id === documentId)) ?? { documents: [] };
}

const addLink = (document, serverUrl) => ({ ...document, url: `${serverUrl}/files/${document.id}` });

export const applicationRoutes = {
  'GET /applications': ({ records, query }) =>
    getPage(
      records.applications.filter((row) => matchesQuery(row, query)).map((row) => pickFields(row, SUMMARY_FIELDS)),
      query,
    ),
  'GET /applications/queue-counts': ({ records }) => ({
    underReview: countByStatus(records.applications, 'under_review'),
    infoRequested: countByStatus(records.applications, 'info_requested'),
  }),
  'POST /applications': ({ records, body }) =>
    insertRecord(records.applications, saveDraftFields(records, buildEmptyDraft(), body)),
  'GET /applications/:id': ({ records, params }) => findRecord(records.applications, params.id),
  'PATCH /applications/:id': ({ records, params, body }) =>
    saveDraftFields(records, findRecord(records.applications, params.id), body),
  'DELETE /applications/:id': ({ records, params }) => deleteRecord(records.applications, params.id),

  'POST /applications/:id/submit': (request) =>
    setStatus(request, 'awaiting_payment', { submittedAt: new Date().toISOString() }),
  'POST /applications/:id/resubmit': (request) => setStatus(request, 'under_review'),
  'POST /applications/:id/cancel': (request) => setStatus(request, 'cancelled'),
  'POST /applications/:id/reject': (request) => setStatus(request, 'rejected', { decisionReason: request.body.reason }),
  'POST /applications/:id/request-info': (request) =>
    setStatus(request, 'info_requested', { infoRequest: request.body.text }),
  'POST /applications/:id/approve': (request) => {
    const permit = insertRecord(request.records.permits, buildPermit({ applicationId: request.params.id }));
    return setStatus(request, 'approved', { permit, permitId: permit.id, proposedValidity: null });
  },
  'POST /applications/:id/apply-again': ({ records, params, body }) => {
    const { vehicleId, vehicle, registration } = findRecord(records.applications, params.id);
    return insertRecord(records.applications, buildDraft({ vehicleId, vehicle, registration, draftStep: 2, ...body }));
  },
  'POST /applications/:id/reuse-documents': ({ records, params }) => {
    const application = findRecord(records.applications, params.id);
    const copies = application.reusableDocuments.map(({ kind, mime }) => buildDocument({ kind, mime, isReused: true }));
    return updateApplication(application, { documents: [...application.documents, ...copies], reusableDocuments: [] });
  },

  'POST /applications/:id/pay': ({ records, params, serverUrl }) => {
    const { payments } = findRecord(records.applications, params.id);
    if (payments[0]?.status !== 'pending') payments.unshift(buildPayment({ status: 'pending' }));
    return { paymentUrl: `${serverUrl}/gateway/${payments[0].id}` };
  },
  'POST /applications/:id/refresh-payment': (request) => {
    const application = findRecord(request.records.applications, request.params.id);
    const [payment] = application.payments;
    if (payment?.status !== 'pending') return application;
    payment.status = request.records.gatewayStatus;
    return payment.status === 'paid' ? setStatus(request, 'under_review') : application;
  },

  'POST /permits/:id/renew': ({ records, params }) => {
    const permit = findRecord(records.permits, params.id);
    const { vehicleId, registration, validTo: renewedPermitValidTo } = permit;
    const renewal = { kind: 'renewal', draftStep: 2, renewsPermitId: permit.id, renewedPermitValidTo };
    permit.renewalApplicationId ??= insertRecord(
      records.applications,
      buildDraft({ ...renewal, vehicleId, registration }),
    ).id;
    return findRecord(records.applications, permit.renewalApplicationId);
  },

  'POST /documents': ({ records, body: { applicationId, ...fields }, serverUrl }) => {
    const document = buildDocument(fields);
    records.pendingUploads.push({ id: document.id, applicationId, document });
    return { id: document.id, upload: { url: `${serverUrl}/bucket`, fields: { key: `incoming/${document.id}` } } };
  },
  'POST /documents/:id/confirm': ({ records, params, serverUrl }) => {
    const { applicationId, document } = findRecord(records.pendingUploads, params.id);
    insertRecord(findRecord(records.applications, applicationId).documents, document);
    return addLink(document, serverUrl);
  },
  'GET /documents/:id': ({ records, params, serverUrl }) =>
    addLink(findRecord(findDocumentOwner(records.applications, params.id).documents, params.id), serverUrl),
  'DELETE /documents/:id': ({ records, params }) =>
    deleteRecord(findDocumentOwner(records.applications, params.id).documents, params.id),
};
