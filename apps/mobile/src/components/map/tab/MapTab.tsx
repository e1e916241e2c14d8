import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { usePins } from '@/hooks/pins';
import { followDevice } from '@/stores/place';
import { mapAvailable } from '../GuideMap';
import { WineryMap } from './WineryMap';

function NoMap(): ReactElement {
  return (
    <Blank
      icon="map-outline"
      title="The map is not available"
      message="Explore lists the wineries near you, with their hours and directions."
    >
      <Action label="Go to Explore" emphasis="tonal" onPress={() => router.navigate('/(tabs)/(explore)')} />
    </Blank>
  );
}

function LoadedMap(): ReactElement {
  useFocusEffect(followDevice);
  return (
    <Loaded query={usePins()} noun="map">
      {(pins) =>
        pins.length > 0 ? (
          <WineryMap pins={pins} fallback={<NoMap />} />
        ) : (
          <Blank
            icon="map-marker-outline"
            title="No wineries on the map yet"
            message="Each winery appears here once it is published. Look again soon."
          />
        )
      }
    </Loaded>
  );
}

export function MapTab(): ReactElement {
  return mapAvailable ? <LoadedMap /> : <NoMap />;
}
