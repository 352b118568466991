import { getMissingDocumentKinds } from './applications';

export const STEPS = { permit: 1, vehicle: 2, route: 3, documents: 4, review: 5 };
export const STEP_COUNT = 5;
export const MAX_START_DELAY_DAYS = 90;
export const ROUTE_FIELD_NAMES = ['entryPost', 'exitPost', 'startDate'];

export function hasStartDatePassed(draft, today) {
  return draft.kind !== 'renewal' && Boolean(draft.startDate) && draft.startDate < today;
}

export function getFirstIncompleteStep(draft, today) {
  if (!draft.permitType || !draft.country) return STEPS.permit;
  if (!draft.vehicleId) return STEPS.vehicle;
  if (ROUTE_FIELD_NAMES.some((name) => !draft[name]) || hasStartDatePassed(draft, today)) return STEPS.route;
  return getMissingDocumentKinds(draft).length > 0 ? STEPS.documents : STEPS.review;
}

/** Returns the step to show: the requested one, unless an earlier step is incomplete. */
export function resolveStep(draft, requestedStep, today) {
  if (!draft) return STEPS.permit;
  return Math.min(requestedStep ?? draft.draftStep, getFirstIncompleteStep(draft, today));
}

/** Applies the route defaults: the exit post follows the entry post, and the permit starts today. */
export function getRouteValues(values, today) {
  return {
    entryPost: values.entryPost,
    exitPost: values.exitPost || values.entryPost,
    startDate: values.startDate || today,
  };
}

/** Returns a "required" message for each empty field of `fields`. */
export function getRequiredMessages(fields, t) {
  const emptyFieldNames = Object.keys(fields).filter((name) => !fields[name]);
  return Object.fromEntries(emptyFieldNames.map((name) => [name, t(`wizard.required.${name}`)]));
}
