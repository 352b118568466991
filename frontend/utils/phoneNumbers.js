export const HOME_COUNTRY = 'ZA';

export const DIAL_CODES = {
  ZA: '+27',
  AO: '+244',
  BW: '+267',
  CD: '+243',
  SZ: '+268',
  LS: '+266',
  MW: '+265',
  MZ: '+258',
  NA: '+264',
  ZM: '+260',
  ZW: '+263',
};

/** Splits an E.164 number for the form. A number from an unlisted country stays whole, with its "+". */
export function splitPhoneNumber(phone) {
  const country = Object.keys(DIAL_CODES).find((code) => phone.startsWith(DIAL_CODES[code]));
  if (!country) return { country: HOME_COUNTRY, number: phone };
  return { country, number: phone.slice(DIAL_CODES[country].length) };
}

/** Returns the text for the server, which parses it with South Africa as the default region. */
export function joinPhoneNumber(country, number) {
  const hasInternationalPrefix = /^\D*(\+|00)/.test(number);
  return country === HOME_COUNTRY || hasInternationalPrefix ? number : `${DIAL_CODES[country]} ${number}`;
}

export function formatPhoneNumber(phone) {
  const { country, number } = splitPhoneNumber(phone);
  if (number === phone) return phone;
  return `${DIAL_CODES[country]} ${number.replace(/^(\d{2})(\d{3})(\d+)$/, '$1 $2 $3')}`;
}
