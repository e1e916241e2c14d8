import type { WinerySummary } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/explore/ChoiceChips';
import { WorthACall } from '@/components/explore/WorthACall';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { Muted } from '@/components/ui/Words';
import { useFollowedDevice } from '@/hooks/followed-device';
import { useNarrowed } from '@/hooks/narrowed';
import { useInRange } from '@/hooks/nearby';
import { usePins } from '@/hooks/pins';
import { space } from '@/lib/theme';
import { useOrigin } from '@/stores/place';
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

function NarrowedMap({ wineries }: { wineries: readonly WinerySummary[] }): ReactElement {
  const { shown, groups } = useNarrowed(wineries);
  const near = useInRange(useOrigin());
  return (
    <>
      <ChoiceChips wineries={near.length > 0 ? near : wineries} />
      <View style={styles.inset}>
        <WorthACall uncounted groups={groups} />
        {shown.length === 0 && (
          <Muted role="status" style={styles.none}>
            No pins match these filters.
          </Muted>
        )}
      </View>
      <WineryMap wineries={wineries} pins={shown} fallback={<NoMap />} />
    </>
  );
}

function LoadedMap(): ReactElement {
  useFollowedDevice();
  return (
    <Loaded query={usePins()} noun="map">
      {(pins) =>
        pins.length > 0 ? (
          <NarrowedMap wineries={pins} />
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

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  none: { paddingBottom: space.sm },
});
