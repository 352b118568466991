import { randomUUID } from 'node:crypto';

import { addDaysToDate, getAgencyDate } from '../../frontend/utils/dates';

const GOODS_DOCUMENT_KINDS = ['vehicle_registration', 'roadworthy', 'id_copy', 'insurance'];
const PASSENGER_DOCUMENT_KINDS = [...GOODS_DOCUMENT_KINDS, 'operating_licence'];

const getTimestamp = () => new Date().toISOString();

/** Returns the agency's date `dayCount` days from today. */
export function getRelativeDate(dayCount) {
  return addDaysToDate(getAgencyDate(), dayCount);
}

export function buildProfile(overrides) {
  return {
    legalName: 'Naledi Dlamini',
    idNumber: '8001015009087',
    phone: '+27821234567',
    businessName: 'Dlamini Haulage',
    regNumber: '2015/123456/07',
    taxNumber: null,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildOperator(overrides) {
  return { id: randomUUID(), role: 'operator', email: 'naledi@example.test', profile: buildProfile(), ...overrides };
}

export function buildReviewer(overrides) {
  return { id: randomUUID(), role: 'reviewer', email: 'staff@example.test', profile: null, ...overrides };
}

export function buildCatalog(overrides) {
  return {
    permitTypes: [
      { permitType: 'goods', feeCents: 150_000, currency: 'ZAR', requiredDocumentKinds: GOODS_DOCUMENT_KINDS },
      { permitType: 'passenger', feeCents: 120_000, currency: 'ZAR', requiredDocumentKinds: PASSENGER_DOCUMENT_KINDS },
      { permitType: 'tourist', feeCents: 45_000, currency: 'ZAR', requiredDocumentKinds: PASSENGER_DOCUMENT_KINDS },
    ],
    countries: [
      {
        code: 'BW',
        name: 'Botswana',
        borderPosts: [
          { code: 'bw-tlokweng', name: 'Tlokweng', counterpartPostName: 'Kopfontein' },
          { code: 'bw-pioneer-gate', name: 'Pioneer Gate', counterpartPostName: 'Skilpadshek' },
        ],
      },
      {
        code: 'MZ',
        name: 'Mozambique',
        borderPosts: [{ code: 'mz-ressano-garcia', name: 'Ressano Garcia', counterpartPostName: 'Lebombo' }],
      },
    ],
    agency: { name: 'Permit Office', email: 'permits@example.test', phone: '+27120000000' },
    ...overrides,
  };
}

export function buildVehicleDetails(overrides) {
  return {
    registration: 'LM 21 ZX GP',
    vin: 'YV2RT40A8KB123456',
    make: 'Volvo',
    type: 'truck',
    gvmKg: 26_000,
    seats: 2,
    ...overrides,
  };
}

export function buildVehicle(overrides) {
  return {
    id: randomUUID(),
    ...buildVehicleDetails(),
    activePermitCount: 0,
    hasOpenApplication: false,
    unavailableReason: null,
    ...overrides,
  };
}

export function buildPermit(overrides) {
  return {
    id: randomUUID(),
    number: 'CB-G-2026-004512',
    status: 'active',
    permitType: 'goods',
    country: 'BW',
    countryName: 'Botswana',
    businessName: 'Dlamini Haulage',
    vehicleId: randomUUID(),
    registration: 'LM 21 ZX GP',
    entryPostName: 'Tlokweng',
    exitPostName: 'Tlokweng',
    validFrom: getRelativeDate(-164),
    validTo: getRelativeDate(200),
    revokedAt: null,
    revocationReason: null,
    publicCheckUrl: `https://permits.example.test/check/${randomUUID().replaceAll('-', '')}`,
    applicationId: randomUUID(),
    renewalApplicationId: null,
    isRenewed: false,
    ...overrides,
  };
}

export function buildDocument(overrides) {
  return {
    id: randomUUID(),
    kind: 'vehicle_registration',
    mime: 'image/jpeg',
    sizeBytes: 480_000,
    uploadedAt: getTimestamp(),
    isSuperseded: false,
    isNew: false,
    isReused: false,
    isPossiblyOutdated: false,
    ...overrides,
  };
}

export function buildPayment(overrides) {
  return {
    id: randomUUID(),
    status: 'paid',
    amountCents: 150_000,
    gatewayRef: 'PAY-7F3K9Q',
    updatedAt: getTimestamp(),
    ...overrides,
  };
}

export function buildApplicationEvent(overrides) {
  return { id: randomUUID(), status: 'under_review', note: null, createdAt: getTimestamp(), ...overrides };
}

/** Builds a draft with nothing chosen. */
export function buildEmptyDraft(overrides) {
  return {
    id: randomUUID(),
    kind: 'new',
    status: 'draft',
    version: 1,
    draftStep: 1,
    permitType: null,
    country: null,
    countryName: null,
    vehicleId: null,
    vehicle: null,
    registration: null,
    businessName: 'Dlamini Haulage',
    entryPost: null,
    exitPost: null,
    entryPostName: null,
    exitPostName: null,
    startDate: null,
    feeCents: null,
    currency: 'ZAR',
    submittedAt: null,
    updatedAt: getTimestamp(),
    decidedAt: null,
    decisionReason: null,
    infoRequest: null,
    permitId: null,
    permit: null,
    renewsPermitId: null,
    renewedPermitValidTo: null,
    hasUnreadMessages: false,
    requiredDocumentKinds: [],
    events: [],
    documents: [],
    reusableDocuments: [],
    payments: [],
    proposedValidity: null,
    applicant: null,
    vinConflicts: [],
    ...overrides,
  };
}

/** Builds a complete goods draft, at the review step. */
export function buildDraft(overrides) {
  return buildEmptyDraft({
    draftStep: 5,
    permitType: 'goods',
    country: 'BW',
    countryName: 'Botswana',
    vehicleId: randomUUID(),
    vehicle: buildVehicleDetails(),
    registration: 'LM 21 ZX GP',
    entryPost: 'bw-tlokweng',
    exitPost: 'bw-tlokweng',
    entryPostName: 'Tlokweng',
    exitPostName: 'Tlokweng',
    startDate: getRelativeDate(0),
    feeCents: 150_000,
    requiredDocumentKinds: GOODS_DOCUMENT_KINDS,
    documents: GOODS_DOCUMENT_KINDS.map((kind) => buildDocument({ kind })),
    ...overrides,
  });
}

/** Builds a paid application under review. */
export function buildApplication(overrides) {
  return buildDraft({
    status: 'under_review',
    submittedAt: getTimestamp(),
    events: ['awaiting_payment', 'under_review'].map((status) => buildApplicationEvent({ status })),
    payments: [buildPayment()],
    proposedValidity: { validFrom: getRelativeDate(0), validTo: getRelativeDate(364) },
    ...overrides,
  });
}

export function buildApplicant(overrides) {
  const { deletionRequestedAt: _deletionRequestedAt, ...profile } = buildProfile();
  return { ...profile, email: 'naledi@example.test', ...overrides };
}

export function buildMessage(overrides) {
  return {
    id: randomUUID(),
    applicationId: randomUUID(),
    senderRole: 'reviewer',
    body: 'Please send a clearer copy.',
    sentAt: getTimestamp(),
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: randomUUID(),
    category: 'status',
    eventType: 'approved',
    title: 'Permit approved',
    body: 'Botswana, LM 21 ZX GP',
    targetType: 'permit',
    targetId: randomUUID(),
    createdAt: getTimestamp(),
    readAt: null,
    shouldAlert: true,
    ...overrides,
  };
}

export function buildPrefs(overrides) {
  return { expiry: true, required: true, messages: true, leadDays: [60, 30, 7], ...overrides };
}
