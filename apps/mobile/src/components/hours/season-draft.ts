import { allSeasons, asYearlyDay, nameYearlyDay, readMonthDay, type Reader } from '@winery-guide/rules';
import type { DayHours, MovingSeason, Schedule, Season, YearlyDay } from '@winery-guide/schemas';
import { writeMonthDay } from '@/components/form/DayBox';
import type { Report } from '@/components/form/fields/field';

/** A season's first or last day: a typed date, or the name of a day that moves together with its rule. */
export interface EndDraft {
  typed: string;
  moving?: YearlyDay;
}

export interface SeasonDraft {
  /** Tells seasons apart while others are added and removed. */
  key: number;
  from: EndDraft;
  to: EndDraft;
  hours: DayHours[];
}

export const NO_DAY: EndDraft = { typed: '' };

export function draftOfEnd(end: string | YearlyDay, reader: Reader): EndDraft {
  if (typeof end === 'string') return { typed: writeMonthDay(end, reader) };
  if (end.kind === 'date' && !end.name && !end.offset) return draftOfEnd(end.date, reader);
  return { typed: nameYearlyDay(end, reader), moving: end };
}

export function draftsOfSeasons(schedule: Partial<Schedule>, reader: Reader): SeasonDraft[] {
  return allSeasons(schedule).map(({ from, to, hours }, key) => ({
    key,
    from: draftOfEnd(from, reader),
    to: JSON.stringify(to) === JSON.stringify(from) ? NO_DAY : draftOfEnd(to, reader),
    hours,
  }));
}

function readEnd(
  { typed, moving }: EndDraft,
  report: (problem: string) => void,
): string | YearlyDay | undefined {
  if (moving) return moving;
  const { date, problem } = readMonthDay(typed);
  if (problem) report(problem);
  return date;
}

/** The seasons whose days can be read. */
export function readSeasons(
  drafts: SeasonDraft[],
  report?: Report,
): { seasons: Season[]; movingSeasons: MovingSeason[] } {
  const seasons: Season[] = [];
  const movingSeasons: MovingSeason[] = [];
  for (const [index, { hours, ...draft }] of drafts.entries()) {
    const read = (end: 'from' | 'to'): ReturnType<typeof readEnd> =>
      readEnd(draft[end], (problem) => report?.(`seasons.${index}.${end}`, problem));
    const from = read('from');
    const to = draft.to.typed.trim() ? read('to') : from;
    if (typeof from === 'string' && typeof to === 'string') seasons.push({ from, to, hours });
    else if (from && to) movingSeasons.push({ from: asYearlyDay(from), to: asYearlyDay(to), hours });
  }
  return { seasons, movingSeasons };
}
