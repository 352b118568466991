// In order of urgency.
const ACTIONABLE_STATUSES = ['info_requested', 'awaiting_payment', 'draft'];

export function isActionable(application) {
  return ACTIONABLE_STATUSES.includes(application.status);
}

/** Returns whether `application` is paid and still needs a reviewer's decision. */
export function isUndecided(application) {
  return application.status === 'under_review' || application.status === 'info_requested';
}

export function selectActionableApplications(applications) {
  return ACTIONABLE_STATUSES.flatMap((status) => applications.filter((application) => application.status === status));
}

export function selectCurrentDocuments(application) {
  return application.documents.filter((document) => !document.isSuperseded);
}

export function getMissingDocumentKinds(application) {
  const attachedKinds = selectCurrentDocuments(application).map((document) => document.kind);
  return application.requiredDocumentKinds.filter((kind) => !attachedKinds.includes(kind));
}

export function findPaidPayment(application) {
  return application.payments.find((payment) => payment.status === 'paid');
}

/** Returns the route that opens `application` for its operator. */
export function getApplicationRoute(application) {
  return [application.status === 'draft' ? 'Wizard' : 'ApplicationDetail', { applicationId: application.id }];
}

/** Joins the two lists. They are fetched apart, so one that was just decided can be in both; the past copy is newer. */
export function mergeApplicationLists(currentApplications = [], pastApplications = []) {
  const pastIds = new Set(pastApplications.map((application) => application.id));
  return [...currentApplications.filter((application) => !pastIds.has(application.id)), ...pastApplications];
}
