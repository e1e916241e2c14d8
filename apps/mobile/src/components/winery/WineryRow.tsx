import { describeFee, distanceKm, formatDistance } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, layout } from '@/components/ui/Layout';
import { Fact, Muted, Name, Tag } from '@/components/ui/Words';
import { useReader } from '@/stores/clock';
import { OpeningLine } from './OpeningLine';

const MOST_TAGS = 3;

interface Props {
  winery: WinerySummary;
  from?: Point | null;
  /** The instant that the label speaks of, when it is not now. */
  at?: number;
  children?: ReactNode;
}

export const WineryRow = memo(function WineryRow({ winery, from, at, children }: Props): ReactElement {
  const reader = useReader();
  const fee = describeFee(winery.rooms, reader.locale);
  return (
    <Row onPress={() => router.push(`/wineries/${winery.id}`)} trailing={null}>
      <View style={layout.spread}>
        <Name>{winery.name}</Name>
        {from && (
          <Muted variant="labelLarge" style={styles.distance}>
            {formatDistance(distanceKm(from, winery), reader, winery.approximate)}
          </Muted>
        )}
      </View>
      <OpeningLine winery={winery} at={at} />
      <View style={layout.wrap}>
        {winery.town !== '' && <Fact icon="map-marker-outline">{winery.town}</Fact>}
        {fee && <Fact icon="glass-wine">{fee}</Fact>}
      </View>
      {winery.tags.length > 0 && (
        <View style={[layout.wrap, styles.tags]}>
          {winery.tags.slice(0, MOST_TAGS).map((tag, index) => (
            <Tag key={index}>{tag}</Tag>
          ))}
        </View>
      )}
      {children}
    </Row>
  );
});

const styles = StyleSheet.create({ distance: { flexShrink: 0 }, tags: { marginTop: 2 } });
