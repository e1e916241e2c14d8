import { hasStatus, isUnreachable } from '@winery-guide/client';
import { LONGEST_PLACE_NAME } from '@winery-guide/schemas';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted, Problem } from '@/components/ui/Words';
import { findPlace, usePlaceSuggestions } from '@/hooks/places';
import { POSITION_FAULTS } from '@/lib/device/position';
import { failureText } from '@/lib/notices';
import { useOnline } from '@/stores/connectivity';
import { choosePlace, locateDevice, usePlace } from '@/stores/place';
import { PlaceSuggestions } from './PlaceSuggestions';

/** Asks for a place, suggesting some, or for the device's position. */
export function PlaceForm({ onDone }: { onDone?(): void }): ReactElement {
  const search = usePlace((place) => place.search);
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const suggestions = usePlaceSuggestions(typed);
  const [finding, setFinding] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [askedDevice, setAskedDevice] = useState(false);
  // The form never shrinks, so the box stays put as suggestions come and go.
  const [tallest, setTallest] = useState(0);
  // A slow answer must not undo a choice made while waiting for it.
  const choices = useRef(0);

  const choose: typeof choosePlace = (...choice) => {
    choices.current++;
    choosePlace(...choice);
    onDone?.();
  };

  async function find(): Promise<void> {
    if (typed.trim() === '') return setProblem('Enter a town or postal code');
    const [suggested] = suggestions;
    if (!online && suggested) return choose(suggested);
    const choice = ++choices.current;
    setFinding(true);
    try {
      const { alternatives, ...place } = await findPlace(typed);
      if (choice === choices.current) choose(place, alternatives);
    } catch (error) {
      if (isUnreachable(error) && suggested && choice === choices.current) choose(suggested);
      else setProblem(hasStatus(error, 404) ? 'Place not found' : failureText(error));
    }
    setFinding(false);
  }

  async function locate(): Promise<void> {
    choices.current++;
    setAskedDevice(true);
    await locateDevice();
    if (usePlace.getState().search === 'found') onDone?.();
  }

  return (
    <View
      style={[layout.tight, { minHeight: tallest }]}
      onLayout={({ nativeEvent }) => setTallest(Math.max(tallest, Math.floor(nativeEvent.layout.height)))}
    >
      <TextBox
        label="Town or postal code"
        placeholder="Or a wine region"
        value={typed}
        error={problem}
        maxLength={LONGEST_PLACE_NAME}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        beside={
          <Action label="Find" spokenAs="Find wineries" emphasis="filled" busy={finding} onPress={find} />
        }
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={find}
      />
      <Action
        label="Use my location"
        icon="crosshairs-gps"
        busy={askedDevice && search === 'locating'}
        onPress={locate}
      />
      {askedDevice && (search === 'denied' || search === 'unavailable') && (
        <Problem>{POSITION_FAULTS[search]}</Problem>
      )}
      <PlaceSuggestions places={suggestions} onChoose={choose} />
      {!online && <Muted>Offline, only the towns of the wineries on this device can be found.</Muted>}
    </View>
  );
}
