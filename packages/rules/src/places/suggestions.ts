import { MOST_SUGGESTIONS, type PlaceSuggestion } from '@winery-guide/schemas';
import { meanPoint, PlaceGroups, type Whereabouts } from './groups';
import { PlaceNames } from './names';

/** As in "Hector, New York" and "Hector NY". */
const STATE_AT_END = /,.*| [a-z]{2}\s*$/i;

/** The towns and postal codes of some wineries, as far as they can be told without a gazetteer. */
export function placesOf(wineries: Iterable<Whereabouts>): PlaceSuggestion[] {
  const groups = new PlaceGroups();
  for (const winery of wineries) groups.add(winery);
  return groups.all.map(({ town, postalCode, wineries }) => ({
    ...meanPoint(wineries),
    label: [town, postalCode].filter(Boolean).join(' '),
    kind: postalCode ? 'postalCode' : 'town',
    wineries: wineries.length,
  }));
}

function mostWineriesFirst(a: PlaceSuggestion, b: PlaceSuggestion): number {
  return b.wineries - a.wineries || (a.label < b.label ? -1 : 1);
}

function mainTowns(places: readonly PlaceSuggestion[]): PlaceSuggestion[] {
  const towns = places.filter(({ kind }) => kind === 'town');
  return towns.sort(mostWineriesFirst).slice(0, MOST_SUGGESTIONS);
}

/** Suggests those of the places that fit what is typed, and the main towns while nothing is. */
export function suggesterOf(places: readonly PlaceSuggestion[]): (typed: string) => PlaceSuggestion[] {
  const names = new PlaceNames<PlaceSuggestion>();
  for (const place of places) names.add(place, [place.label]);
  return (typed) => {
    if (typed.trim() === '') return mainTowns(places);
    const tries = [typed, typed.replace(STATE_AT_END, '')];
    const found = [...tries.map((text) => names.asTyped(text)), ...tries.map((text) => names.mistyped(text))];
    return (found.find(({ length }) => length > 0) ?? [])
      .filter(({ place }) => place.kind !== 'postalCode' || /\d/.test(typed))
      .sort((a, b) => a.fit - b.fit || mostWineriesFirst(a.place, b.place))
      .slice(0, MOST_SUGGESTIONS)
      .map(({ place }) => place);
  };
}
