import type { Wine } from '@winery-guide/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Muted, Tag } from '@/components/ui/Words';
import { describeWine } from '@/components/winery/describe';
import { WineryRecord } from '@/components/winery/WineryRecord';
import { bottleColors, space, useColors } from '@/lib/theme';

function WineDetails({ wine }: { wine: Wine }): ReactElement {
  const { name, type, characteristics, description } = wine;
  return (
    <>
      <View style={[styles.picture, { backgroundColor: useColors().surfaceVariant }]}>
        <Glyph name="bottle-wine" size={128} color={bottleColors[type]} />
      </View>
      <View style={layout.tight}>
        <Text role="heading" variant="headlineMedium">
          {name}
        </Text>
        <Muted variant="bodyLarge">{describeWine(wine)}</Muted>
      </View>
      {characteristics.length > 0 && (
        <View style={layout.wrap}>
          {characteristics.map((characteristic, index) => (
            <Tag key={index}>{characteristic}</Tag>
          ))}
        </View>
      )}
      {description !== '' && <Text variant="bodyLarge">{description}</Text>}
    </>
  );
}

export function WineScreen(): ReactElement {
  const { wineId } = useLocalSearchParams<{ wineId: string }>();
  return (
    <WineryRecord
      noun="wine"
      find={({ wines }) => wines.find(({ id }) => id === wineId)}
      title={({ name }) => name}
    >
      {(wine) => <WineDetails wine={wine} />}
    </WineryRecord>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', padding: space.lg, borderRadius: space.lg },
});
