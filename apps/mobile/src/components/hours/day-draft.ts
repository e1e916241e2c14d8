import { readTime, readTimeAfter, readTimeRange, type Reader, type TimeRange } from '@winery-guide/rules';
import { faultsByField, hoursSchema, type Hours } from '@winery-guide/schemas';
import { UNREAD_TIME, writeRange, writeTime } from '@/components/form/TimeBox';
import type { Faults } from '@/components/form/fields/field';

export const DAY_KINDS = {
  open: 'Open',
  closed: 'Closed',
  allDay: 'All day',
  appointment: 'By appointment',
  inDoubt: 'Call ahead',
};
export type DayKind = keyof typeof DAY_KINDS;
export type TimeKey = 'open' | 'close' | 'breakStart' | 'breakEnd';

/** One day as it is being typed. Times stay while another kind is chosen, for a change of mind. */
export interface DayDraft extends Record<TimeKey, string> {
  kind: DayKind;
  withBreak: boolean;
}

export interface DayReading {
  /** Only when nothing is at fault. */
  hours?: Hours;
  faults: Faults;
  /** What has been understood so far. */
  times?: Partial<Record<TimeKey, string>>;
  /** What a range such as 8 to 10 could mean. */
  choices?: TimeRange[];
}

export const BLANK_DAY: DayDraft = {
  kind: 'open',
  withBreak: false,
  open: '',
  close: '',
  breakStart: '',
  breakEnd: '',
};

const UNTIMED: Partial<Record<DayKind, Hours>> = {
  closed: {},
  allDay: { open: '00:00', close: '00:00' },
  inDoubt: { inDoubt: true },
};

function kindOf({ open, close, breakStart, byAppointment, inDoubt }: Hours): DayKind {
  if (byAppointment) return 'appointment';
  if (!open) return inDoubt ? 'inDoubt' : 'closed';
  return open === close && !breakStart ? 'allDay' : 'open';
}

export function draftOfDay(hours: Hours, reader: Reader): DayDraft {
  const kind = kindOf(hours);
  return {
    kind,
    withBreak: Boolean(hours.breakStart),
    ...writeRange(kind === 'allDay' ? {} : hours, reader),
    breakStart: writeTime(hours.breakStart, reader),
    breakEnd: writeTime(hours.breakEnd, reader),
  };
}

export function readDay(draft: DayDraft): DayReading {
  const { kind, withBreak } = draft;
  if (UNTIMED[kind]) return { hours: UNTIMED[kind], faults: {} };

  const choices = readTimeRange(draft.open, draft.close);
  if (choices.length > 1) return { choices, faults: { close: 'Add am or pm, or choose below' } };
  const [range] = choices;
  const during = (typed: string): string | undefined =>
    range ? readTimeAfter(range.open, typed) : readTime(typed);
  const times = {
    ...range,
    ...(withBreak && { breakStart: during(draft.breakStart), breakEnd: during(draft.breakEnd) }),
  };

  const faults: Faults = {};
  const needsRange = kind === 'open' || `${draft.open}${draft.close}`.trim() !== '';
  for (const key of ['open', 'close', 'breakStart', 'breakEnd'] as const) {
    const needed = key.startsWith('break') ? withBreak && draft[key].trim() !== '' : needsRange;
    if (needed && !readTime(draft[key])) faults[key] = UNREAD_TIME;
  }
  if (Object.keys(faults).length > 0) return { times, faults };
  const hours = kind === 'appointment' ? { ...times, byAppointment: true } : times;
  const { error } = hoursSchema.safeParse(hours);
  return error ? { times, faults: faultsByField(error) } : { times, hours, faults };
}
