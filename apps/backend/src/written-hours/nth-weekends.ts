import { GAP, isA, isWhat, isWhen, type Token } from './token';
import { refuse } from './unreadable';
import type { NthWeekday } from './weekdays';

const [SATURDAY, SUNDAY] = [6, 0];
const MIDWEEK = [2, 3];

const unclear = (): never => refuse('it is unclear which days belong to that weekend');

function daysOf(counts: NthWeekday['nth'][], weekdays: number[], { start, end }: Token): Token {
  if (weekdays.some((day) => MIDWEEK.includes(day))) unclear();
  const days = counts.flatMap((nth) => weekdays.map((weekday) => ({ nth, weekday, ofWeekend: true })));
  return { kind: 'monthly', days, start, end };
}

/** "Third weekend" is its Saturday and Sunday, unless it says which: "Third weekend: Fri 4-7, Sat 12-5". */
export function spellOutWeekends(tokens: Token[]): Token[] {
  const spelled: Token[] = [];
  let heading: NthWeekday['nth'][] | undefined;
  for (const [index, token] of tokens.entries()) {
    if (token.kind === 'weekends') {
      const before = spelled.findLastIndex((earlier) => !isA('filler')(earlier));
      const [last, next] = [
        spelled[before],
        tokens.slice(index + 1).find((later) => isWhen(later) || isWhat(later)),
      ];
      heading = !isA('days', 'except', 'closed')(last) && next?.kind === 'days' ? token.counts : undefined;
      // "Sunday of the third weekend". In "Sat & Sun of…" the Saturday must not be left to hold every week.
      const loose = spelled
        .slice(spelled.findLastIndex(isWhat) + 1)
        .some((earlier) => earlier !== last && earlier.kind === 'days');
      if (loose) unclear();
      if (last?.kind === 'days') spelled[before] = daysOf(token.counts, last.days, last);
      else if (!heading) spelled.push(daysOf(token.counts, [SATURDAY, SUNDAY], token));
    } else if (heading && token.kind === 'days') {
      const mark = tokens[index - 1];
      if (mark?.kind === 'gap' && mark.strength === GAP.stop) unclear();
      spelled.push(daysOf(heading, token.days, token));
    } else spelled.push(token);
  }
  return spelled;
}
