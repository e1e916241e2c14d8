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

export function mainTowns<T extends PlaceSuggestion>(places: readonly T[]): T[] {
  const towns = places.filter(({ kind }) => kind === 'town');
  return towns.sort(mostWineriesFirst).slice(0, MOST_SUGGESTIONS);
}

/** Suggests those of the places that fit what is typed, and the main towns while nothing is. */
export function suggesterOf(places: readonly PlaceSuggestion[]): (typed: string) => PlaceSuggestion[] {
  const names = new PlaceNames<PlaceSuggestion>();
  for (const place of places) names.add(place, [place.label]);
  return (typed) => {
    if (typed.trim() === '') return mainTowns(places);
    const found = names.find(typed);
    return (found.length > 0 ? found : names.find(typed.replace(STATE_AT_END, '')))
      .filter(({ place }) => place.kind !== 'postalCode' || /\d/.test(typed))
      .sort((a, b) => a.fit - b.fit || mostWineriesFirst(a.place, b.place))
      .slice(0, MOST_SUGGESTIONS)
      .map(({ place }) => place);
  };
}
