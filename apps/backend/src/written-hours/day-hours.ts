import { looksLikeSlip } from '@winery-guide/rules';
import { MINUTES_A_DAY, type Hours } from '@winery-guide/schemas';
import type { Verdict } from './clauses';
import { clockTime, type Span } from './span';
import { refuse } from './unreadable';

/** In order, with those that touch or repeat made one. */
function tidy(spans: Span[]): Span[] {
  const tidied: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = tidied.at(-1);
    if (!last || start > last.end) tidied.push({ start, end });
    else if (start === last.end) last.end = end;
    else if (start !== last.start || end !== last.end) refuse('a day is given twice');
  }
  return tidied;
}

export function hoursOf({ status, spans }: Verdict): Hours {
  if (status === 'doubt') return { inDoubt: true };
  const [first, second, third] = tidy(spans);
  if (third) refuse('a day has more than one break');
  if (first && (second ?? first).end - first.start > MINUTES_A_DAY) refuse('a day has more than 24 hours');
  const hours: Hours = {
    ...(first && { open: clockTime(first.start), close: clockTime((second ?? first).end) }),
    ...(first && second && { breakStart: clockTime(first.end), breakEnd: clockTime(second.start) }),
    ...(status === 'appointment' && { byAppointment: true }),
  };
  if (looksLikeSlip(hours)) refuse(`${hours.open}-${hours.close} looks like an am/pm slip`);
  return hours;
}
