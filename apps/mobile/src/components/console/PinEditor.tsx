import { distanceKm, formatDistance, readPoint } from '@winery-guide/rules';
import type { Point, Winery } from '@winery-guide/schemas';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { GuideMap, mapAvailable } from '@/components/map/GuideMap';
import type { MapMarker } from '@/components/map/types';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Fact, Heading, Problem } from '@/components/ui/Words';
import { POSITION_FAULTS, POSITION_TIME_LIMIT_MS, readPosition } from '@/lib/device/position';
import { RADIUS, useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

export type SavedPin = Pick<Winery, 'lat' | 'lng' | 'approximate'>;

/** Five decimals are about a metre. */
const writePoint = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

function PinStatus({ saved, placed }: { saved?: SavedPin; placed?: Point }): ReactElement {
  const reader = useReader();
  const { caution } = useColors();
  if (placed) {
    const moved = saved ? `, ${formatDistance(distanceKm(saved, placed), reader)} from where it was` : '';
    return <Fact icon="map-marker-check-outline">{`Placed by you${moved}. Save to keep it.`}</Fact>;
  }
  if (!saved)
    return (
      <Fact icon="map-marker-outline">It is found from the address when you save, unless you place it.</Fact>
    );
  return saved.approximate ? (
    <Fact icon="map-marker-alert-outline" color={caution}>
      {`Approximate: it marks the town or postal code, not your door. ${mapAvailable ? 'Drag it, or place it below.' : 'Place it below.'}`}
    </Fact>
  ) : (
    <Fact icon="map-marker-check-outline">{`Placed at ${writePoint(saved)}. It stays there when the address changes.`}</Fact>
  );
}

interface Props {
  saved?: SavedPin;
  /** The coordinates placed in this edit, in any of the three ways; empty while there are none. */
  typed: string;
  error?: string;
  onChange(typed: string): void;
}

export function PinEditor({ saved, typed, error, onChange }: Props): ReactElement {
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string>();
  // The view follows every placing but a drag, which would lose the zoom that was chosen for it.
  const [focus, setFocus] = useState<Point>();
  const placed = useMemo(() => readPoint(typed), [typed]);
  const pin = placed ?? saved;
  const markers = useMemo(
    (): MapMarker[] =>
      pin
        ? [{ id: 'pin', lat: pin.lat, lng: pin.lng, label: 'Your pin', kind: 'winery', draggable: true }]
        : [],
    [pin],
  );

  function place(text: string): void {
    setProblem(undefined);
    setFocus(readPoint(text));
    onChange(text);
  }

  async function locate(): Promise<void> {
    setLocating(true);
    const tooLate = new Promise<'unavailable'>((resolve) =>
      setTimeout(resolve, POSITION_TIME_LIMIT_MS, 'unavailable'),
    );
    const position = await Promise.race([readPosition(), tooLate]);
    setLocating(false);
    if (typeof position === 'string') setProblem(POSITION_FAULTS[position]);
    else place(writePoint(position));
  }

  return (
    <View style={layout.stack}>
      <Heading>Pin on the map</Heading>
      <PinStatus saved={saved} placed={placed} />
      {pin && (
        <GuideMap
          label="Map of your pin"
          style={styles.map}
          markers={markers}
          selectedId="pin"
          fit={[focus ?? saved ?? pin]}
          onMarkerDrag={(_, point) => onChange(writePoint(point))}
        />
      )}
      <TextBox
        label="Coordinates"
        hint="Paste them from a maps app, to move the pin."
        placeholder="e.g. 42.3806, -76.8733"
        value={typed}
        error={error}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={place}
      />
      <Action
        label="Use my position"
        icon="crosshairs-gps"
        emphasis="tonal"
        busy={locating}
        onPress={locate}
      />
      <Problem>{problem}</Problem>
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: RADIUS, overflow: 'hidden' } });
