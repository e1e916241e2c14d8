import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/ui/Action';
import { Waiting } from '@/components/ui/Blank';
import { Body, layout } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Heading, Muted } from '@/components/ui/Words';
import { useFollowedDevice } from '@/hooks/followed-device';
import { useNearby } from '@/hooks/nearby';
import { space } from '@/lib/theme';
import { followDevice, usePlace } from '@/stores/place';
import { ChoiceChips } from './ChoiceChips';
import { NearbyList } from './NearbyList';
import { NothingNearby } from './NothingNearby';
import { PlaceBar } from './PlaceBar';
import { PlaceForm } from './PlaceForm';

function NoPlaceYet(): ReactElement {
  const waiting = usePlace(({ search }) => search === 'idle' || search === 'locating');
  // Once the form is up it stays, so that another try at locating loses no typing.
  const [asked, setAsked] = useState(false);
  if (!waiting && !asked) setAsked(true);
  if (!asked) return <Waiting label="Finding where you are" />;
  return (
    <Body>
      <View style={layout.tight}>
        <Heading>Where shall we look?</Heading>
        <Muted variant="bodyLarge">
          We don’t have your location. Enter a place to see the tasting rooms around it.
        </Muted>
      </View>
      <PlaceForm />
    </Body>
  );
}

export function ExploreScreen(): ReactElement {
  useFollowedDevice();
  const origin = usePlace((place) => place.origin);
  const query = useNearby(origin);
  const [changingPlace, setChangingPlace] = useState(false);

  const changePlace = (): void => setChangingPlace(true);
  const stopChangingPlace = (): void => setChangingPlace(false);
  const refresh = (): unknown => {
    followDevice();
    return query.refetch();
  };

  return (
    // A browser has no pull to refresh.
    <Screen
      tab
      title="Explore"
      actions={
        Platform.OS === 'web' && origin && <IconAction icon="refresh" label="Refresh" onPress={refresh} />
      }
    >
      {origin ? (
        <>
          <View style={styles.place}>
            <PlaceBar origin={origin} onChange={changePlace} />
          </View>
          <ChoiceChips wineries={query.data?.wineries} />
          <Loaded query={query} noun="list">
            {(nearby) =>
              nearby.wineries.length === 0 ? (
                <NothingNearby origin={origin} onChangePlace={changePlace} />
              ) : (
                <NearbyList key={origin.label} nearby={nearby} origin={origin} onRefresh={refresh} />
              )
            }
          </Loaded>
        </>
      ) : (
        <NoPlaceYet />
      )}
      {changingPlace && (
        <Sheet title="Change place" onClose={stopChangingPlace}>
          <PlaceForm onDone={stopChangingPlace} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.lg },
});
