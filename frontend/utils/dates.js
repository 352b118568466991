import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

// Africa/Johannesburg is UTC+2 all year, so a fixed offset replaces a time zone database.
const AGENCY_UTC_OFFSET_MS = 2 * HOUR_MS;

function toAgencyIsoString(instant) {
  return new Date(new Date(instant).getTime() + AGENCY_UTC_OFFSET_MS).toISOString();
}

/** Returns the YYYY-MM-DD date of `instant` in the agency's time zone, whatever the phone's zone is. */
export function getAgencyDate(instant = Date.now()) {
  return toAgencyIsoString(instant).slice(0, 10);
}

/** Returns the HH:mm:ss time of `instant` in the agency's time zone. */
export function getAgencyTime(instant) {
  return toAgencyIsoString(instant).slice(11, 19);
}

export function getMsUntilAgencyMidnight(nowMs) {
  return DAY_MS - ((nowMs + AGENCY_UTC_OFFSET_MS) % DAY_MS);
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function addDaysToDate(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
