import { FIT } from '@winery-guide/rules';
import { MOST_SUGGESTIONS, type Place, type PlaceSuggestion } from '@winery-guide/schemas';
import { rankedWhenTyped } from './best-match';
import type { GuidePlaces, KnownPlace } from './guide-places';
import { kindOf, placeAt } from './labels';
import { rankedWhileTyping } from './matches';

/** Two places that read the same would be no choice at all. */
function firstFew<T>(
  places: KnownPlace[],
  answer: (place: KnownPlace) => T,
  readsAs: (answer: T) => string,
): T[] {
  const answers = new Map<string, T>();
  for (const place of places) {
    const next = answer(place);
    if (!answers.has(readsAs(next))) answers.set(readsAs(next), next);
    if (answers.size === MOST_SUGGESTIONS) break;
  }
  return [...answers.values()];
}

export function suggestionsFor(guide: GuidePlaces, typed: string): PlaceSuggestion[] {
  const suggestion = (place: KnownPlace): PlaceSuggestion => {
    const { precision, ...labelled } = placeAt(guide.gazetteer, place);
    const { wineries = 0 } = place;
    return {
      ...labelled,
      kind: kindOf(place),
      wineries,
      ...(wineries === 0 && { nearby: guide.density.around(place).nearby }),
    };
  };
  const places = typed ? rankedWhileTyping(guide, typed).map(({ place }) => place) : guide.towns;
  // A town and its wine region are two choices; a lake and its wine region are one.
  return firstFew(places, suggestion, ({ label, kind }) => `${label} ${kind === 'town'}`);
}

/** The place that is meant, then others. It is `guessed` if it has neither the name as typed nor wineries. */
export function placesMeant(guide: GuidePlaces, typed: string): { places: Place[]; guessed: boolean } {
  const matches = rankedWhenTyped(guide, typed);
  const [best] = matches;
  return {
    places: firstFew(
      matches.map(({ place }) => place),
      (place) => placeAt(guide.gazetteer, place),
      ({ label }) => label,
    ),
    guessed: !best || (best.fit !== FIT.exact && best.wineries === 0),
  };
}
