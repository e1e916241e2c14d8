import { describeFee, distanceKm, formatDistance, openingAt } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Fact, Muted, Name, Tag } from '@/components/ui/Words';
import { reused } from '@/lib/reused-style';
import { space, useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import { CallButton } from './CallButton';
import { OpeningLine } from './OpeningLine';

const MOST_TAGS = 3;

interface Props {
  winery: WinerySummary;
  from?: Point | null;
  /** The instant that the label speaks of, when it is not now. */
  at?: number;
  children?: ReactNode;
}

/** Where only a call can tell whether to come. */
function CallAhead({ winery, at }: Pick<Props, 'winery' | 'at'>): ReactElement | null {
  const now = useNow();
  const { state } = openingAt(winery, at ?? now);
  if (state === 'open' || state === 'closed') return null;
  return <CallButton winery={winery} emphasis="plain" style={styles.call} />;
}

export const WineryRow = memo(function WineryRow({ winery, from, at, children }: Props): ReactElement {
  const reader = useReader();
  const colors = useColors();
  const fee = describeFee(winery.rooms, reader.locale);
  return (
    <View
      style={[styles.row, reused({ backgroundColor: colors.surface, borderColor: colors.outlineVariant })]}
    >
      <Tap role="link" onPress={() => router.push(`/wineries/${winery.id}`)} style={styles.link}>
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
      </Tap>
      {/* Beside the link, since VoiceOver cannot reach a button inside one. */}
      <CallAhead winery={winery} at={at} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  link: { gap: 3, paddingHorizontal: space.lg, paddingVertical: space.md },
  call: { alignSelf: 'flex-start', marginTop: -space.md },
  distance: { flexShrink: 0 },
  tags: { marginTop: 2 },
});
