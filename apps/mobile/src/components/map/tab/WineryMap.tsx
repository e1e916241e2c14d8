import type { WinerySummary } from '@winery-guide/schemas';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, layout } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/lib/device/announce';
import { space } from '@/lib/theme';
import { useChoices } from '@/stores/choices';
import { useNow, useReader } from '@/stores/clock';
import { useOrigin } from '@/stores/place';
import { indexPins } from '../clusters';
import { GuideMap } from '../GuideMap';
import { MapButtons, useFloating } from '../MapButtons';
import type { MapViewport } from '../projection';
import type { GuideMapHandle } from '../types';
import { homeView, isElsewhere } from './home-view';
import { clusterMarker, wineryMarker } from './markers';
import { PinRow } from './PinRow';

interface Props {
  /** The whole guide, which decides where the map opens. */
  wineries: readonly WinerySummary[];
  /** Those that the visitor's choices leave. */
  pins: readonly WinerySummary[];
  fallback: ReactNode;
}

export function WineryMap({ wineries, pins, fallback }: Props): ReactElement {
  const now = useNow();
  const reader = useReader();
  const origin = useOrigin();
  const { when } = useChoices();
  const floating = useFloating();
  const map = useRef<GuideMapHandle>(null);
  const [view, setView] = useState<MapViewport>();
  // Ids, so that a card follows a refresh and goes when its winery does.
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = useMemo(() => pins.filter(({ id }) => chosenIds.has(id)), [pins, chosenIds]);
  const close = (): void => setChosenIds(new Set());

  // Another place moves the map. A refresh or a small move must not pull it from under a finger.
  const [home, setHome] = useState(() => ({ origin, points: homeView(wineries, origin) }));
  if (isElsewhere(origin, home.origin)) {
    setHome({ origin, points: homeView(wineries, origin) });
    close();
  }

  const index = useMemo(() => indexPins(pins), [pins]);
  const shown = useMemo(() => (view ? index.inView(view) : { pins: [], clusters: [] }), [index, view]);
  const markers = useMemo(
    () => [
      ...shown.clusters.map(clusterMarker),
      ...shown.pins.map((pin) => wineryMarker(pin, when, now, reader)),
    ],
    [shown, when, now, reader],
  );

  const select = (id: string | null): void => {
    const cluster = shown.clusters.find((candidate) => clusterMarker(candidate).id === id);
    const pressed = cluster ?? shown.pins.find((pin) => pin.id === id);
    const inside = cluster && index.open(cluster.clusterId);
    const there = inside && 'pins' in inside ? inside.pins : shown.pins.filter((pin) => pin.id === id);
    setChosenIds(new Set(there.map((winery) => winery.id)));
    if (pressed)
      map.current?.moveTo(
        pressed,
        inside && 'zoom' in inside ? Math.max(inside.zoom, (view?.zoom ?? 0) + 1) : undefined,
      );
  };

  const card = chosen.length === 1 ? chosen[0] : undefined;
  useAnnouncement(card && wineryMarker(card, when, now, reader).label);
  return (
    <View style={layout.fill}>
      <GuideMap
        ref={map}
        label="Map of wineries"
        style={layout.fill}
        markers={markers}
        here={origin && !origin.label ? origin : undefined}
        fit={home.points}
        selectedId={card?.id}
        fallback={fallback}
        onSelect={select}
        onViewChange={setView}
      />
      {view && !card && (
        <MapButtons
          style={styles.home}
          buttons={[
            {
              icon: origin ? 'crosshairs-gps' : 'fit-to-screen-outline',
              label: origin ? `Show wineries near ${origin.label ?? 'you'}` : 'Show all wineries',
              onPress: () => map.current?.fitTo(homeView(wineries, origin)),
            },
          ]}
        />
      )}
      <View role="status" style={styles.foot}>
        {card && (
          <Card style={[styles.card, floating]}>
            <PinRow winery={card} style={styles.cardRow} />
          </Card>
        )}
      </View>
      {chosen.length > 1 && (
        <Sheet title={`${chosen.length} wineries here`} onClose={close}>
          {chosen
            .slice()
            .sort((a, b) => a.name.localeCompare(b.name))
            .map((winery) => (
              <PinRow key={winery.id} winery={winery} onLeave={close} />
            ))}
        </Sheet>
      )}
    </View>
  );
}

/** Clear of the credit at the map's foot, which must stay in view. */
const ABOVE_CREDIT = 32;

const styles = StyleSheet.create({
  home: { right: space.sm, bottom: ABOVE_CREDIT },
  foot: { position: 'absolute', left: space.md, right: space.md, bottom: ABOVE_CREDIT, maxWidth: 440 },
  card: { padding: 0 },
  cardRow: { padding: space.lg },
});
