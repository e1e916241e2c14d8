import { FIT, inSameArea } from '@winery-guide/rules';
import type { GuidePlaces } from './guide-places';
import { kindOf } from './labels';
import { mostWineriesCloseFirst, rankedWhileTyping, type Match } from './matches';

const CITY_POPULATION = 100_000;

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
    kindOf(place) === 'postalCode'
      ? [FIT.exact, FIT.slip].includes(fit)
      : fit !== FIT.beginning || wineries + nearby > 0,
  );
  const contenders = contendersAmong(matches);
  const [leader] = contenders.toSorted(mostWineriesCloseFirst);
  if (!leader) return matches;

  // Sonoma is the town, though the county around it has more wineries.
  const [best = leader] = contenders
    .filter(({ place }) => kindOf(place) === 'town' && inSameArea(place, leader.place))
    .sort((a, b) => a.fit - b.fit || b.wineries - a.wineries);
  const isAlternative = (match: Match): boolean =>
    match.fit === FIT.exact || (isOwn(match) && (match.fit === FIT.firstWords || best.nearby === 0));
  return [best, ...matches.filter(isAlternative)];
}
