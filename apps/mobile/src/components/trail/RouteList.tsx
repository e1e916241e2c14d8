import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Point } from '@winery-guide/schemas';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { GuideMapHandle, MapMarker } from '@/components/map/types';
import { useFollowedDevice } from '@/hooks/followed-device';
import { useOrigin } from '@/stores/place';
import { MapAndList, type MapRoom } from './MapAndList';
import type { RowPlace } from './RouteRow';

/** About 15 km across a phone: the stop and its neighbours. */
const STOP_ZOOM = 10.5;

export interface RouteListHandle {
  showRow(id: string): void;
  /** Unless the visitor is busy with a row. */
  showHeader(): void;
}

interface Props<Row> {
  mapLabel: string;
  mapRoom?: MapRoom;
  markers: MapMarker[];
  lines: Point[][];
  /** A row's id is its marker's, if it has one. Rows that stand `apart` are not on the route. */
  rows: Row[];
  renderRow(row: Row, place: RowPlace): ReactElement;
  header: ReactElement;
  footer?: ReactElement;
  ref?: Ref<RouteListHandle>;
  /** Stays in view under the list. */
  children: ReactNode;
}

/** The corners of a box around points: a road may go well beyond its stops, as round a lake. */
function cornersOf(points: Point[]): Point[] {
  const corner = (pick: typeof Math.min): Point =>
    points.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lng: pick(a.lng, b.lng) }));
  return [corner(Math.min), corner(Math.max)];
}

/** A route's map and list, which follow each other: a pin brings its row into view, and a row moves the map. */
export function RouteList<Row extends { id: string; apart?: boolean }>({
  mapLabel,
  mapRoom,
  markers,
  lines,
  rows,
  renderRow,
  header,
  footer,
  ref,
  children,
}: Props<Row>): ReactElement {
  const origin = useOrigin();
  // Someone who came by a shared link is not asked for their position.
  useFollowedDevice(origin !== null);
  const map = useRef<GuideMapHandle>(null);
  const list = useRef<FlashListRef<Row>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const fit = [...markers, ...lines.flatMap(cornersOf)];

  const selectedIndex = rows.findIndex(({ id }) => id === selectedId);
  useEffect(() => {
    if (selectedIndex < 0) return undefined;
    // After the row that was open has closed, which moves those below it.
    const timer = setTimeout(
      () => void list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: true }),
      50,
    );
    return () => clearTimeout(timer);
  }, [selectedIndex]);

  useImperativeHandle(ref, () => ({
    showRow: setSelectedId,
    showHeader: () => selectedIndex < 0 && list.current?.scrollToOffset({ offset: 0, animated: true }),
  }));

  function showPin(id: string): void {
    const again = id === selectedId;
    const marker = markers.find((each) => each.id === id);
    setSelectedId(again ? null : id);
    if (marker && !again) map.current?.moveTo(marker, STOP_ZOOM);
    else map.current?.fitTo(fit);
  }

  const onRoute = (index: number): boolean => rows[index] !== undefined && !rows[index].apart;
  return (
    <MapAndList
      {...mapRoom}
      map={{
        ref: map,
        label: mapLabel,
        markers,
        lines,
        fit,
        selectedId,
        onSelect: setSelectedId,
        here: origin && !origin.label ? origin : undefined,
      }}
    >
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item, index }) =>
          renderRow(item, {
            joined: [onRoute(index) && onRoute(index - 1), onRoute(index) && onRoute(index + 1)],
            selected: item.id === selectedId,
            onSelect: () => showPin(item.id),
          })
        }
      />
      {children}
    </MapAndList>
  );
}
