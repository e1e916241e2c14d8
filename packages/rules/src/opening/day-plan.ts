import { minutesOf, minutesUntil, type DayHours, type Hours } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';

/** Minutes from the start of the day on which the hours begin; overnight, they pass 1440. */
export interface Span {
  start: number;
  end: number;
}

/** A day's hours, and the spans in which they count as open. */
export interface DayPlan {
  hours: Hours;
  spans: Span[];
}

export const CLOSED: DayPlan = { hours: {}, spans: [] };
export const IN_DOUBT: DayPlan = { hours: { inDoubt: true }, spans: [] };
const BY_APPOINTMENT: DayPlan = { hours: { byAppointment: true }, spans: [] };

function timedPlan(open: string, close: string, { breakStart, breakEnd, byAppointment }: Hours): DayPlan {
  const hours = { open, close, ...(breakStart && { breakStart, breakEnd }) };
  if (byAppointment) return { hours: { ...hours, byAppointment }, spans: [] };
  const start = minutesOf(open);
  const at = (time: string): number => start + minutesUntil(open, time);
  const spans =
    breakStart && breakEnd
      ? [
          { start, end: at(breakStart) },
          { start: at(breakEnd), end: at(close) },
        ]
      : [{ start, end: at(close) }];
  return { hours, spans };
}

// Most rooms keep the same few hours, and sharing their plans keeps a large guide small.
const sharedPlans = new LRUCache<string, DayPlan>({ max: 5000 });

export function planOf(hours: Hours): DayPlan {
  const { open, close, breakStart, breakEnd, byAppointment, inDoubt } = hours;
  if (inDoubt) return IN_DOUBT;
  if (!open || !close) return byAppointment ? BY_APPOINTMENT : CLOSED;
  const key = `${open}${close}${breakStart}${breakEnd}${byAppointment}`;
  let plan = sharedPlans.get(key);
  if (!plan) sharedPlans.set(key, (plan = timedPlan(open, close, hours)));
  return plan;
}

export function weekOf(hours: DayHours[]): DayPlan[] {
  const week = new Array<DayPlan>(7).fill(CLOSED);
  for (const day of hours) week[day.day] = planOf(day);
  return week;
}
