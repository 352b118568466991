import { buildVehicle } from '../../dev/fakeApi/records';
import i18n from '../locales/i18n';
import {
  formatVehicleSummary,
  parseInteger,
  parseKilograms,
  sortVehicleChoices,
  suggestMakes,
  validateVin,
} from './vehicles';

const t = i18n.getFixedT('en');

describe('validateVin', () => {
  test.each(['YV2RT40A8KB123456', 'yv2 rt40a8 kb123456', '*YV2-RT40A8-KB123456*'])('accepts "%s"', (text) => {
    expect(validateVin(text, t)).toBeUndefined();
  });

  test.each([
    ['YV2RT40A8KB12345', 16],
    ['YV2RT40A8KB1234567', 18],
  ])('states the length of "%s"', (text, length) => {
    expect(validateVin(text, t)).toBe(`A VIN has 17 characters. This one has ${length}.`);
  });

  test.each(['I', 'O', 'Q', 'o'])('refuses the letter %s', (letter) => {
    expect(validateVin(`YV2RT40A8KB12345${letter}`, t)).toMatch('never has the letters I, O or Q');
  });

  test('refuses punctuation', () => {
    expect(validateVin('YV2RT40A8KB12345/', t)).toBe('A VIN has only letters and digits.');
  });
});

describe('parseKilograms', () => {
  test.each(['18500', '18 500', '18\u00A0500', '18,500', '18.500', '18500 kg', '18 500KG'])('reads "%s"', (text) => {
    expect(parseKilograms(text)).toBe(18_500);
  });

  test.each(['18500.00', '18,5', '18t', '18500/36000', 'kg'])('returns null for "%s"', (text) => {
    expect(parseKilograms(text)).toBeNull();
  });
});

describe('parseInteger', () => {
  test('ignores surrounding spaces and leading zeros', () => {
    expect(parseInteger(' 014 ')).toBe(14);
  });

  test('keeps a minus sign, so that the server reports the range', () => {
    expect(parseInteger('-14')).toBe(-14);
  });

  test.each(['', '14 seater', '13+1', '1e3'])('returns null for "%s"', (text) => {
    expect(parseInteger(text)).toBeNull();
  });
});

test.each([
  ['vol', ['Volkswagen', 'Volvo']],
  ['F', ['FAW', 'Ford', 'Freightliner']],
  ['Volvo', []],
  [' ', []],
])('suggestMakes for "%s" returns %j', (text, expectedMakes) => {
  expect(suggestMakes(text)).toEqual(expectedMakes);
});

test.each([
  [{ type: 'truck', make: 'Volvo', gvmKg: 26_000 }, 'Volvo · 26,000 kg'],
  [{ type: 'minibus', make: 'Toyota', seats: 14 }, 'Toyota · 14 seats'],
])('formatVehicleSummary of %j is "%s"', (overrides, expectedText) => {
  expect(formatVehicleSummary(buildVehicle(overrides), t)).toBe(expectedText);
});

test('sortVehicleChoices puts the saved vehicle first and unavailable ones last', () => {
  const unavailableVehicle = buildVehicle({ unavailableReason: 'Too light for a goods permit' });
  const otherVehicle = buildVehicle();
  const savedVehicle = buildVehicle();

  const choices = sortVehicleChoices([unavailableVehicle, otherVehicle, savedVehicle], savedVehicle.id);

  expect(choices).toEqual([savedVehicle, otherVehicle, unavailableVehicle]);
});
