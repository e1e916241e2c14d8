import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { Fact, Heading } from '@/components/ui/Words';
import { WineryRow } from '@/components/winery/WineryRow';
import { useFavourites } from '@/hooks/favourites';
import { space } from '@/lib/theme';
import { useOrigin } from '@/stores/place';

export function FavouriteList(): ReactElement {
  const origin = useOrigin();
  return (
    <View>
      <Heading style={[styles.inset, styles.heading]}>Favourites</Heading>
      <Loaded query={useFavourites()} noun="list">
        {(wineries) =>
          wineries.length > 0 ? (
            wineries.map((winery) => <WineryRow key={winery.id} winery={winery} from={origin} />)
          ) : (
            <View style={styles.inset}>
              <Fact icon="heart-outline">No favourites yet. Tap the heart on a winery to keep it here.</Fact>
            </View>
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  heading: { marginBottom: space.sm },
});
