import { buildLicenceDiscPayload } from '../tests/support/licenceDiscs';
import { parseLicenceDisc } from './licenceDisc';

test('reads the plate, not the register number, with the VIN and the make', () => {
  const payload = buildLicenceDiscPayload({ plate: 'ND12345', make: 'MAN', vin: 'WMA06XZZ8KM800123' });

  expect(parseLicenceDisc(payload).vehicle).toMatchObject({
    registration: 'ND12345',
    make: 'MAN',
    vin: 'WMA06XZZ8KM800123',
  });
});

test.each([
  ['Truck tractor / Voorspanmotor', 'truck'],
  ['Combi/Micro/Minib / Kombi/Mikro-/Minibus', 'minibus'],
  ['Bus (double deck) / Bus (dubbeldek)', 'bus'],
  ['Hatch back / Luikrug', 'car'],
  ['Tanker / Tenkwa', null],
])('suggests for "%s" the type %s', (bodyDescription, expectedType) => {
  expect(parseLicenceDisc(buildLicenceDiscPayload({ bodyDescription })).vehicle.type).toBe(expectedType);
});

test('ignores a line ending after the payload', () => {
  expect(parseLicenceDisc(`${buildLicenceDiscPayload()}\r\n`)).toHaveProperty('vehicle');
});

test('refuses a scan that lacks its last character', () => {
  expect(parseLicenceDisc(buildLicenceDiscPayload().slice(0, -1))).toEqual({ errorCode: 'length_mismatch' });
});

test.each(['', 'https://example.test', '%MVL1CC01%0015%'])('refuses "%s" as another barcode', (scannedText) => {
  expect(parseLicenceDisc(scannedText)).toEqual({ errorCode: 'not_a_licence_disc' });
});
