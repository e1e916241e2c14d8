import {
  MOST_STOPS_ORDERED_EXACTLY,
  bestOrder,
  formatZonedTime,
  restOfDay,
  stopToSkip,
  threatsOf,
  visitsOf,
  type Reader,
  type Visit,
} from '@winery-guide/rules';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { CallButton } from '@/components/winery/CallButton';
import type { ShownDay } from '@/hooks/days';
import { useReader } from '@/stores/clock';
import { skip, takeBestOrder } from './acts';
import { formatGap } from './wording';
import { Answer, Notice } from './Notice';

function describeThreat(
  { winery, verdict, times, bookedAt = 0, closesAt = 0 }: Visit,
  reader: Reader,
): string {
  const { name, timezone } = winery;
  const closing = formatZonedTime(timezone, closesAt, reader);
  return verdict === 'lateForBooking' && times
    ? `You would be ${formatGap(bookedAt, times.arrivesAt)} late for your ${formatZonedTime(timezone, bookedAt, reader)} booking at ${name}.`
    : `${name} closes at ${closing}, ${verdict === 'closesDuring' ? 'during your visit' : 'before you would get there'}.`;
}

function offerToReorder({ day, ground, now, rest }: ShownDay, threat: Visit): string | undefined {
  // This runs every minute, so a longer search waits for the Best order button.
  if (visitsOf(rest).length > MOST_STOPS_ORDERED_EXACTLY) return undefined;
  const [remaining] = threatsOf(restOfDay(bestOrder(day, ground, now), ground, now));
  if (!remaining) return 'Reorder to fit';
  return threat.bookedAt && !remaining.bookedAt ? 'Reorder to keep it' : undefined;
}

/** Warns of the booking or closing time that is under threat, and offers a way out. */
export function Lateness({ shown, onAppear }: { shown: ShownDay; onAppear(): void }): ReactElement | null {
  const reader = useReader();
  const { day, ground, now, rest } = shown;
  const [threat] = threatsOf(rest);
  const toSkip = useMemo(() => stopToSkip(day, ground, now), [day, ground, now]);
  const reorder = useMemo(() => threat && offerToReorder(shown, threat), [shown, threat]);

  const appear = useEffectEvent(onAppear);
  const threatenedId = threat?.step.id;
  useEffect(() => {
    if (threatenedId) appear();
  }, [threatenedId]);

  if (!threat) return null;
  return (
    <Notice icon="clock-alert-outline" lines={[describeThreat(threat, reader)]}>
      {reorder && <Answer label={reorder} onPress={() => takeBestOrder(shown)} />}
      {toSkip && <Answer label={`Skip ${toSkip.winery.name}`} onPress={() => skip(shown, toSkip)} />}
      {!reorder && !toSkip && threat.verdict === 'lateForBooking' && (
        <CallButton winery={threat.winery} emphasis="plain" />
      )}
    </Notice>
  );
}
