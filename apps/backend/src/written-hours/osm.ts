import { MINUTES_A_DAY } from '@winery-guide/schemas';
import { quoted } from '../quoted';
import { gapBefore, saysWhen, shutsSeason, weekdaysOf, type Clause, type Verdict } from './clauses';
import { hoursOf } from './day-hours';
import type { Dialect } from './dialect';
import type { Group } from './grouping';
import { spanBetween } from './span';
import { GAP } from './token';
import { refuse } from './unreadable';
import { EVERY_DAY } from './weekdays';
import { isWithin } from './year';

// In OpenStreetMap's syntax, order and punctuation decide everything: after ";" a rule replaces the earlier
// ones on its days, and after "," it adds to them.

const OSM_WORDS =
  /\b(?:Mo|Tu|We|Th|Fr|Sa|Su|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|PH|easter|off|closed|open|unknown)(?![a-z])|"[^"]*"/g;

export function isOsmSyntax(text: string, groups: Group[]): boolean {
  const inOsmOrder = ({ head, after }: Group): boolean =>
    after.length === 0 &&
    head.every((word) => word.kind !== 'times' || /^(\d\d:[0-5]\d){2}$/.test(word.from + word.to));
  return (
    !text.startsWith('"') && /^[-\d:,;|/[\] ]*$/.test(text.replace(OSM_WORDS, '')) && groups.every(inOsmOrder)
  );
}

/** A comment makes the state unknown, which only "by appointment" leaves readable. */
function checkComments(text: string): void {
  const unclear = text
    .match(/(?:open )?"[^"]*"/g)
    ?.find(
      (comment) => !/^"(?:or )?(?:by |on )?(?:appointment|appt|reservation)s?(?: only)?"$/i.test(comment),
    );
  if (unclear) refuse(`${quoted(unclear.replaceAll('"', ''))} is not understood`);
}

/** The order in which a room's own rules win, whatever order they were written in. */
const STRENGTH = { week: 0, monthly: 1, dates: 2, holidays: 2 };

const adds = ({ group, spans }: Clause): boolean => gapBefore(group) === GAP.comma && spans.length > 0;

function checkOrder(earlier: Clause, later: Clause): void {
  const bothClose = earlier.status === 'closed' && later.status === 'closed';
  if (STRENGTH[later.on.kind] < STRENGTH[earlier.on.kind] && !bothClose)
    refuse('a later rule overrides a holiday or a single day');
  if (later.on.kind !== 'week' && adds(later)) refuse('a day is given twice');

  if (later.on.kind === 'monthly' && shutsSeason(earlier)) refuse('a monthly day overrides a closed season');

  // A rule for Saturday cuts Friday's night short at midnight. Whether the writer meant that is anyone's guess.
  const meetsNight = (day: number): boolean =>
    weekdaysOf(later).some((other) => other === (day + 1) % 7 || other === day);
  const runsOn = earlier.spans.some(({ end }) => end > MINUTES_A_DAY);
  if (runsOn && !(adds(later) && later.status === 'open') && weekdaysOf(earlier).some(meetsNight)) {
    refuse("hours past midnight clash with the next day's");
  }
}

function apply(before: Verdict | undefined, clause: Clause): Verdict {
  if (!before || before.status === 'closed' || !adds(clause)) return clause;
  if (before.status !== clause.status) refuse('a day is given twice');
  return { status: clause.status, spans: [...before.spans, ...clause.spans] };
}

export const osm: Dialect = {
  readSpan: spanBetween,
  settle(clauses, text) {
    checkComments(text);
    // An am/pm slip also runs past midnight, and is the better reason to give.
    clauses.forEach(hoursOf);
    for (const [index, later] of clauses.entries()) {
      const [first, second] = later.group.head;
      if ((index > 0 && !saysWhen(later.group)) || (first?.kind === 'appointment' && second))
        refuse('a part does not say which days it is for');
      for (const earlier of clauses.slice(0, index))
        if (earlier.group !== later.group) checkOrder(earlier, later);
    }
    return clauses;
  },
  amend: (_usual, exception) => exception,
  weekIn(part, clauses) {
    const inForce = clauses.filter(({ season }) => !season || isWithin(part, season.ranges));
    return EVERY_DAY.map((day) =>
      inForce.filter((clause) => weekdaysOf(clause).includes(day)).reduce(apply, undefined),
    );
  },
};
