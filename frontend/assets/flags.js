// The package's nested `exports` map lists only this index, so Metro warns about an import of a single flag.
// Its CommonJS build is one module, where the ES build is one for each country.
const { AO, BW, CD, LS, MW, MZ, NA, SZ, ZA, ZM, ZW } = require('country-flag-icons/string/3x2');

export const FLAG_SVGS = { AO, BW, CD, LS, MW, MZ, NA, SZ, ZA, ZM, ZW };
