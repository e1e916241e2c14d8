import {
  MINUTE_MS,
  SHORT_WAIT_MINUTES,
  dayOfDate,
  formatZonedTime,
  holidayCaveat,
  type OpeningTone,
  type Reader,
  type Verdict,
  type Visit,
  type WineryHours,
} from '@winery-guide/rules';
import type { ReactElement } from 'react';
import type { GlyphName } from '@/components/ui/Glyph';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { formatGap, hoursThatDay } from './wording';

export const VERDICTS: Record<
  Verdict,
  { icon: GlyphName; tone: OpeningTone; ink: 'open' | 'primary' | 'caution' | 'error' | 'onSurfaceVariant' }
> = {
  open: { icon: 'check-circle', tone: 'open', ink: 'open' },
  booked: { icon: 'bookmark-check-outline', tone: 'appointment', ink: 'primary' },
  closesDuring: { icon: 'timer-sand', tone: 'closing', ink: 'caution' },
  lateForBooking: { icon: 'clock-alert-outline', tone: 'closing', ink: 'error' },
  bookedClosed: { icon: 'alert-circle', tone: 'closed', ink: 'error' },
  closed: { icon: 'close-circle', tone: 'closed', ink: 'error' },
  appointment: { icon: 'calendar-account-outline', tone: 'appointment', ink: 'caution' },
  inDoubt: { icon: 'help-circle-outline', tone: 'unknown', ink: 'onSurfaceVariant' },
  unlisted: { icon: 'help-circle-outline', tone: 'unknown', ink: 'onSurfaceVariant' },
  untimed: { icon: 'clock-outline', tone: 'unknown', ink: 'onSurfaceVariant' },
};

const SHORT_WAIT_MS = SHORT_WAIT_MINUTES * MINUTE_MS;

function waitOf({ verdict, times, leg }: Visit): number {
  const wait = verdict === 'open' && times ? times.startsAt - times.arrivesAt : 0;
  // Nobody stands for hours at the day's first door: they set out later.
  return leg || wait <= SHORT_WAIT_MS ? wait : 0;
}

export function describeVerdict(visit: Visit, date: string, reader: Reader): string {
  const { winery, verdict, current, closesAt, bookedAt } = visit;
  const { arrivesAt = 0, startsAt = 0, endsAt = 0 } = visit.times ?? {};
  const time = (instant = 0): string => formatZonedTime(winery.timezone, instant, reader);
  switch (verdict) {
    case 'open':
      return waitOf(visit) > 0
        ? `Opens at ${time(startsAt)} · ${formatGap(arrivesAt, startsAt)} wait`
        : `Open ${current ? 'now' : 'then'} · Closes at ${time(closesAt)}`;
    case 'closesDuring':
      return `Closes at ${time(closesAt)}, which leaves you ${formatGap(startsAt, endsAt)}`;
    case 'booked':
      return `Booked at ${time(bookedAt)}`;
    case 'bookedClosed':
      return `Booked at ${time(bookedAt)}, but its hours say closed. Call to check.`;
    case 'lateForBooking':
      return `${formatGap(bookedAt ?? 0, arrivesAt)} late for your ${time(bookedAt)} booking`;
    case 'untimed':
      return bookedAt ? `Booked at ${time(bookedAt)}` : `Hours: ${hoursThatDay(winery, date, reader)}`;
    case 'closed':
      return closesAt ? `Closed from ${time(closesAt)}, before you can get there` : 'Closed all day';
    case 'appointment':
      return 'Needs an appointment';
    case 'inDoubt':
      return 'Call ahead';
    case 'unlisted':
      return 'Hours not listed';
  }
}

export function HolidayLine({ winery, date }: { winery: WineryHours; date: string }): ReactElement | null {
  const { caution } = useColors();
  const caveat = holidayCaveat(winery, dayOfDate(date), useReader());
  return caveat ? (
    <Fact icon="calendar-star" color={caution}>
      {caveat}
    </Fact>
  ) : null;
}

/** What the visitor will find at a stop. */
export function VerdictLine({ visit, date }: { visit: Visit; date: string }): ReactElement {
  const colors = useColors();
  const { verdict, winery } = visit;
  const wait = waitOf(visit);
  const { icon, ink } = VERDICTS[verdict];
  return (
    <>
      <Fact icon={wait > 0 ? 'clock-outline' : icon} color={colors[wait > SHORT_WAIT_MS ? 'caution' : ink]}>
        {describeVerdict(visit, date, useReader())}
      </Fact>
      <HolidayLine winery={winery} date={date} />
    </>
  );
}
