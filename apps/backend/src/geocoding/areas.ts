import { foldText } from '@winery-guide/rules';
import type { Locality } from './geonames';

/** A country, or one state or province of it. */
export interface Area {
  country: string;
  region?: string;
}

const US_STATES = `
  AK Alaska, AL Alabama, AR Arkansas, AZ Arizona, CA California, CO Colorado, CT Connecticut,
  DC District of Columbia, DE Delaware, FL Florida, GA Georgia, HI Hawaii, IA Iowa, ID Idaho,
  IL Illinois, IN Indiana, KS Kansas, KY Kentucky, LA Louisiana, MA Massachusetts, MD Maryland,
  ME Maine, MI Michigan, MN Minnesota, MO Missouri, MS Mississippi, MT Montana, NC North Carolina,
  ND North Dakota, NE Nebraska, NH New Hampshire, NJ New Jersey, NM New Mexico, NV Nevada,
  NY New York, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania, RI Rhode Island, SC South Carolina,
  SD South Dakota, TN Tennessee, TX Texas, UT Utah, VA Virginia, VT Vermont, WA Washington,
  WI Wisconsin, WV West Virginia, WY Wyoming`;

// Elsewhere GeoNames numbers the regions: its code, the postal abbreviation and the name.
const NUMBERED_REGIONS = {
  CA: `01 AB Alberta, 02 BC British Columbia, 03 MB Manitoba, 04 NB New Brunswick,
    05 NL Newfoundland and Labrador, 07 NS Nova Scotia, 08 ON Ontario, 09 PE Prince Edward Island,
    10 QC Quebec, 11 SK Saskatchewan, 12 YT Yukon, 13 NT Northwest Territories, 14 NU Nunavut`,
  AU: `01 ACT Australian Capital Territory, 02 NSW New South Wales, 03 NT Northern Territory,
    04 QLD Queensland, 05 SA South Australia, 06 TAS Tasmania, 07 VIC Victoria, 08 WA Western Australia`,
  GB: 'ENG ENG England, NIR NIR Northern Ireland, SCT SCT Scotland, WLS WLS Wales',
};

const COUNTRY_NICKNAMES = {
  US: ['USA', 'United States of America'],
  GB: ['UK', 'Great Britain'],
  CZ: ['Czech Republic'],
  TR: ['Turkey'],
};
const NAMING_LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'pt'];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const englishNames = new Intl.DisplayNames('en', { type: 'region' });
const areasByName = new Map<string, Area[]>();
const abbreviations = new Map<string, string>();

/** Without spaces, so that "N.Y." is NY. */
function keyOf(name: string): string {
  return foldText(name).replaceAll(' ', '');
}

function register(area: Area, names: (string | undefined)[]): void {
  for (const key of new Set(names.flatMap((name) => (name ? keyOf(name) : [])))) {
    areasByName.set(key, [...(areasByName.get(key) ?? []), area]);
  }
}

function entriesOf(list: string): string[][] {
  return list.split(',').map((entry) => entry.trim().split(' '));
}

for (const [region, ...name] of entriesOf(US_STATES)) {
  register({ country: 'US', region }, [region, name.join(' '), `${name.join(' ')} State`]);
}
for (const [country, list] of Object.entries(NUMBERED_REGIONS)) {
  for (const [region, abbreviation = '', ...name] of entriesOf(list)) {
    register({ country, region }, [abbreviation, name.join(' ')]);
    if (abbreviation !== region) abbreviations.set(country + region, abbreviation);
  }
}
for (const [country, nicknames] of Object.entries(COUNTRY_NICKNAMES)) register({ country }, nicknames);
const namers = NAMING_LANGUAGES.map(
  (tongue) => new Intl.DisplayNames(tongue, { type: 'region', fallback: 'none' }),
);
for (const country of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
  const names = namers.map((namer) => namer.of(country));
  if (names[0]) register({ country }, [country, ...names]);
}

/** All that a name may mean, states before countries: CA is California, then Canada. */
export function areasNamed(name: string): Area[] {
  return areasByName.get(keyOf(name)) ?? [];
}

export function liesIn(place: Area, { country, region }: Area): boolean {
  return place.country === country && (region === undefined || place.region === region);
}

/** "Hector, NY", "Hector, NY 14841", "Tanunda, SA, Australia" or "21200 Beaune, France". */
export function labelOf({
  name,
  country,
  region,
  zip,
}: Pick<Locality, 'name' | 'country' | 'region' | 'zip'>): string {
  const spaced = (...words: (string | undefined)[]): string => words.filter(Boolean).join(' ');
  const parts =
    country === 'US'
      ? [name, spaced(region, zip)]
      : [spaced(zip, name), abbreviations.get(country + region), country && englishNames.of(country)];
  return parts.filter(Boolean).join(', ');
}
