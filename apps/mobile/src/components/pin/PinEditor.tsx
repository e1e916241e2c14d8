import { kmFromNearest, meantPoint, readPoint, writePoint, type WineryPin } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { GuideMap, mapAvailable } from '@/components/map/GuideMap';
import type { MapMarker } from '@/components/map/types';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Heading, Muted, Problem } from '@/components/ui/Words';
import { RADIUS } from '@/lib/theme';
import { PinAtPosition } from './PinAtPosition';
import { PinStatus } from './PinStatus';

const HOW_TO_DRAG =
  Platform.OS === 'web' ? 'Drag the pin to move it.' : 'Touch and hold the pin, then drag it.';

interface Props {
  saved?: WineryPin;
  /** The coordinates placed in this edit, in any of the three ways; empty while there are none. */
  typed: string;
  error?: string;
  onChange(typed: string): void;
}

export function PinEditor({ saved, typed, error, onChange }: Props): ReactElement {
  // The view follows every placing but a drag, which would lose the zoom that was chosen for it.
  const [focus, setFocus] = useState<Point>();
  const placed = useMemo(() => readPoint(typed), [typed]);
  const pin = placed ?? saved;
  const meant = placed && saved && meantPoint(placed, kmFromNearest([saved]));
  const markers = useMemo(
    (): MapMarker[] =>
      pin
        ? [{ id: 'pin', lat: pin.lat, lng: pin.lng, label: 'Your pin', kind: 'winery', draggable: true }]
        : [],
    [pin],
  );

  function place(text: string): void {
    setFocus(readPoint(text));
    onChange(text);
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
      {pin && mapAvailable && <Muted variant="bodySmall">{HOW_TO_DRAG}</Muted>}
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
      {meant && (
        <>
          <Problem>
            {error ? undefined : 'Those numbers seem to be swapped, or to lack a minus sign.'}
          </Problem>
          <Action
            label={`Use ${writePoint(meant)}`}
            emphasis="tonal"
            onPress={() => place(writePoint(meant))}
          />
        </>
      )}
      <PinAtPosition onPlace={(point) => place(writePoint(point))} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: RADIUS, overflow: 'hidden' } });
