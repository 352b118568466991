import {
  addDaysToDate,
  countDaysBetween,
  DAY_MS,
  getAgencyDate,
  getAgencyTime,
  getMsUntilAgencyMidnight,
} from './dates';

describe('getAgencyDate', () => {
  test.each([
    ['2027-02-07T21:59:59Z', '2027-02-07'],
    ['2027-02-07T22:00:00Z', '2027-02-08'],
    ['2027-12-31T22:00:00Z', '2028-01-01'],
    ['2028-02-28T22:30:00Z', '2028-02-29'],
    ['2027-07-01T21:59:59Z', '2027-07-01'],
    ['2027-02-07T23:30:00+01:00', '2027-02-08'],
  ])('places %s on %s', (instant, expectedDate) => {
    expect(getAgencyDate(instant)).toBe(expectedDate);
  });

  test('defaults to the current time', () => {
    jest.useFakeTimers({ now: new Date('2027-02-07T22:00:00Z') });

    expect(getAgencyDate()).toBe('2027-02-08');
  });
});

test('getAgencyTime is two hours ahead of UTC', () => {
  expect(getAgencyTime('2027-02-07T22:05:09Z')).toBe('00:05:09');
});

test.each([
  ['2027-02-07T21:59:59Z', 1000],
  ['2027-02-07T22:00:00Z', DAY_MS],
])('getMsUntilAgencyMidnight at %s is %i', (instant, expectedMs) => {
  expect(getMsUntilAgencyMidnight(Date.parse(instant))).toBe(expectedMs);
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2027-11-15', 90, '2028-02-13'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDaysToDate moves %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['2027-02-07', '2027-02-07', 0],
  ['2028-02-01', '2028-03-01', 29],
  ['2027-02-08', '2027-02-07', -1],
])('countDaysBetween %s and %s is %i', (startDate, endDate, expectedDayCount) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expectedDayCount);
});
