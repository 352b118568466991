import { countDaysBetween } from './dates';
import { filterBySearch } from './search';

export const RENEWAL_WINDOW_DAYS = 60;

/**
 * Derives what a permit shows from its status and its dates, so that it is right offline and before the nightly job.
 * @returns {'revoked' | 'expired' | 'notYetValid' | 'valid'}
 */
export function getPermitValidity(permit, today) {
  if (permit.status === 'revoked') return 'revoked';
  if (permit.status === 'expired' || today > permit.validTo) return 'expired';
  return today < permit.validFrom ? 'notYetValid' : 'valid';
}

export function isPermitActive(permit, today) {
  const validity = getPermitValidity(permit, today);
  return validity === 'valid' || validity === 'notYetValid';
}

export function countDaysLeft(permit, today) {
  return countDaysBetween(today, permit.validTo);
}

export function isPermitRenewable(permit, today) {
  return isPermitActive(permit, today) && !permit.isRenewed && countDaysLeft(permit, today) <= RENEWAL_WINDOW_DAYS;
}

/** Returns the active permits, soonest expiry first. A permit that is not yet valid sorts after those that are. */
export function selectActivePermits(permits, today) {
  return permits
    .filter((permit) => isPermitActive(permit, today))
    .sort((first, second) => Number(first.validTo > second.validTo) - Number(first.validTo < second.validTo));
}

/** Returns the expired and revoked permits of both lists. A permit can be in both around midnight. */
export function selectInactivePermits(currentPermits, pastPermits, today) {
  const inactivePermits = currentPermits.filter((permit) => !isPermitActive(permit, today));
  const inactiveIds = new Set(inactivePermits.map((permit) => permit.id));
  return [...inactivePermits, ...pastPermits.filter((permit) => !inactiveIds.has(permit.id))];
}

export function searchPermits(permits, searchText) {
  return filterBySearch(permits, ['registration', 'number', 'countryName'], searchText);
}
