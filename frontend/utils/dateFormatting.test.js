import i18n from '../locales/i18n';
import { formatAge, formatDate, formatDateWithWeekday, formatRelativeDate, formatTimestamp } from './dateFormatting';
import { DAY_MS, HOUR_MS } from './dates';

const t = i18n.getFixedT('en');

test.each([
  ['en', '7 Feb 2027'],
  ['pt', '7 fev. 2027'],
  ['fr', '7 févr. 2027'],
])('formatDate names the month in %s', (language, expectedText) => {
  expect(formatDate('2027-02-07', i18n.getFixedT(language))).toBe(expectedText);
});

test('formatDateWithWeekday starts with the weekday', () => {
  expect(formatDateWithWeekday('2027-02-07', t)).toBe('Sun 7 Feb 2027');
});

test.each([
  ['2027-02-07', 'today'],
  ['2027-02-06', 'yesterday'],
  ['2027-02-05', '5 Feb'],
  ['2026-12-31', '31 Dec 2026'],
])('formatRelativeDate on 7 February 2027 shows %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-02-07', t)).toBe(expectedText);
});

test.each([
  ['2027-02-06T21:59:00Z', 'yesterday, 23:59'],
  ['2027-02-06T22:00:00Z', 'today, 00:00'],
])('formatTimestamp shows %s in the agency’s time zone', (instant, expectedText) => {
  expect(formatTimestamp(instant, '2027-02-07', t)).toBe(expectedText);
});

test.each([
  [HOUR_MS - 1, '<1 h'],
  [HOUR_MS, '1 h'],
  [DAY_MS - 1, '23 h'],
  [DAY_MS, '1 d'],
])('formatAge shows %i ms as "%s"', (ageMs, expectedText) => {
  expect(formatAge(ageMs, t)).toBe(expectedText);
});
