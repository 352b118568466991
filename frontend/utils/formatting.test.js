import i18n from '../locales/i18n';
import { formatCurrency, formatFileSize, formatNameInitials, formatRoute, maskIdNumber } from './formatting';

test.each([
  [150_000, 'R\u00A01,500.00'],
  [45_050, 'R\u00A0450.50'],
])('formatCurrency shows %i cents as "%s"', (amountCents, expectedText) => {
  expect(formatCurrency(amountCents)).toBe(expectedText);
});

test.each([
  [1, '1 KB'],
  [1023 * 1024, '1023 KB'],
  [1024 * 1024, '1.0 MB'],
])('formatFileSize shows %i bytes as "%s"', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('maskIdNumber leaves the last three characters', () => {
  expect(maskIdNumber('8001015009087')).toBe('•••••••••• 087');
});

test.each([
  ['Pieter van der Merwe', 'PM'],
  [' naledi ', 'N'],
])('formatNameInitials of "%s" is %s', (name, expectedInitials) => {
  expect(formatNameInitials(name)).toBe(expectedInitials);
});

test.each([
  ['Tlokweng', 'Tlokweng in and out'],
  ['Pioneer Gate', 'Tlokweng in, Pioneer Gate out'],
])('formatRoute from Tlokweng to %s is "%s"', (exitPostName, expectedText) => {
  expect(formatRoute({ entryPostName: 'Tlokweng', exitPostName }, i18n.getFixedT('en'))).toBe(expectedText);
});
