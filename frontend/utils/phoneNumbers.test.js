import { formatPhoneNumber, joinPhoneNumber, splitPhoneNumber } from './phoneNumbers';

test.each([
  ['+27821234567', 'ZA', '821234567'],
  ['+26771123456', 'BW', '71123456'],
  ['+442079460000', 'ZA', '+442079460000'],
  ['', 'ZA', ''],
])('splitPhoneNumber splits "%s" into %s and "%s"', (phone, country, number) => {
  expect(splitPhoneNumber(phone)).toEqual({ country, number });
});

describe('joinPhoneNumber', () => {
  test('leaves a South African number as typed', () => {
    expect(joinPhoneNumber('ZA', '082 123 4567')).toBe('082 123 4567');
  });

  test('prefixes the dial code of another country', () => {
    expect(joinPhoneNumber('BW', '71 123 456')).toBe('+267 71 123 456');
  });

  // A number pasted from the contacts app can start with a text direction mark.
  test.each(['+266 5012 3456', '00266 5012 3456', '\u202A+266 5012 3456'])(
    'adds no second prefix to "%s"',
    (number) => {
      expect(joinPhoneNumber('BW', number)).toBe(number);
    },
  );
});

test.each([
  ['+27821234567', '+27 82 123 4567'],
  ['+26771123456', '+267 71 123 456'],
  ['+442079460000', '+442079460000'],
])('formatPhoneNumber shows %s as "%s"', (phone, expectedText) => {
  expect(formatPhoneNumber(phone)).toBe(expectedText);
});
