import { getCountryForTimezone } from 'countries-and-timezones';
import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/** The key of each letter, from A to Z. */
const KEYPAD = '22233344455566677778889999';
/** Letters that go on from digits, as in 1-800-555-WINE. After a space only capitals do, unlike a remark. */
const SPELT_DIGITS = /\d(?:[-.][A-Za-z]{2,}\b| [A-Z]{3,}\b)+/g;

const toKeys = (spelt: string): string =>
  spelt.replace(/[a-z]/gi, (letter) => KEYPAD[letter.toUpperCase().charCodeAt(0) - 'A'.charCodeAt(0)]!);

/** What to dial for a number as a winery wrote it: the first one, with its country's code and no extension. */
export function dialledNumber(written: string, timezone: string): string | undefined {
  const country = getCountryForTimezone(timezone)?.id ?? '';
  const home = { defaultCountry: isSupportedCountry(country) ? country : undefined };
  const keyed = written.replace(SPELT_DIGITS, toKeys);
  const [valid] = [written, keyed].flatMap((text) => findPhoneNumbersInText(text, home));
  if (valid) return valid.number.number;
  // An area code may be newer than the library, and a local number has none.
  const doubtful = parsePhoneNumberFromString(keyed, home);
  return doubtful?.isPossible() ? doubtful.number : doubtful?.nationalNumber;
}
