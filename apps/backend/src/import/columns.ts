import { foldText } from '@winery-guide/rules';
import { ImportError } from './import-error';

/** Each column's headings, surest first: beside "Winery", a "Name" is a person's. */
const HEADINGS = {
  name: 'winery name, winery, name of winery, business name, company name, vineyard name, name, business, company, vineyard, tasting room name, tasting room, member name, member, producer',
  address:
    'address, street address, physical address, winery address, tasting room address, street, address 1, address line 1, addr, full address',
  town: 'town, city, town city, city town, village, locality, suburb, city state zip',
  state: 'state, province, state province, st',
  country: 'country, country code',
  postalCode: 'postal code, zip, zip code, post code, postal, zip postal code, zip postal, zip 4',
  lat: 'lat, latitude',
  lng: 'lng, longitude, lon, long',
  coordinates: 'coordinates, lat lng, lat lon, lat long, latitude longitude, gps',
  phone: 'phone, phone number, phone no, telephone, telephone number, tel, business phone',
  website: 'website, web, url, web address, website url, homepage, www',
  tags: 'tags, tag, keywords',
  description: 'description, about, desc',
  fee: 'fee, tasting fee, tasting fees, fees, tasting price, price',
  hours:
    'hours, opening hours, tasting room hours, tasting hours, hours of operation, business hours, open hours, hours open, opening times',
};

export type Column = keyof typeof HEADINGS;

function keyOf(heading: string): string {
  return foldText(heading).replaceAll(' ', '');
}

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([column, headings]) =>
    headings.split(',').map((heading, rank) => [keyOf(heading), { column: column as Column, rank }] as const),
  ),
);
const LONGEST_HEADING = 80;

function meaningOf(heading: string): { column: Column; rank: number } | undefined {
  // "Fee (USD)" is the fee.
  return heading.length > LONGEST_HEADING ? undefined : MEANINGS.get(keyOf(heading.replace(/\(.*\)/, '')));
}

export function knownColumns(headings: string[]): Set<Column> {
  return new Set(headings.flatMap((heading) => meaningOf(heading)?.column ?? []));
}

/** Where each column stands in a header row. */
export function positionsOf(headings: string[], line: number): Map<Column, number> {
  const positions = new Map<Column, number>();
  const meanings = headings.map(meaningOf);
  for (const [position, meaning] of meanings.entries()) {
    if (!meaning) continue;
    const rivalRank = meanings[positions.get(meaning.column) ?? -1]?.rank ?? Infinity;
    if (meaning.rank === rivalRank) {
      throw new ImportError(
        `Line ${line} has two columns called "${headings[position]}". Rename or remove one.`,
      );
    }
    if (meaning.rank < rivalRank) positions.set(meaning.column, position);
  }
  return positions;
}
