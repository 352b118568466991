// Indexes after splitting the PDF417 payload on "%". Index 7 is the register number, which is not the plate.
const FIELD_INDEXES = { header: 1, payloadLength: 2, plate: 6, bodyDescription: 8, make: 9, vin: 12 };

// The first match wins: "Minibus" also contains "bus".
const TYPE_PATTERNS = [
  ['minibus', /minib|combi/i],
  ['bus', /\bbus\b/i],
  ['truck', /\btruck\b/i],
  ['car', /sedan|hatch|station wagon|coupe/i],
];

function suggestVehicleType(bodyDescription) {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(bodyDescription))?.[0] ?? null;
}

/**
 * Reads the barcode of a South African licence disc.
 * @returns {{vehicle: object} | {errorCode: 'not_a_licence_disc' | 'length_mismatch'}}
 */
export function parseLicenceDisc(scannedText) {
  const payload = scannedText.trim();
  const fields = payload.split('%');
  if (!fields[FIELD_INDEXES.header]?.startsWith('MVL')) return { errorCode: 'not_a_licence_disc' };
  if (Number(fields[FIELD_INDEXES.payloadLength]) !== payload.length) return { errorCode: 'length_mismatch' };
  if (fields.length <= FIELD_INDEXES.vin) return { errorCode: 'not_a_licence_disc' };

  return {
    vehicle: {
      registration: fields[FIELD_INDEXES.plate],
      vin: fields[FIELD_INDEXES.vin],
      make: fields[FIELD_INDEXES.make],
      type: suggestVehicleType(fields[FIELD_INDEXES.bodyDescription]),
    },
  };
}
