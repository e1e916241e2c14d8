import {
  MOST_STOPS_ORDERED_EXACTLY,
  bestOrder,
  changesOf,
  formatZonedTime,
  restOfDay,
  seeAll,
  stopToSkip,
  threatsOf,
  visitsOf,
  type Reader,
  type Visit,
} from '@winery-guide/rules';
import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import type { GlyphName } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Fact } from '@/components/ui/Words';
import type { ShownDay } from '@/hooks/days';
import { useAnnouncement } from '@/lib/device/announce';
import { RADIUS, space, useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { saveDay } from '@/stores/days';
import { skip } from './acts';
import { takeBestOrder } from './DayTools';
import { describeChange, formatGap } from './wording';

function Notice({
  icon,
  lines,
  children,
}: {
  icon: GlyphName;
  lines: string[];
  children: ReactNode;
}): ReactElement {
  const { caution, cautionContainer } = useColors();
  useAnnouncement(lines.join(' '));
  return (
    <View style={[styles.notice, { backgroundColor: cautionContainer }]}>
      <View role="status" style={layout.tight}>
        {lines.map((line) => (
          <Fact key={line} icon={icon} color={caution}>
            {line}
          </Fact>
        ))}
      </View>
      <View style={styles.answers}>{children}</View>
    </View>
  );
}

/** What has changed under a day since the visitor last looked. */
export function Changes({ shown: { day, ground, rest } }: { shown: ShownDay }): ReactElement | null {
  const reader = useReader();
  const changes = changesOf(day, ground).filter(({ kind }) => rest.phase !== 'over' || kind === 'gone');
  const lines = new Set([
    ...(day.linkFaults ?? []),
    ...changes.map((change) => describeChange(change, reader)),
  ]);
  if (lines.size === 0) return null;
  return (
    <Notice icon="bell-outline" lines={[...lines]}>
      <Action
        label="Got it"
        style={styles.answer}
        onPress={() => saveDay({ ...day, seen: seeAll(day, ground), linkFaults: undefined })}
      />
    </Notice>
  );
}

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

/** Warns of the booking or closing time that is under threat, and offers a way out. */
export function Lateness({ shown, onAppear }: { shown: ShownDay; onAppear(): void }): ReactElement | null {
  const reader = useReader();
  const { day, ground, now, rest } = shown;
  const { threat, toSkip, orderHelps } = useMemo(() => {
    const [threat] = threatsOf(rest);
    const searchable = threat && visitsOf(rest).length <= MOST_STOPS_ORDERED_EXACTLY;
    return {
      threat,
      toSkip: stopToSkip(day, ground, now),
      orderHelps: searchable && threatsOf(restOfDay(bestOrder(day, ground, now), ground, now)).length === 0,
    };
  }, [day, ground, now, rest]);

  const appear = useEffectEvent(onAppear);
  const threatenedId = threat?.step.id;
  useEffect(() => {
    if (threatenedId) appear();
  }, [threatenedId]);

  if (!threat) return null;
  return (
    <Notice icon="clock-alert-outline" lines={[describeThreat(threat, reader)]}>
      {orderHelps && (
        <Action label="Reorder to fit" style={styles.answer} onPress={() => takeBestOrder(shown)} />
      )}
      {toSkip && (
        <Action
          label={`Skip ${toSkip.winery.name}`}
          style={styles.answer}
          onPress={() => skip(shown, toSkip)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: RADIUS },
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  answer: { marginBottom: -space.sm, paddingHorizontal: space.sm, flexShrink: 1 },
});
