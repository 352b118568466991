import AO from 'country-flag-icons/string/3x2/AO';
import BW from 'country-flag-icons/string/3x2/BW';
import CD from 'country-flag-icons/string/3x2/CD';
import LS from 'country-flag-icons/string/3x2/LS';
import MW from 'country-flag-icons/string/3x2/MW';
import MZ from 'country-flag-icons/string/3x2/MZ';
import NA from 'country-flag-icons/string/3x2/NA';
import SZ from 'country-flag-icons/string/3x2/SZ';
import ZA from 'country-flag-icons/string/3x2/ZA';
import ZM from 'country-flag-icons/string/3x2/ZM';
import ZW from 'country-flag-icons/string/3x2/ZW';

export const FLAG_SVGS = { AO, BW, CD, LS, MW, MZ, NA, SZ, ZA, ZM, ZW };
