import { FIT, inSameArea } from '@winery-guide/rules';
import { candidatesAsTyped, candidatesMistyped, type Candidate } from './candidates';
import type { GuidePlaces } from './guide-places';
import { kindOf } from './labels';
import type { WineriesAround } from './winery-density';

export type Match = Candidate & WineriesAround & { wineries: number };

/** A winery close by counts for this many that are only in reach. */
const CLOSE_WEIGHT = 10;
const MOST_WEIGHED = 100;
const CITY_POPULATION = 100_000;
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
  if (matches.some(({ wineries, nearby, fit }) => wineries > 0 || (nearby > 0 && fit === FIT.exact)))
    return matches;
  matches.push(...weighed(guide, candidatesMistyped(guide, typed, matches.length === 0)));
  if (matches.length > 0) return matches;
  return weighed(guide, candidatesAsTyped(guide, typed.replace(ASIDES, ''))).filter(
    ({ place, nearby }) => nearby > 0 || kindOf(place) === 'wineRegion' || kindOf(place) === 'lake',
  );
}

function mostWineriesCloseFirst(a: Match, b: Match): number {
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

const isCity = ({ place }: Match): boolean => place.population >= CITY_POPULATION;
const isOwn = ({ wineries }: Match): boolean => wineries > 0;

/** The places of that very name, and those that it may be short for. */
function contendersAmong(matches: Match[]): Match[] {
  const exact = matches.filter(({ fit }) => fit === FIT.exact).sort(mostWineriesCloseFirst);
  // Boston is not the hamlet in Virginia, Oregon is not Oregon House, and Chicago is not Chicago Park.
  if (exact.some((match) => isOwn(match) && isCity(match)))
    return exact.filter(
      (match) => isOwn(match) || exact.some((own) => isOwn(own) && inSameArea(own.place, match.place)),
    );
  if (exact.some((match) => isOwn(match) || (isCity(match) && (match.nearby > 0 || 'kind' in match.place))))
    return exact;

  const nothingThere = exact.every(({ nearby }) => nearby === 0);
  const shortened = matches.filter(
    ({ place, fit, wineries, close }) =>
      fit === FIT.firstWords && (wineries + close > 0 || kindOf(place) === 'wineRegion'),
  );
  const begun =
    nothingThere && !shortened.some(isOwn)
      ? matches.filter((match) => isOwn(match) && match.fit < FIT.slip).slice(0, 1)
      : [];
  return [...exact, ...shortened, ...begun];
}

/** For finished text: the place that is meant, then the others. */
export function rankedWhenTyped(guide: GuidePlaces, typed: string): Match[] {
  // Half a postal code is no place, and nor is half the name of one far from the wineries.
  const matches = rankedWhileTyping(guide, typed).filter(({ place, fit, wineries, nearby }) =>
    kindOf(place) === 'postalCode' ? fit === FIT.exact : fit !== FIT.beginning || wineries + nearby > 0,
  );
  const contenders = contendersAmong(matches);
  const [leader] = contenders.toSorted(mostWineriesCloseFirst);
  if (!leader) return matches;

  // Sonoma is the town, though the county around it has more wineries.
  const best =
    contenders.find(({ place }) => kindOf(place) === 'town' && inSameArea(place, leader.place)) ?? leader;
  const isAlternative = (match: Match): boolean =>
    match.fit === FIT.exact || (isOwn(match) && (match.fit === FIT.firstWords || best.nearby === 0));
  return [best, ...matches.filter(isAlternative)];
}
