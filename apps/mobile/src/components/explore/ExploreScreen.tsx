import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/ui/Action';
import { Blank, Waiting } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useFollowedDevice } from '@/hooks/followed-device';
import { useNearby } from '@/hooks/nearby';
import { space } from '@/lib/theme';
import { followDevice, usePlace } from '@/stores/place';
import { NearbyList } from './NearbyList';
import { NothingNearby } from './NothingNearby';
import { OpenFilter, type OpenChoice } from './OpenFilter';
import { PlaceBar } from './PlaceBar';
import { PlaceForm } from './PlaceForm';

function NoPlaceYet(): ReactElement {
  const waiting = usePlace(({ search }) => search === 'idle' || search === 'locating');
  // Once the form is up it stays, so that another try at locating loses no typing.
  const [asked, setAsked] = useState(false);
  if (!waiting && !asked) setAsked(true);
  if (!asked) return <Waiting label="Finding where you are" />;
  return (
    <Blank
      icon="map-marker-radius-outline"
      title="Where shall we look?"
      message="We don’t have your location. Enter a place to see the tasting rooms around it."
    >
      <PlaceForm />
    </Blank>
  );
}

export function ExploreScreen(): ReactElement {
  useFollowedDevice();
  return <ExploreView frame={Screen} />;
}

/** Needs no router to be drawn, unless its frame does. */
export function ExploreView({ frame: Frame }: { frame: typeof Screen }): ReactElement {
  const origin = usePlace((place) => place.origin);
  const query = useNearby(origin);
  const [choice, setChoice] = useState<OpenChoice>('any');
  const [changingPlace, setChangingPlace] = useState(false);

  const changePlace = (): void => setChangingPlace(true);
  const stopChangingPlace = (): void => setChangingPlace(false);
  const refresh = (): Promise<unknown> => {
    followDevice();
    return query.refetch();
  };

  return (
    // A browser has no pull to refresh.
    <Frame
      tab
      title="Explore"
      actions={
        Platform.OS === 'web' && origin && <IconAction icon="refresh" label="Refresh" onPress={refresh} />
      }
    >
      {origin ? (
        <>
          <View style={styles.controls}>
            <PlaceBar origin={origin} onChange={changePlace} />
            <OpenFilter choice={choice} timezone={query.data?.wineries[0]?.timezone} onChange={setChoice} />
          </View>
          <Loaded query={query} noun="list">
            {(nearby) =>
              nearby.wineries.length === 0 ? (
                <NothingNearby origin={origin} onChangePlace={changePlace} />
              ) : (
                <NearbyList
                  key={origin.label}
                  nearby={nearby}
                  origin={origin}
                  choice={choice}
                  onShowAll={() => setChoice('any')}
                  onRefresh={refresh}
                />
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
    </Frame>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.xs },
});
