import { formatZonedTime, type Pause, type Reader, type Visit } from '@winery-guide/rules';
import { START_ID } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { LegLine } from '@/components/trail/LegLine';
import { Fact } from '@/components/ui/Words';
import type { ShownDay } from '@/hooks/days';
import { useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { useReader } from '@/stores/clock';
import { formatGap, formatSpan } from '../wording';
import type { Row } from './rows';

export function describeWhen(
  { day, ground, now }: ShownDay,
  { id, winery, entry, tickedAt }: Row,
  reader: Reader,
): string {
  const timezone = winery?.timezone ?? ground.timezone;
  const time = (instant: number): string => formatZonedTime(timezone, instant, reader);
  if (tickedAt !== undefined) return `Left at ${time(tickedAt)}`;
  if (!entry) return day.skipped.includes(id) ? 'Skipped' : 'Not ticked off';
  if (!entry.times)
    return entry.winery && entry.verdict === 'closed' ? 'Left off your route' : 'Time not known';
  const { startsAt, endsAt } = entry.times;
  const open = endsAt <= now || (entry.leaveBy ?? endsAt) < endsAt;
  if (entry.current && startsAt <= now) return open ? 'Now' : `Now – ${time(endsAt)}`;
  return open ? time(startsAt) : formatSpan(timezone, startsAt, endsAt, reader);
}

export function Leg({
  shown,
  visit: { leg, times, bookedAt },
}: {
  shown: ShownDay;
  visit: Visit;
}): ReactElement {
  const reader = useReader();
  const { at } = shown.rest.outset;
  const setsOut = at > shown.now ? ` at ${formatZonedTime(shown.ground.timezone, at, reader)}` : '';
  const early = bookedAt && times && times.startsAt > times.arrivesAt && times.arrivesAt > shown.now;
  const remark = dotted(
    leg?.fromId === START_ID && `from ${shown.day.from?.label ?? 'your place'}${setsOut}`,
    early ? `${formatGap(times.arrivesAt, times.startsAt)} to spare` : undefined,
  );
  return <LegLine drive={leg?.drive} finding={shown.findingDrives} remark={remark} />;
}

export function LeaveBy({
  shown,
  entry: { leaveBy, winery },
}: {
  shown: ShownDay;
  entry: Visit | Pause;
}): ReactElement | null {
  const reader = useReader();
  const { primary } = useColors();
  if (leaveBy === undefined) return null;
  const time = formatZonedTime(winery?.timezone ?? shown.ground.timezone, leaveBy, reader);
  return (
    <Fact icon="bell-outline" color={primary}>
      {leaveBy <= shown.now ? 'Leave now for your booking' : `Leave by ${time}`}
    </Fact>
  );
}
