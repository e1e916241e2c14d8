import { DAY_FIELDS, listFieldSchema, type ListField } from '@winery-guide/schemas';
import { flagAskedBy } from '../hours/access';
import { isDayWord, isJoiningWord, isSeasonWord, weekdayOf, wordsOf } from '../hours/day-words';

type Headings = Partial<Record<ListField, string>>;

/** Each field's headings, surest first: beside "Winery", a "Name" is a person's. */
const PLAIN_HEADINGS: Headings = {
  name: 'winery name, winery, name of winery, business name, company name, vineyard name, location name, place name, dba, dba name, trade name, name, business, company, vineyard, tasting room name, tasting room, member name, member, producer, wineries',
  address:
    'address, street address, physical address, winery address, tasting room address, street, address 1, address line 1, street 1, street address 1, addr, addr 1, full address',
  address2: 'address 2, address line 2, street 2, street address 2, addr 2, suite, unit',
  town: 'town, city, town city, city town, village, locality, suburb, city state zip, city state',
  state: 'state, province, state province, st',
  country: 'country, country code',
  postalCode: 'postal code, zip, zip code, post code, postal, zip postal code, zip postal, zip 4',
  lat: 'lat, latitude, y',
  lng: 'lng, longitude, lon, long, x',
  coordinates: 'coordinates, lat lng, lat lon, lat long, latitude longitude, gps',
  phone: 'phone, phone number, phone no, telephone, telephone number, tel, business phone',
  website: 'website, web, url, web address, website url, homepage, www',
  email: 'contact email, email, email address, contact email address',
  tags: 'tags, tag, keywords',
  description: 'description, about, desc',
  fee: 'fee, tasting fee, tasting fees, fees, tasting price, price',
  hours:
    'tasting room hours, tasting hours, hours, opening hours, hours of operation, operating hours, business hours, open hours, hours open, opening times',
};

/** A row's cells may read like these, so they are no sign of a header. */
const OTHER_HEADINGS: Headings = {
  days: 'days, open days, days open, opening days, operating days, days of operation, days of week, days of the week, day',
  closedDays: 'closed days, days closed, closed on, closed, closures, holiday closures, holidays closed',
  season: 'season, open season, months, months open, open months',
  open: 'open, opens, opens at, open time, opening, opening time, time open',
  close: 'close, closes, closes at, close time, closing, closing time, time close',
  hoursNote: 'hours note, hours notes, notes on hours',
  visits: 'visits, visiting, visitors',
  room: 'room, room name',
};

export interface Meaning {
  field: ListField;
  /** Of two columns for one field, the lower rank is taken. */
  rank: number;
}

const LONGEST_HEADING = 80;
const LAST_RANK = 100;
/** Words before a heading that leave it what it is, as in "Physical City". */
const WHOSE =
  /^(?:(?:winery|business|company|member|tasting|room|location|physical|site|main|primary|regular|properties|is) )+/;
const HOURS_WORD = /^(?:hours?|hrs|times?|tasting|room|business|operating|of|operation|at)$/;

function meaningsIn(headings: Headings): [string, Meaning][] {
  return Object.entries(headings).flatMap(([field, list]) =>
    list
      .split(', ')
      .map((heading, rank): [string, Meaning] => [
        heading.replaceAll(' ', ''),
        { field: field as ListField, rank },
      ]),
  );
}

const MEANINGS = new Map([
  ...listFieldSchema.options.map((field): [string, Meaning] => [field.toLowerCase(), { field, rank: 0 }]),
  ...meaningsIn(PLAIN_HEADINGS),
  ...meaningsIn(OTHER_HEADINGS),
]);

/** The days or season that a heading such as "Weekend Hours" or "Hours (May–Oct)" gives its hours for. */
export function periodIn(heading: string): string {
  const words = heading.replace(/(?<=\p{Ll})(?=\p{Lu})|[()_:*]/gu, ' ').split(/\s+/);
  const period = words.filter(
    (word) => !HOURS_WORD.test(word.toLowerCase()) && !/^open(?:ing)?$/i.test(word),
  );
  return period.join(' ').replace(/^[-– ]+|[-– ]+$/g, '');
}

/** "Monday Hours", "Fri Open", "close_sat", or "Summer Hours". */
function hoursFieldOf(allWords: string[]): ListField | undefined {
  const words = allWords.filter((word) => !HOURS_WORD.test(word));
  const phrase = words
    .join(' ')
    .replace(/ (?:from|start)$/, ' open')
    .replace(/ (?:to|until|end)$/, ' close')
    .replace(/^(open|clos)\w* (.+)/, '$2 $1');
  const [, dayWord = '', edge] = /^(\w+?) ?(?:(open|clos)\w*)?$/.exec(phrase) ?? [];
  const day = dayWord.length > 1 ? weekdayOf(dayWord) : undefined;
  const saysHours = allWords.includes('hours');
  if (day) return edge === 'clos' ? `${day}Close` : edge && !saysHours ? `${day}Open` : day;

  const period = words.filter((word) => !isJoiningWord(word) && !/^(?:opening|in|off|peak|\d+)$/.test(word));
  const named = period.every((word) => isDayWord(word) || (saysHours && isSeasonWord(word)));
  return named && period.join('').length > 1 ? 'periodHours' : undefined;
}

export function meaningOf(heading: string): Meaning | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const field = hoursFieldOf(wordsOf(heading));
  if (field) return { field, rank: 0 };
  // "Fee (USD)" is the fee, but "Hours (by appointment)" are not simply hours.
  const words = wordsOf(heading.replace(/\(.*\)/, '')).join(' ');
  const exact = MEANINGS.get(words.replaceAll(' ', ''));
  const meaning = exact ?? MEANINGS.get(words.replace(WHOSE, '').replaceAll(' ', ''));
  if (!meaning) {
    const flag = flagAskedBy(words.replace(/^is /, ''));
    return flag && { field: flag, rank: 0 };
  }
  if (meaning.field === 'hours' && /\(.*\p{L}/u.test(heading)) return undefined;
  return exact ?? { field: meaning.field, rank: LAST_RANK + meaning.rank };
}

const WEEKS_OF_INITIALS = ['m t w t f s s', 's m t w t f s', 'm t w r f s s'];

/** The headings with "M, T, W, Th, F, S, S" spelled out, since only their order tells which day each is. */
export function withWeekSpelledOut(headings: string[]): string[] {
  const initials = headings.map((heading) => (heading.length <= 2 ? heading.charAt(0).toLowerCase() : '-'));
  const start = initials.findIndex((_, at) =>
    WEEKS_OF_INITIALS.includes(initials.slice(at, at + 7).join(' ')),
  );
  const first = initials[start] === 'm' ? 1 : 0;
  const week = [...DAY_FIELDS, ...DAY_FIELDS].slice(first, first + 7);
  return start < 0 ? headings : headings.toSpliced(start, 7, ...week);
}

/** How much a row looks like a header. */
export function headerScore(values: string[]): number {
  const fields = values.map((value) => meaningOf(value)?.field);
  return new Set(fields.filter((field) => field && field in PLAIN_HEADINGS)).size;
}
