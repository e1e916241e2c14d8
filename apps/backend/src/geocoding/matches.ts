import { FIT } from '@winery-guide/rules';
import { candidatesAsTyped, candidatesMistyped, type Candidate } from './candidates';
import type { GuidePlaces } from './guide-places';
import { kindOf } from './labels';
import type { WineriesAround } from './winery-density';

export type Match = Candidate & WineriesAround & { wineries: number };

/** How much more a winery counts for being close by. */
const CLOSE_WEIGHT = 10;
const MOST_WEIGHED = 100;
/** As in "the Finger Lakes region" and "Okanagan Valley". */
const ASIDES = /^the |( (ava|area|region|valley|wineries|wine( country| trail)?))+$/gi;

/** Counts the wineries around the likeliest few. One letter fits hundreds of places, and so does "San José". */
function weighed({ density }: GuidePlaces, candidates: Candidate[]): Match[] {
  return candidates
    .map(({ place, fit }) => ({
      place,
      fit,
      wineries: place.wineries ?? 0,
      near: Number(density.isInWineCountry(place)),
    }))
    .sort(
      (a, b) =>
        b.near - a.near ||
        a.fit - b.fit ||
        b.wineries - a.wineries ||
        b.place.population - a.place.population,
    )
    .slice(0, MOST_WEIGHED)
    .map(({ place, fit, wineries }) => ({ place, fit, wineries, ...density.around(place) }));
}

function matchesFor(guide: GuidePlaces, typed: string): Match[] {
  const matches = weighed(guide, candidatesAsTyped(guide, typed));
  if (matches.some(({ wineries }) => wineries > 0)) return matches;
  matches.push(...weighed(guide, candidatesMistyped(guide, typed, matches.length === 0)));
  if (matches.length > 0) return matches;
  return weighed(guide, candidatesAsTyped(guide, typed.replace(ASIDES, ''))).filter(
    ({ place, nearby }) => nearby > 0 || kindOf(place) === 'wineRegion' || kindOf(place) === 'lake',
  );
}

export function mostWineriesCloseFirst(a: Match, b: Match): number {
  const pull = ({ wineries, close, nearby }: Match): number =>
    CLOSE_WEIGHT * Math.max(wineries, close) + nearby;
  return pull(b) - pull(a) || b.wineries - a.wineries || b.place.population - a.place.population;
}

/** The guide's own places, then others near wineries, then slips of those, and last the rest of the world. */
function inSuggestedOrder(matches: Match[]): Match[] {
  const tier = ({ wineries, nearby, fit }: Match): number =>
    wineries + nearby === 0 ? 4 : Number(wineries === 0) + (fit < FIT.slip ? 0 : 2);
  return matches.sort(
    (a, b) => tier(a) - tier(b) || a.fit - b.fit || b.wineries - a.wineries || mostWineriesCloseFirst(a, b),
  );
}

/** For text that is still being typed. */
export function rankedWhileTyping(guide: GuidePlaces, typed: string): Match[] {
  return inSuggestedOrder(matchesFor(guide, typed));
}
