import { FIT, keysMistypedAs, placeKey, PlaceNames, type Fitting } from '@winery-guide/rules';
import { areasNamed, liesIn, type Area } from './areas';
import type { GuidePlaces, KnownPlace } from './guide-places';
import { locate } from './locate';
import { qualifierOf } from './qualifier';
import { readingsOf, type Reading } from './readings';

export type Candidate = Fitting<KnownPlace>;

const MOST_READINGS_GUESSED_AT = 4;
/** Among the world's villages, nearly any word is a slip from one. */
const WORTH_A_GUESS_POPULATION = 5000;
/** Away from the wineries, a shorter name is as likely a hamlet's as a slip. */
const SHORTEST_DISTANT_SLIP = 8;

const fitting = (places: readonly KnownPlace[], fit: number): Candidate[] =>
  places.map((place) => ({ place, fit }));

function worthAGuess({ density }: GuidePlaces, places: KnownPlace[]): KnownPlace[] {
  return places.filter(
    (place) =>
      'kind' in place || place.population >= WORTH_A_GUESS_POPULATION || density.isInWineCountry(place),
  );
}

function asTyped(guide: GuidePlaces, name: string): Candidate[] {
  const { gazetteer, density } = guide;
  const key = placeKey(name);
  const begun = new PlaceNames<KnownPlace>();
  for (const town of worthAGuess(guide, gazetteer.beginningWith(key, density.isInWineCountry)))
    begun.add(town, [town.name]);
  for (const district of gazetteer.districts.beginningWith(key))
    begun.add(district, [district.name, ...district.otherNames]);
  const exact = [...gazetteer.named(name), ...gazetteer.districts.withKey(key)];
  return [...guide.names.find(name), ...fitting(exact, FIT.exact), ...begun.asTyped(name)];
}

function mistyped(guide: GuidePlaces, name: string): Candidate[] {
  const { gazetteer } = guide;
  const places = keysMistypedAs(placeKey(name)).flatMap((key) => [
    ...gazetteer.withKey(key),
    ...gazetteer.districts.withKey(key),
  ]);
  const likely =
    name.length < SHORTEST_DISTANT_SLIP
      ? places.filter(guide.density.isInWineCountry)
      : worthAGuess(guide, places);
  return fitting(likely, FIT.slip);
}

/** A state by its abbreviation, or the states of a country that have wineries. */
function statesIn(guide: GuidePlaces, area: Area): KnownPlace[] {
  const own = guide.states.filter(({ areas }) => liesIn(areas[0]!, area));
  return own.length > 0 ? own : guide.gazetteer.districts.state(area);
}

/** What the name in a reading may be, of the places that lie where the reading says. */
function readAs(guide: GuidePlaces, reading: Reading, find: typeof asTyped): Candidate[] {
  const { districts } = guide.gazetteer;
  const name = reading.towns.find((town) => !/\d/.test(town));
  // What follows the comma may be half typed.
  const qualifies = qualifierOf(districts, reading) ?? qualifierOf(districts, { area: reading.area })!;
  return name ? find(guide, name).filter(({ place }) => qualifies(place)) : [];
}

/** Every place that typed text may mean, some more than once. */
export function candidatesFor(guide: GuidePlaces, typed: string): Candidate[] {
  const towns = locate(guide.gazetteer, typed, { guide });
  const borneOut = towns.some((town) => !town.byNameAlone);
  const located = towns.map((place) => ({
    place,
    fit: borneOut && place.byNameAlone ? FIT.beginning : FIT.exact,
  }));
  // A postal code or a street leaves no room for guesses.
  if (/\d/.test(typed) && located.length > 0) return located;

  const codes = /\d/.test(typed) ? guide.names.asTyped(typed) : [];
  if (codes.length > 0) return codes;

  const readings = readingsOf(typed).slice(0, MOST_READINGS_GUESSED_AT);
  const named = [
    ...located,
    ...fitting(
      areasNamed(typed).flatMap((area) => statesIn(guide, area)),
      FIT.exact,
    ),
  ];
  const slips: Candidate[] = [];
  for (const reading of readings) {
    const found = readAs(guide, reading, asTyped);
    if (found.some(({ fit }) => fit < FIT.slip)) return [...found, ...named];
    slips.push(...found);
  }
  if (slips.length > 0 || named.length > 0) return [...slips, ...named];
  return readings.slice(0, 2).flatMap((reading) => readAs(guide, reading, mistyped));
}
