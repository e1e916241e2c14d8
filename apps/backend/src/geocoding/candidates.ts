import { FIT, mayBeMistyped, oneSlipFrom, placeKey, PlaceNames, type Fitting } from '@winery-guide/rules';
import { areasNamed, liesIn, type Area } from './areas';
import type { GuidePlaces, KnownPlace } from './guide-places';
import { locate } from './locate';
import { qualifierOf } from './qualifier';
import { readingsOf, type Reading } from './readings';

export type Candidate = Fitting<KnownPlace>;
type Search = (guide: GuidePlaces, name: string) => Candidate[];

/** The whole text, that without its state, and the part before a comma. */
const MOST_NAMES_TRIED = 3;
/** Among the world's villages, nearly any word is a slip from one. */
const WORTH_A_GUESS_POPULATION = 5000;
/** Away from the wineries, a shorter name is as likely a hamlet's as a slip. */
const SHORTEST_DISTANT_SLIP = 8;
/** Each letter is some fifty look-ups. */
const LONGEST_DISTANT_SLIP = 16;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const fitting = (places: readonly KnownPlace[], fit: number): Candidate[] =>
  places.map((place) => ({ place, fit }));

function worthAGuess({ density }: GuidePlaces, places: KnownPlace[]): KnownPlace[] {
  return places.filter(
    (place) =>
      'kind' in place || place.population >= WORTH_A_GUESS_POPULATION || density.isInWineCountry(place),
  );
}

const asTyped: Search = (guide, name) => {
  const { gazetteer, density } = guide;
  const key = placeKey(name);
  const begun = new PlaceNames<KnownPlace>();
  for (const town of worthAGuess(guide, gazetteer.beginningWith(key, density.isInWineCountry)))
    begun.add(town, [town.name]);
  for (const district of gazetteer.districts.beginningWith(key))
    begun.add(district, [district.name, ...district.otherNames]);
  const exact = [...gazetteer.named(name), ...gazetteer.districts.withKey(key)];
  return [...guide.names.asTyped(name), ...fitting(exact, FIT.exact), ...begun.asTyped(name)];
};

const mistypedInGuide: Search = (guide, name) => guide.names.mistyped(name);

const mistypedAnywhere: Search = (guide, name) => {
  const { gazetteer, density } = guide;
  const key = placeKey(name);
  if (!mayBeMistyped(key) || key.length > LONGEST_DISTANT_SLIP) return [];
  const places = oneSlipFrom(key, LETTERS).flatMap((meant) => [
    ...gazetteer.withKey(meant),
    ...gazetteer.districts.withKey(meant),
  ]);
  const likely =
    key.length < SHORTEST_DISTANT_SLIP ? places.filter(density.isInWineCountry) : worthAGuess(guide, places);
  return fitting(likely, FIT.slip);
};

/** What the first reading that fits anything may be, of the places that lie where it says. */
function firstFound(guide: GuidePlaces, readings: Reading[], search: Search): Candidate[] {
  const { districts } = guide.gazetteer;
  const tried = new Map<string, Candidate[]>();
  for (const reading of readings) {
    const name = reading.towns.find((town) => !/\d/.test(town));
    if (!name) continue;
    if (!tried.has(name) && tried.size < MOST_NAMES_TRIED) tried.set(name, search(guide, name));
    // What follows the comma may be half typed.
    const qualifies = qualifierOf(districts, reading) ?? qualifierOf(districts, { area: reading.area })!;
    const found = tried.get(name)?.filter(({ place }) => qualifies(place)) ?? [];
    if (found.length > 0) return found;
  }
  return [];
}

/** A state by its abbreviation, or the states of a country that have wineries. */
function statesIn(guide: GuidePlaces, area: Area): KnownPlace[] {
  const own = guide.states.filter(({ areas }) => liesIn(areas[0]!, area));
  return own.length > 0 ? own : guide.gazetteer.districts.state(area);
}

/** Every place that fits the text as it was typed, some more than once. */
export function candidatesAsTyped(guide: GuidePlaces, typed: string): Candidate[] {
  const towns = locate(guide.gazetteer, typed, { guide });
  const borneOut = towns.some((town) => !town.byNameAlone);
  const located = towns.map((place) => ({
    place,
    fit: borneOut && place.byNameAlone ? FIT.beginning : FIT.exact,
  }));
  if (/\d/.test(typed)) {
    // A postal code or a street leaves no room for guesses.
    const settled = located.length > 0 ? located : guide.names.asTyped(typed);
    if (settled.length > 0) return settled;
  }
  const states = areasNamed(typed).flatMap((area) => statesIn(guide, area));
  return [...firstFound(guide, readingsOf(typed), asTyped), ...located, ...fitting(states, FIT.exact)];
}

/** Those that it is a slip for: the guide's own or, if `anywhere` and it has none, the world's. */
export function candidatesMistyped(guide: GuidePlaces, typed: string, anywhere: boolean): Candidate[] {
  const readings = readingsOf(typed);
  const own = [
    ...firstFound(guide, readings, mistypedInGuide),
    ...fitting(guide.codesBeside(typed), FIT.slip),
  ];
  return own.length === 0 && anywhere ? firstFound(guide, readings, mistypedAnywhere) : own;
}
