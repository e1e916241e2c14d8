import { formatZonedTime, type Reader, type Visit } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FootBar, footBar } from '@/components/trail/FootBar';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Muted } from '@/components/ui/Words';
import type { ShownDay } from '@/hooks/days';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { go, skip, tick } from './acts';
import { VerdictLine } from './VerdictLine';

function timeToMind(
  { rest, now }: ShownDay,
  { winery, times, current, leaveBy }: Visit,
  reader: Reader,
): string {
  const time = (instant: number): string => formatZonedTime(winery.timezone, instant, reader);
  const deadline = current ? leaveBy : rest.leaveBy;
  if (deadline !== undefined) return deadline > now ? `Leave by ${time(deadline)}` : 'Leave now';
  if (!times) return '';
  if (current) return times.endsAt > now ? `until ${time(times.endsAt)}` : '';
  return time(times.startsAt);
}

interface Props {
  shown: ShownDay;
  onShow(id: string): void;
  onPlanAgain(): void;
}

/** On the day itself: the stop to head for, and the three things that a passenger does about it. */
export function DayBar({ shown, onShow, onPlanAgain }: Props): ReactElement | null {
  const reader = useReader();
  const { phase, next, visited } = shown.rest;
  if (phase === 'coming') return null;
  if (phase === 'over' || (!next && visited.length === 0)) {
    return (
      <FootBar>
        <Muted style={footBar.action}>
          {phase === 'over' ? 'This day has passed.' : 'No stop is left today.'}
        </Muted>
        <Action label="Plan it again" icon="calendar-edit-outline" emphasis="filled" onPress={onPlanAgain} />
      </FootBar>
    );
  }
  if (!next) {
    return (
      <FootBar role="status">
        <Text variant="titleMedium" style={[layout.fill, layout.centered, styles.finished]}>
          That’s your day done. Get home safely.
        </Text>
      </FootBar>
    );
  }

  const { id, name } = next.winery;
  return (
    <FootBar>
      <Tap role="button" onPress={() => onShow(id)} style={styles.next}>
        <View style={layout.spread}>
          <Text variant="titleMedium" numberOfLines={1} style={layout.fill}>
            {`${next.current ? 'Now' : 'Next'}: ${name}`}
          </Text>
          <Muted variant="labelLarge">{timeToMind(shown, next, reader)}</Muted>
        </View>
        <VerdictLine visit={next} date={shown.day.date} />
      </Tap>
      <Action label="Skip" spokenAs="Skip this stop" onPress={() => skip(shown, next)} />
      <Action
        label="Done"
        spokenAs={`Done at ${name}`}
        icon="check"
        emphasis={next.current ? 'filled' : 'tonal'}
        style={footBar.action}
        onPress={() => tick(shown, id)}
      />
      <Action
        label="Go"
        spokenAs={`Go to ${name}`}
        icon="directions"
        emphasis={next.current ? 'tonal' : 'filled'}
        style={footBar.action}
        onPress={() => go(shown, next)}
      />
    </FootBar>
  );
}

const styles = StyleSheet.create({
  next: { width: '100%', justifyContent: 'center' },
  finished: { paddingVertical: space.md },
});
