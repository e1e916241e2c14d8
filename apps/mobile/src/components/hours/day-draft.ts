import { readTime, type Reader } from '@winery-guide/rules';
import { dayHoursSchema, faultsByField, type DayHours } from '@winery-guide/schemas';
import { UNREAD_TIME, writeTime } from '@/components/form/TimeBox';
import type { Faults } from '@/components/form/fields/field';

export const DAY_KINDS = { open: 'Open', closed: 'Closed', allDay: 'All day', appointment: 'By appointment' };
export type DayKind = keyof typeof DAY_KINDS;
export type TimeKey = 'open' | 'close' | 'breakStart' | 'breakEnd';

/** One day as it is being typed. Times stay while another kind is chosen, for a change of mind. */
export interface DayDraft extends Record<TimeKey, string> {
  kind: DayKind;
  withBreak: boolean;
}

const ALL_DAY = { open: '00:00', close: '00:00' };

function kindOf({ open, close, breakStart, byAppointment }: DayHours): DayKind {
  if (byAppointment) return 'appointment';
  if (!open) return 'closed';
  return open === close && !breakStart ? 'allDay' : 'open';
}

export function draftOfDay(hours: DayHours, reader: Reader): DayDraft {
  const kind = kindOf(hours);
  const write = (key: TimeKey): string => (kind === 'allDay' ? '' : writeTime(hours[key], reader));
  return {
    kind,
    withBreak: Boolean(hours.breakStart),
    open: write('open'),
    close: write('close'),
    breakStart: write('breakStart'),
    breakEnd: write('breakEnd'),
  };
}

export function readDay(day: number, draft: DayDraft): { hours?: DayHours; faults: Faults } {
  const { kind, withBreak } = draft;
  if (kind === 'closed') return { hours: { day }, faults: {} };
  if (kind === 'allDay') return { hours: { day, ...ALL_DAY }, faults: {} };

  const hours: DayHours = kind === 'appointment' ? { day, byAppointment: true } : { day };
  const faults: Faults = {};
  const keys: TimeKey[] = withBreak ? ['open', 'close', 'breakStart', 'breakEnd'] : ['open', 'close'];
  for (const key of keys) {
    const time = readTime(draft[key]);
    const required = kind === 'open' && !key.startsWith('break');
    if (time) hours[key] = time;
    else if (required || draft[key].trim() !== '') faults[key] = UNREAD_TIME;
  }
  if (Object.keys(faults).length > 0) return { faults };
  const { error } = dayHoursSchema.safeParse(hours);
  return error ? { faults: faultsByField(error) } : { hours, faults };
}
