import { buildPermit } from '../../dev/fakeApi/records';
import {
  getPermitValidity,
  isPermitRenewable,
  searchPermits,
  selectActivePermits,
  selectInactivePermits,
} from './permits';

const DATES = { validFrom: '2026-03-02', validTo: '2027-03-01' };

describe('getPermitValidity', () => {
  test.each([
    ['2026-03-01', 'notYetValid'],
    ['2026-03-02', 'valid'],
    ['2027-03-01', 'valid'],
    ['2027-03-02', 'expired'],
  ])('of an active permit on %s is %s', (today, expectedValidity) => {
    expect(getPermitValidity(buildPermit(DATES), today)).toBe(expectedValidity);
  });

  test.each(['2026-03-01', '2026-09-01', '2027-03-02'])('of a revoked permit on %s is revoked', (today) => {
    expect(getPermitValidity(buildPermit({ ...DATES, status: 'revoked' }), today)).toBe('revoked');
  });

  test('stays expired when the phone’s clock is set back', () => {
    expect(getPermitValidity(buildPermit({ ...DATES, status: 'expired' }), '2026-09-01')).toBe('expired');
  });
});

describe('isPermitRenewable', () => {
  test.each([
    ['61 days before validTo', '2026-12-30', false],
    ['60 days before validTo', '2026-12-31', true],
    ['on validTo', '2027-03-01', true],
    ['the day after validTo', '2027-03-02', false],
  ])('%s (%s) is %s', (_description, today, expectedResult) => {
    expect(isPermitRenewable(buildPermit(DATES), today)).toBe(expectedResult);
  });

  test.each([{ status: 'revoked' }, { isRenewed: true }])('is false in the window with %j', (overrides) => {
    expect(isPermitRenewable(buildPermit({ ...DATES, ...overrides }), '2027-02-01')).toBe(false);
  });
});

describe('selectActivePermits', () => {
  test('sorts by expiry, soonest first', () => {
    const currentPermit = buildPermit(DATES);
    const renewedPermit = buildPermit({ validFrom: '2027-03-02', validTo: '2028-03-01' });

    expect(selectActivePermits([renewedPermit, currentPermit], '2027-02-01')).toEqual([currentPermit, renewedPermit]);
  });

  test('omits revoked and expired permits', () => {
    const permits = [
      buildPermit({ ...DATES, status: 'revoked' }),
      buildPermit({ validFrom: '2026-02-01', validTo: '2027-01-31' }),
    ];

    expect(selectActivePermits(permits, '2027-02-01')).toEqual([]);
  });
});

test('selectInactivePermits returns a permit once when both lists hold it', () => {
  const permit = buildPermit(DATES);

  expect(selectInactivePermits([permit], [{ ...permit, status: 'expired' }], '2027-03-02')).toHaveLength(1);
});

describe('searchPermits', () => {
  const matchingPermit = buildPermit({ registration: 'CA 123-456', number: 'CB-T-2027-000987', countryName: 'Zambia' });
  const permits = [buildPermit(), matchingPermit];

  test.each(['ca123456', '123 456', 'cb t 2027', '000987', 'zamb'])('finds a permit by "%s"', (searchText) => {
    expect(searchPermits(permits, searchText)).toEqual([matchingPermit]);
  });

  test('returns every permit for blank text', () => {
    expect(searchPermits(permits, '  ')).toEqual(permits);
  });
});
