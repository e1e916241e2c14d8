import { isBreak, type DayPlan } from './plan';

/** What a link says. It may leave the date and start to the device that opens it. */
export interface LinkedDay
  extends Partial<Pick<DayPlan, 'date' | 'start'>>, Pick<DayPlan, 'stayMinutes' | 'steps'> {
  trailId?: string;
}

/** The path that opens a day on any device. The place that it starts from is the visitor's own, and is left out. */
export function dayLink({ date, start, stayMinutes, steps, trailId }: LinkedDay): string {
  const stops: string[] = [];
  const stays: string[] = [];
  const breaks: string[] = [];
  for (const step of steps) {
    const { id, bookedAt, minutes = stayMinutes } = step;
    if (isBreak(step)) {
      breaks.push(`${stops.length}:${minutes}`);
      continue;
    }
    stops.push(bookedAt ? `${id}@${bookedAt}` : id);
    if (minutes !== stayMinutes) stays.push(`${stops.length}:${minutes}`);
  }
  const params = { date, start, stay: stayMinutes, stops, stays, breaks, trail: trailId };
  const given = Object.entries(params).filter(([, value = '']) => String(value) !== '');
  return `/day?${given.map(([name, value]) => `${name}=${value}`).join('&')}`;
}
