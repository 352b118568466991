import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, DAY_MS, getAgencyDate, getAgencyTime, HOUR_MS } from './dates';

function formatDayAndMonth(date, t) {
  const [, month, day] = date.split('-').map(Number);
  return `${day} ${t(`dates.months.${month}`)}`;
}

/** Formats a YYYY-MM-DD date as "7 Feb 2027", in the language of `t`. */
export function formatDate(date, t) {
  return `${formatDayAndMonth(date, t)} ${date.slice(0, 4)}`;
}

export function formatDateWithWeekday(date, t) {
  return `${format(parseISO(date), 'EEE')} ${formatDate(date, t)}`;
}

/** Formats `date` as "today", "yesterday", "5 Feb" or, outside the year of `today`, "5 Feb 2026". */
export function formatRelativeDate(date, today, t) {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return t('dates.today');
  if (ageDays === 1) return t('dates.yesterday');
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date, t) : formatDate(date, t);
}

export function formatTime(instant) {
  return getAgencyTime(instant).slice(0, 5);
}

export function formatTimestamp(instant, today, t) {
  return `${formatRelativeDate(getAgencyDate(instant), today, t)}, ${formatTime(instant)}`;
}

export function formatAge(ageMs, t) {
  if (ageMs >= DAY_MS) return t('dates.ageDays', { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t('dates.ageHours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('dates.ageUnderOneHour');
}
