import { distanceKm, formatDistance } from '@winery-guide/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { AddToDay } from '@/components/day/AddToDay';
import { MessageButton } from '@/components/messages/MessageButton';
import { Action, IconAction } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Fact, Muted, Tag } from '@/components/ui/Words';
import { useWinery, type ShownWinery } from '@/hooks/winery-page';
import { openDirections, openOutside } from '@/lib/device/directions';
import { shareLink } from '@/lib/device/share';
import { space } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { useReader } from '@/stores/clock';
import { useOnline } from '@/stores/connectivity';
import { useOrigin } from '@/stores/place';
import { CallButton } from './CallButton';
import { FavouriteButton } from './FavouriteButton';
import { OpeningLine } from './OpeningLine';
import { WineryPhotos } from './WineryPhotos';
import { WinerySections } from './WinerySections';

function Introduction({ winery }: { winery: ShownWinery }): ReactElement {
  const reader = useReader();
  const origin = useOrigin();
  const { name, address, town, website, tags, description } = winery;
  const distance = origin && formatDistance(distanceKm(origin, winery), reader, winery.approximate);
  const place = dotted([address, town].filter(Boolean).join(', '), distance && `${distance} away`);
  return (
    <View style={[layout.padded, styles.introduction]}>
      <WineryPhotos winery={winery} />
      <View style={layout.tight}>
        <Text role="heading" variant="headlineMedium">
          {name}
        </Text>
        <OpeningLine winery={winery} />
        {place !== '' && <Fact icon="map-marker-outline">{place}</Fact>}
      </View>
      <View style={styles.actions}>
        <Action
          label="Directions"
          icon="directions"
          emphasis="filled"
          style={styles.action}
          onPress={() => openDirections(winery)}
        />
        <CallButton winery={winery} style={styles.action} />
        {website ? (
          <Action
            label="Website"
            icon="web"
            emphasis="tonal"
            style={styles.action}
            onPress={() => openOutside(website, 'No browser could be opened.')}
          />
        ) : null}
        <AddToDay winery={winery} style={styles.action} />
        <MessageButton wineryId={winery.id} style={styles.action} />
      </View>
      {description !== '' && <Text variant="bodyLarge">{description}</Text>}
      {tags.length > 0 && (
        <View style={layout.wrap}>
          {tags.map((tag, index) => (
            <Tag key={index}>{tag}</Tag>
          ))}
        </View>
      )}
    </View>
  );
}

export function WineryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWinery(id);
  const online = useOnline();
  const name = query.data?.name;
  return (
    <Screen
      bareHeader
      title={name ?? 'Winery'}
      actions={
        name !== undefined && (
          <>
            <FavouriteButton wineryId={id} />
            <IconAction
              icon="share-variant-outline"
              label="Share"
              onPress={() => shareLink(name, `/wineries/${id}`)}
            />
          </>
        )
      }
    >
      <Loaded query={query} noun="winery">
        {(winery) => (
          <ScrollView>
            <Introduction winery={winery} />
            <WinerySections winery={winery} />
            {winery.partial && (
              <Muted style={[layout.padded, layout.centered]}>
                {online
                  ? 'Loading wines, events and more…'
                  : 'Wines, events and more will load when the signal returns.'}
              </Muted>
            )}
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: space.sm, paddingBottom: space.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
