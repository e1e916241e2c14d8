import { quoted } from '../quoted';
import {
  gapBefore,
  namesDays,
  saysWhen,
  weekdaysOf,
  wordsIn,
  type Clause,
  type WrittenSeason,
} from './clauses';
import { UNDATED } from './dates';
import { GAP, isSeason, wordingOf } from './token';
import { refuse } from './unreadable';
import { EVERY_DAY } from './weekdays';

// How far a season or a "by appointment" reaches in everyday English.

const isOpen = ({ status }: Clause): boolean => status === 'open';
const coverDays = (clauses: Clause[], days: number[]): boolean =>
  days.every((day) =>
    clauses.some((clause) => clause.on.kind === 'week' && weekdaysOf(clause).includes(day)),
  );

/** "Daily 10-4, reservation required" is never open. "Sat 10-4, by appointment" may mean the other days. */
function spreadAppointment(clauses: Clause[]): Clause[] {
  const open = clauses.filter(isOpen);
  const last = clauses.findLast(({ spans }) => spans.length > 0);
  if (
    open.length > 0 &&
    last?.group.head.at(-1)?.kind === 'appointment' &&
    gapBefore(last.group) < GAP.line
  ) {
    refuse('it is unclear which days need an appointment');
  }
  const bare = clauses.filter(
    ({ status, spans, group }) => status === 'appointment' && spans.length === 0 && !saysWhen(group),
  );
  if (!bare[0]) return clauses;
  const others = clauses.filter((clause) => !bare.includes(clause));
  if (!last) return others.some(({ status }) => status === 'appointment') ? others : [bare[0], ...others];
  const always = bare.some(({ group }) =>
    group.head.some((word) => word.kind === 'appointment' && word.always),
  );
  if (!always && open.length > 0 && !coverDays(open, EVERY_DAY))
    refuse('it is unclear which days need an appointment');
  return others.map((clause) => (isOpen(clause) ? { ...clause, status: 'appointment' } : clause));
}

/** "May-Oct: Sat 10-5; Sun 12-5" has a heading, but "May-Oct Sat 10-5; Sun 12-5" may have Sundays all year. */
function isHeading({ group }: Clause): boolean {
  const words = wordsIn(group);
  return words[group.before.findLastIndex(isSeason) + 1]?.gap !== GAP.none && isSeason(words[0]);
}

function carrySeasons(clauses: Clause[]): Clause[] {
  const unclear = (): never => refuse('it is unclear which days belong to the season');
  const leads = ({ season, group, status }: Clause): boolean =>
    season !== undefined &&
    group.before.some(isSeason) &&
    (status === 'open' || !group.before.every(isSeason) || group.head.length > 1);
  const [lastLead, lastTimes] = [
    clauses.findLastIndex(leads),
    clauses.findLastIndex(({ spans }) => spans.length > 0),
  ];
  const allYear: Clause[] = [];
  let lead: Clause | undefined;

  return clauses.map((clause, index) => {
    if (leads(clause) && clause.group !== lead?.group) lead = clause;
    // In "Fri 12-6, Sat 11-6 (May-Oct)" the season may be Friday's too.
    else if (
      clause.season &&
      isOpen(clause) &&
      allYear.length > 0 &&
      !clause.season.names.includes('all year') &&
      !coverDays(allYear, weekdaysOf(clause))
    )
      unclear();
    if (clause.season || clause.on.kind === 'dates' || clause.on.kind === 'holidays') return clause;
    if (!lead) {
      if (isOpen(clause)) allYear.push(clause);
      return clause;
    }
    if (clause.group !== lead.group && gapBefore(clause.group) === GAP.stop && index > lastLead) {
      if (clause.status === 'closed' && index > lastTimes && clause.group.before.length === 0) return clause;
      if (!isHeading(lead)) unclear();
    }
    return { ...clause, season: lead.season };
  });
}

/** "Summer Thu-Sun 10-6, winter 11-4" hardly means every day in winter. */
function checkSeasonsNameDays(clauses: Clause[]): void {
  const open = clauses.filter((clause) => isOpen(clause) && clause.on.kind === 'week');
  const named = open.filter(namesDays);
  if (
    open.every(({ season }) => season) &&
    named.length > 0 &&
    named.length < open.length &&
    !coverDays(named, EVERY_DAY)
  ) {
    refuse('a season does not say which days it is for');
  }
}

function dated(season: WrittenSeason): WrittenSeason | undefined {
  if (season.names.includes('all year')) return undefined;
  const usual = season.names.flatMap((name) => (name === 'summer' || name === 'winter' ? UNDATED[name] : []));
  return { ...season, ranges: [...season.ranges, ...usual] };
}

export function settleScope(written: Clause[], text: string): Clause[] {
  const spread = spreadAppointment(written);
  // "Call first" adds nothing to an appointment, but puts opening hours in doubt.
  const clauses = spread.some(isOpen)
    ? spread
    : spread.filter(({ status, group }) => status !== 'doubt' || saysWhen(group));
  const adrift = (clauses.length > 0 ? clauses : spread).find(
    ({ group, status }) =>
      !saysWhen(group) &&
      (group !== clauses[0]?.group ||
        (group.head[0]?.kind === status && status !== 'appointment' && clauses.length > 1)),
  );
  if (adrift) refuse(`${quoted(wordingOf(adrift.group.head, text))} does not say which days it is for`);
  const settled = carrySeasons(clauses).map((clause) =>
    clause.season ? { ...clause, season: dated(clause.season) } : clause,
  );
  checkSeasonsNameDays(settled);
  return settled;
}
