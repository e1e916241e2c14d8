import { describeFee, formatDistance, formatDuration } from '@winery-guide/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';
import { openDirections } from '@/lib/device/directions';
import { RADIUS, space, useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { useReader } from '@/stores/clock';
import type { ItineraryStop } from './itinerary';
import { VerdictLine } from './plan/VerdictLine';
import { DISC, StopNumber } from './StopNumber';

interface Props {
  stop: ItineraryStop;
  /** The plan's date, where there is one. */
  date: string | undefined;
  selected: boolean;
  onSelect(): void;
  onTick(): void;
}

function Leg({ stop: { leg, visit } }: Pick<Props, 'stop'>): ReactElement | null {
  const reader = useReader();
  const colors = useColors();
  if (!leg) return null;
  const drive = visit && visit.driveMinutes > 0 && `about ${formatDuration(visit.driveMinutes)}`;
  return (
    <View style={styles.leg}>
      <View style={[styles.rail, { backgroundColor: colors.outlineVariant }]} />
      <Glyph name="car-outline" size={14} />
      <Muted variant="bodySmall">{dotted(formatDistance(leg.km, reader, leg.approximate), drive)}</Muted>
    </View>
  );
}

export function StopRow({ stop, date, selected, onSelect, onTick }: Props): ReactElement {
  const { winery, order, offeringNote, visit, ticked, leftOut, leg, continues } = stop;
  const colors = useColors();
  const fee = describeFee(winery.rooms, useReader().locale);
  const rail = [styles.rail, { backgroundColor: colors.outlineVariant }];
  return (
    <View style={styles.stop}>
      <Leg stop={stop} />
      <View style={[styles.card, selected && { backgroundColor: colors.surfaceVariant }]}>
        {leg && <View style={[rail, styles.railAbove]} />}
        {continues && <View style={[rail, styles.railBelow]} />}
        <View style={styles.top}>
          <Tap role="button" aria-expanded={selected} onPress={onSelect} style={styles.summary}>
            <StopNumber order={order} faded={ticked || leftOut} />
            <View style={styles.words}>
              <Name style={[styles.name, ticked && { color: colors.onSurfaceVariant }]}>{winery.name}</Name>
              {visit && date && !ticked && <VerdictLine visit={visit} date={date} />}
              {(!visit || ticked || selected) && <OpeningLine winery={winery} />}
              <View style={layout.wrap}>
                {winery.town !== '' && <Fact icon="map-marker-outline">{winery.town}</Fact>}
                {fee && <Fact icon="glass-wine">{fee}</Fact>}
              </View>
              {offeringNote !== '' && (
                <Text variant="bodyMedium" style={styles.note}>
                  {offeringNote}
                </Text>
              )}
            </View>
          </Tap>
          <Tap
            role="checkbox"
            aria-checked={ticked}
            aria-label={`Visited ${winery.name}`}
            onPress={onTick}
            style={styles.tick}
          >
            <Glyph
              name={ticked ? 'check-circle' : 'circle-outline'}
              size={26}
              color={ticked ? colors.primary : colors.outline}
            />
          </Tap>
        </View>
        {selected && (
          <View style={[layout.wrap, styles.actions]}>
            <Action
              label="Winery"
              spokenAs={`Winery page of ${winery.name}`}
              icon="storefront-outline"
              onPress={() => router.push(`/wineries/${winery.id}`)}
            />
            <Action label="Directions" icon="directions" onPress={() => openDirections(winery)} />
          </View>
        )}
      </View>
    </View>
  );
}

const TEXT_INSET = space.sm + DISC + space.md;

const styles = StyleSheet.create({
  stop: { paddingHorizontal: space.sm },
  leg: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: TEXT_INSET,
    paddingVertical: space.xs,
  },
  rail: { position: 'absolute', left: space.sm + DISC / 2 - 1, top: 0, bottom: 0, width: 2 },
  railAbove: { height: space.md },
  railBelow: { top: space.md },
  card: { borderRadius: RADIUS },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, flexDirection: 'row', gap: space.md, paddingLeft: space.sm, paddingVertical: space.sm },
  words: { flex: 1, gap: 3 },
  name: { marginTop: 2 },
  note: { marginTop: 2 },
  tick: { alignItems: 'center', justifyContent: 'center' },
  actions: { paddingLeft: TEXT_INSET - space.lg, columnGap: 0 },
});
