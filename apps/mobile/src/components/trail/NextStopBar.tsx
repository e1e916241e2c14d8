import { localDate } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Muted } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';
import { openDirections } from '@/lib/device/directions';
import { space, useColors } from '@/lib/theme';
import { useNow } from '@/stores/clock';
import type { Itinerary } from './itinerary';

interface Props {
  itinerary: Itinerary;
  onShow(wineryId: string): void;
  onPlan(): void;
}

/** The trail's main action: planning at first, then the way to the next stop with whether it is open right now. */
export function NextStopBar({ itinerary: { stops, next, day }, onShow, onPlan }: Props): ReactElement {
  const colors = useColors();
  const now = useNow();
  const bar = [styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
  const underWay = stops.some(({ ticked }) => ticked);

  if (!next) {
    return (
      <View role="status" style={bar}>
        <Text variant="titleMedium" style={[layout.fill, layout.centered, styles.finished]}>
          {day ? 'That’s your day done. Get home safely.' : 'That’s the whole trail. Get home safely.'}
        </Text>
      </View>
    );
  }

  const { winery, visit } = next;
  const directions = {
    icon: 'directions',
    spokenAs: `Directions to ${winery.name}`,
    onPress: () => openDirections(winery),
  } as const;
  if (!day && !underWay) {
    return (
      <View style={bar}>
        <Action
          label="Plan the day"
          icon="calendar-clock-outline"
          emphasis="filled"
          style={styles.grow}
          onPress={onPlan}
        />
        <Action label="Directions" emphasis="tonal" style={styles.grow} {...directions} />
      </View>
    );
  }

  const dayAhead = visit && localDate(winery.timezone, now) < localDate(winery.timezone, visit.arrivesAt);
  return (
    <View style={bar}>
      <Tap role="button" onPress={() => onShow(winery.id)} style={styles.next}>
        {dayAhead && <Muted variant="labelMedium">{underWay ? 'Next stop' : 'First stop'}</Muted>}
        <Text variant="titleMedium" numberOfLines={2}>
          {dayAhead ? winery.name : `Next: ${winery.name}`}
        </Text>
        {!dayAhead && <OpeningLine winery={winery} />}
      </Tap>
      <Action label="Go" emphasis="filled" {...directions} spokenAs={`Go to ${winery.name}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  grow: { flexGrow: 1 },
  next: { flex: 1, justifyContent: 'center' },
  finished: { paddingVertical: space.md },
});
