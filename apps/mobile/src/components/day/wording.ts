import {
  MINUTE_MS,
  describeDay,
  formatDuration,
  formatTime,
  formatZonedTime,
  instantAt,
  localDate,
  localTime,
  type Pause,
  type Reader,
  type StopChange,
  type WineryDay,
  type WineryHours,
} from '@winery-guide/rules';
import { nameDay } from '@/components/form/WhenPicker';
import type { ShownDay } from '@/hooks/days';

const LUNCH_HOURS = { from: '11:30', to: '15:00' };

export function formatGap(from: number, to: number): string {
  return formatDuration(Math.round((to - from) / MINUTE_MS));
}

/** "10 AM – 10:45 AM", naming the zone once when it is not the reader's. */
export function formatSpan(timezone: string, from: number, to: number, reader: Reader): string {
  return `${formatTime(localTime(timezone, from), reader)} – ${formatZonedTime(timezone, to, reader)}`;
}

export function hoursThatDay(winery: WineryHours, date: string, reader: Reader): string {
  return describeDay(winery, instantAt(winery.timezone, date, '12:00'), reader);
}

export function dayName({ day, ground, now }: ShownDay, reader: Reader): string {
  return nameDay(day.date, localDate(ground.timezone, now), reader);
}

export function breakName({ times }: Pick<Pause, 'times'>, timezone: string): string {
  const overlaps =
    times &&
    localTime(timezone, times.endsAt) > LUNCH_HOURS.from &&
    localTime(timezone, times.startsAt) < LUNCH_HOURS.to;
  return overlaps ? 'Lunch break' : 'Break';
}

const WITHOUT_HOURS: Record<WineryDay['otherwise'], string> = {
  closed: 'closed',
  appointment: 'by appointment',
  inDoubt: 'in doubt',
  unlisted: 'not listed',
};

export function describeChange(change: StopChange, reader: Reader): string {
  if (change.kind === 'gone') {
    return change.name
      ? `${change.name} is no longer in the guide, so it is left out.`
      : 'A winery that this day names is not in the guide, so it is left out.';
  }
  const { name, timezone } = change.winery;
  if (change.kind === 'back') return `${name} is back in the guide, and in your day.`;
  const hours = ({ spans, otherwise }: WineryDay): string =>
    spans.map(({ opensAt, closesAt }) => formatSpan(timezone, opensAt, closesAt, reader)).join(' and ') ||
    WITHOUT_HOURS[otherwise];
  return `${name} changed its hours for this day: now ${hours(change.is)}, was ${hours(change.was)}.`;
}
