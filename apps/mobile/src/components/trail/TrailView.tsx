import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  labelText,
  openingLabel,
  suggestedChoices,
  type PlanChoices,
  type Reader,
} from '@winery-guide/rules';
import type { TrailListing } from '@winery-guide/schemas';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { GuideMapHandle, MapMarker } from '@/components/map/types';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { useFollowedDevice } from '@/hooks/followed-device';
import { hapticTick } from '@/lib/device/haptics';
import { space } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import { useOrigin } from '@/stores/place';
import { UNTOUCHED, changeProgress, toggleTick, useProgress } from '@/stores/plans';
import { ask } from '@/stores/question';
import { itineraryOf, type ItineraryStop } from './itinerary';
import { MapAndList } from './MapAndList';
import { NextStopBar } from './NextStopBar';
import { PlanCard } from './plan/PlanCard';
import { PlanSheet } from './plan/PlanSheet';
import { VERDICTS, describeVerdict } from './plan/VerdictLine';
import { StopRow } from './StopRow';
import { OpenCount, TrailLength } from './TrailFacts';

/** About 15 km across a phone: the stop and its neighbours. */
const STOP_ZOOM = 10.5;

function markerOf(
  { winery, order, visit, ticked, leftOut }: ItineraryStop,
  now: number,
  reader: Reader,
): MapMarker {
  const { id, lat, lng, name } = winery;
  const live = openingLabel(winery, now, reader);
  const [tone, status] = visit
    ? [VERDICTS[visit.verdict].tone, describeVerdict(visit, reader)]
    : [live.tone, labelText(live)];
  const label = `Stop ${order}, ${name}, ${ticked ? 'visited' : status}`;
  return { id, lat, lng, kind: 'stop', text: String(order), label, tone, done: ticked, muted: leftOut };
}

async function startOver(trailId: string): Promise<void> {
  const question = {
    title: 'Start over?',
    message: 'Your plan and ticks for this trail will be cleared.',
    action: 'Clear',
    destructive: true,
  };
  if (await ask(question)) changeProgress(trailId, UNTOUCHED);
}

export function TrailView({ trail }: { trail: TrailListing }): ReactElement {
  const now = useNow();
  const reader = useReader();
  const origin = useOrigin();
  // Someone who came by a shared link is not asked for their position.
  useFollowedDevice(origin !== null);
  const progress = useProgress(trail.id);
  const map = useRef<GuideMapHandle>(null);
  const list = useRef<FlashListRef<ItineraryStop>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [planning, setPlanning] = useState(false);

  const wineries = useMemo(() => trail.stops.map(({ winery }) => winery), [trail]);
  const itinerary = useMemo(() => itineraryOf(trail, progress, now), [trail, progress, now]);
  const { stops, route, day } = itinerary;
  const markers = useMemo(() => stops.map((stop) => markerOf(stop, now, reader)), [stops, now, reader]);
  const { choices } = progress;
  const underWay = stops.some(({ ticked }) => ticked);
  const setChoices = (next: PlanChoices): void => changeProgress(trail.id, { choices: next });

  function plan(): void {
    // A new plan leaves out what was ticked on an earlier day, unless that is everything.
    const unvisited = wineries.filter(({ id }) => progress.ticks[id] === undefined);
    if (!day && unvisited.length === 0) changeProgress(trail.id, UNTOUCHED);
    if (!day) setChoices(suggestedChoices(unvisited.length > 0 ? unvisited : wineries, now));
    setPlanning(true);
  }

  function showRow(id: string | null): void {
    setSelectedId(id);
    const index = stops.findIndex(({ wineryId }) => wineryId === id);
    // After the row that was open has closed, which moves those below it.
    if (index >= 0) setTimeout(() => void list.current?.scrollToIndex({ index, animated: true }), 50);
  }

  function showPin({ winery }: ItineraryStop): void {
    const again = winery.id === selectedId;
    setSelectedId(again ? null : winery.id);
    if (again) map.current?.fitTo(route);
    else map.current?.moveTo(winery, STOP_ZOOM);
  }

  const header = (
    <View style={styles.header}>
      {day && choices ? (
        <PlanCard
          wineries={wineries}
          choices={choices}
          day={day}
          underWay={underWay}
          onChange={setChoices}
          onEdit={plan}
        />
      ) : (
        <>
          <View style={[layout.wrap, styles.facts]}>
            <TrailLength trail={trail} />
            <OpenCount trail={trail} />
          </View>
          {trail.description !== '' && <Muted>{trail.description}</Muted>}
          {underWay && (
            <Action label="Plan the day" icon="calendar-clock-outline" emphasis="tonal" onPress={plan} />
          )}
        </>
      )}
    </View>
  );

  return (
    <MapAndList
      map={{
        ref: map,
        label: `Map of ${trail.name}`,
        markers,
        line: route,
        fit: route,
        selectedId,
        onSelect: showRow,
        here: origin && !origin.label ? origin : undefined,
      }}
    >
      <FlashList
        ref={list}
        data={stops}
        keyExtractor={({ wineryId }) => wineryId}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <>
            {index === route.length && (
              <Text role="heading" aria-level={2} variant="titleMedium" style={styles.leftOut}>
                Not in your plan
              </Text>
            )}
            <StopRow
              stop={item}
              date={choices?.date}
              selected={item.wineryId === selectedId}
              onSelect={() => showPin(item)}
              onTick={() => {
                hapticTick();
                toggleTick(trail.id, item.wineryId);
              }}
            />
          </>
        )}
        ListFooterComponent={
          <View style={layout.padded}>
            {(day || underWay) && (
              <Action label="Clear plan and ticks" emphasis="danger" onPress={() => startOver(trail.id)} />
            )}
          </View>
        }
      />
      <NextStopBar itinerary={itinerary} onShow={showRow} onPlan={plan} />
      {planning && choices && (
        <PlanSheet trail={trail} choices={choices} onChange={setChoices} onClose={() => setPlanning(false)} />
      )}
    </MapAndList>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  facts: { columnGap: space.lg },
  leftOut: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.xs },
});
