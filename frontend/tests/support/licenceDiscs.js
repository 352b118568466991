const LENGTH_PLACEHOLDER = '####';

/** Builds the text of a licence disc's barcode. Its second field holds the length of the whole text. */
export function buildLicenceDiscPayload({
  plate = 'KT44PLGP',
  bodyDescription = 'Truck tractor / Voorspanmotor',
  make = 'SCANIA',
  vin = 'YS2R4X20005399401',
} = {}) {
  const discFields = ['MVL1CC01', LENGTH_PLACEHOLDER, '4025T0AB', '1', '402500012345'];
  const vehicleFields = [plate, 'REG123W', bodyDescription, make, 'R500', 'White / Wit', vin, 'DC13155', '2027-06-30'];
  const payload = `%${[...discFields, ...vehicleFields].join('%')}%`;
  return payload.replace(LENGTH_PLACEHOLDER, String(payload.length).padStart(LENGTH_PLACEHOLDER.length, '0'));
}
