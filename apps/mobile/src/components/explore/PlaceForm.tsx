import { hasStatus } from '@winery-guide/client';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Words';
import { api } from '@/stores/api';
import { POSITION_FAULTS } from '@/lib/device/position';
import { failureText } from '@/lib/notices';
import { choosePlace, locateDevice, usePlace } from '@/stores/place';

/** Asks for a town or postal code, or for the device's position. */
export function PlaceForm({ onDone }: { onDone?(): void }): ReactElement {
  const search = usePlace((place) => place.search);
  const [typed, setTyped] = useState('');
  const [finding, setFinding] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [askedDevice, setAskedDevice] = useState(false);

  async function find(): Promise<void> {
    if (typed.trim() === '') return setProblem('Enter a town or postal code');
    setFinding(true);
    try {
      const { alternatives, ...place } = await api().places.geocode(typed);
      choosePlace(place, alternatives);
      onDone?.();
    } catch (error) {
      setProblem(hasStatus(error, 404) ? 'Place not found' : failureText(error));
    }
    setFinding(false);
  }

  async function locate(): Promise<void> {
    setAskedDevice(true);
    await locateDevice();
    if (usePlace.getState().search === 'found') onDone?.();
  }

  return (
    <View style={layout.stack}>
      <TextBox
        label="Town or postal code"
        value={typed}
        error={problem}
        maxLength={100}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={find}
      />
      <Action label="Find wineries" emphasis="filled" busy={finding} onPress={find} />
      <Action
        label="Use my location"
        icon="crosshairs-gps"
        busy={askedDevice && search === 'locating'}
        onPress={locate}
      />
      {askedDevice && (search === 'denied' || search === 'unavailable') && (
        <Problem>{POSITION_FAULTS[search]}</Problem>
      )}
    </View>
  );
}
