import { looksLikeSlip } from '@winery-guide/rules';
import { scheduleSchema, type DayHours, type Schedule, type Season } from '@winery-guide/schemas';
import { daysIn } from './dates';
import type { DayFindings, YearFindings } from './library';
import { clockTime, type Span } from './span';
import { UnreadableHours } from './unreadable';

/** In order, with those that touch or repeat made one. */
function tidy(spans: Span[]): Span[] {
  const tidied: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = tidied.at(-1);
    if (!last || start > last.end) tidied.push({ start, end });
    else if (start === last.end) last.end = end;
    else if (start !== last.start || end !== last.end) throw new UnreadableHours('a day is given twice');
  }
  return tidied;
}

function dayHoursOf(found: DayFindings, day: number, spans: Span[]): DayHours {
  const byAppointment =
    found.open.length === 0 && (found.byAppointment.length > 0 || found.anyTimeByAppointment);
  const slots = byAppointment ? found.byAppointment : found.open;
  const [first, second, third] = tidy(slots.flatMap((slot) => spans[slot] ?? []));
  if (third) throw new UnreadableHours('a day has more than one break');
  const hours: DayHours = {
    day,
    ...(first && { open: clockTime(first.start), close: clockTime((second ?? first).end) }),
    ...(first && second && { breakStart: clockTime(first.end), breakEnd: clockTime(second.start) }),
    ...(byAppointment && { byAppointment }),
  };
  if (looksLikeSlip(hours))
    throw new UnreadableHours(`${hours.open}-${hours.close} looks like an am/pm slip`);
  return hours;
}

/** Neighbouring parts of the year with the same week become one season, also across New Year. */
function seasonsOf(parts: (Season & { key: string })[]): (Season & { key: string })[] {
  const seasons: typeof parts = [];
  for (const part of parts) {
    const last = seasons.at(-1);
    if (last?.key === part.key) last.to = part.to;
    else seasons.push({ ...part });
  }
  const [first, ...rest] = seasons;
  const last = rest.at(-1);
  if (!first || last?.key !== first.key) return seasons;
  last.to = first.to;
  return rest;
}

export function scheduleOf(year: YearFindings, spans: Span[]): Schedule {
  const parts = year.map(({ from, to, week }) => {
    const hours = week.map((found, day) => dayHoursOf(found, day, spans));
    return { from, to, hours, key: JSON.stringify(hours) };
  });
  // The usual week is the one, closed ones aside, that holds for most of the year.
  const daysOfYear = (key: string): number =>
    parts.reduce((days, part) => days + (part.key === key ? daysIn(part) : 0), 0);
  const [usual] = parts
    .filter(({ hours }) => hours.some(({ open, byAppointment }) => open ?? byAppointment))
    .sort((a, b) => daysOfYear(b.key) - daysOfYear(a.key));
  if (!usual) throw new UnreadableHours('they never open');

  const seasons = seasonsOf(parts).flatMap(({ key, ...season }) => (key === usual.key ? [] : season));
  const { data, error } = scheduleSchema.safeParse({
    hours: usual.hours,
    ...(seasons.length > 0 && { seasons }),
  });
  if (error) throw new UnreadableHours(`a room cannot hold them (${error.issues[0]?.message})`);
  return data;
}
