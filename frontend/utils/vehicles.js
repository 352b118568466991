import { formatInteger, joinDetails } from './formatting';
import { filterBySearch } from './search';

export const VIN_LENGTH = 17;
export const VEHICLE_TYPES = ['truck', 'bus', 'minibus', 'car'];

const MAX_SUGGESTION_COUNT = 3;
const COMMON_MAKES = [
  'DAF',
  'FAW',
  'Ford',
  'Freightliner',
  'Fuso',
  'Hino',
  'Hyundai',
  'Irizar',
  'Isuzu',
  'Iveco',
  'MAN',
  'Marcopolo',
  'Mercedes-Benz',
  'Nissan',
  'Scania',
  'Sinotruk',
  'Tata',
  'Toyota',
  'UD Trucks',
  'Volkswagen',
  'Volvo',
];

export function normalizeVin(text) {
  return text.toUpperCase().replace(/[\s\-*]/g, '');
}

/** Returns the message for an invalid VIN, or undefined for a valid one. */
export function validateVin(text, t) {
  const vin = normalizeVin(text);
  if (vin.length !== VIN_LENGTH) return t('vehicleForm.errors.vinLength', { length: vin.length });
  if (/[IOQ]/.test(vin)) return t('vehicleForm.errors.vinForbiddenLetter');
  if (/[^A-Z0-9]/.test(vin)) return t('vehicleForm.errors.vinCharacter');
  return undefined;
}

/** Parses an integer with optional thousands separators. Returns null for anything else, decimals included. */
export function parseInteger(text) {
  const trimmedText = text.trim();
  const isInteger = /^-?(\d+|\d{1,3}([\s,.]\d{3})+)$/.test(trimmedText);
  return isInteger ? Number(trimmedText.replace(/[\s,.]/g, '')) : null;
}

export function parseKilograms(text) {
  return parseInteger(text.replace(/kg\s*$/i, ''));
}

export function suggestMakes(text) {
  const prefix = text.trim().toLowerCase();
  if (!prefix) return [];
  const matches = COMMON_MAKES.filter((make) => make.toLowerCase().startsWith(prefix) && make.length > prefix.length);
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}

export function searchVehicles(vehicles, searchText) {
  return filterBySearch(vehicles, ['registration', 'vin', 'make'], searchText);
}

export function formatVehicleSummary(vehicle, t) {
  const capacity =
    vehicle.type === 'truck'
      ? t('vehicles.mass', { mass: formatInteger(vehicle.gvmKg) })
      : t('vehicles.seatCount', { count: vehicle.seats });
  return joinDetails(vehicle.make, capacity);
}

/** Orders the choices of a draft: its saved vehicle, the other available ones, then the unavailable ones. */
export function sortVehicleChoices(vehicles, savedVehicleId) {
  const availableVehicles = vehicles.filter((vehicle) => !vehicle.unavailableReason);
  return [
    ...availableVehicles.filter((vehicle) => vehicle.id === savedVehicleId),
    ...availableVehicles.filter((vehicle) => vehicle.id !== savedVehicleId),
    ...vehicles.filter((vehicle) => vehicle.unavailableReason),
  ];
}
