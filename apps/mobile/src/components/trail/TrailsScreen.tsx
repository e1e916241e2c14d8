import { FlashList } from '@shopify/flash-list';
import { formatDistance } from '@winery-guide/rules';
import type { Point, TrailListing } from '@winery-guide/schemas';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MyDays } from '@/components/day/MyDays';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Card } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { useFollowedDevice } from '@/hooks/followed-device';
import { usePullToRefresh } from '@/hooks/pull-to-refresh';
import { useTrails } from '@/hooks/trails';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { useOrigin } from '@/stores/place';
import { OpenCount, TrailLength, kmToTrail } from './TrailFacts';
import { TrailShape } from './TrailShape';

function TrailCard({ trail, origin }: { trail: TrailListing; origin: Point | null }): ReactElement {
  const reader = useReader();
  return (
    <Tap role="link" onPress={() => router.push(`/trails/${trail.id}`)} style={styles.item}>
      <Card>
        <View style={styles.top}>
          <TrailShape trail={trail} />
          <View style={styles.facts}>
            <Name>{trail.name}</Name>
            <TrailLength trail={trail} />
            {origin && (
              <Fact icon="near-me">{`${formatDistance(kmToTrail(trail, origin), reader)} away`}</Fact>
            )}
          </View>
        </View>
        <OpenCount trail={trail} />
        {trail.description !== '' && <Muted numberOfLines={2}>{trail.description}</Muted>}
      </Card>
    </Tap>
  );
}

function NoTrails(): ReactElement {
  return (
    <Blank
      icon="map-marker-path"
      title="No trails yet"
      message="Until the first one is published, see what is near you."
    >
      <Action label="Explore wineries" emphasis="filled" onPress={() => router.navigate('/')} />
    </Blank>
  );
}

export function TrailsScreen(): ReactElement {
  const query = useTrails();
  const origin = useOrigin();
  useFollowedDevice();
  const pull = usePullToRefresh(query.refetch);
  const trails = useMemo(
    () =>
      query.data &&
      (origin ? [...query.data].sort((a, b) => kmToTrail(a, origin) - kmToTrail(b, origin)) : query.data),
    [query.data, origin],
  );
  return (
    <Screen tab title="Trails">
      <FlashList
        data={trails}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrailCard trail={item} origin={origin} />}
        // The visitor's days are on the device, and stand whatever becomes of the request for trails.
        ListHeaderComponent={
          <>
            <MyDays />
            <Loaded query={query} noun="list">
              {({ length }) => length === 0 && <NoTrails />}
            </Loaded>
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        {...pull}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  top: { flexDirection: 'row', gap: space.lg, marginBottom: space.xs },
  facts: { flex: 1, justifyContent: 'center', gap: 3 },
});
