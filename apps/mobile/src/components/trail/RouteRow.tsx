import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { RADIUS, space, useColors } from '@/lib/theme';
import { DISC } from './StopNumber';

/** A row's place in its list. */
export interface RowPlace {
  /** Whether the route's line runs on to the row above, and below. */
  joined: [above: boolean, below: boolean];
  selected: boolean;
  onSelect(): void;
}

interface Props extends RowPlace {
  marker: ReactNode;
  /** The way here. */
  leg?: ReactNode;
  trailing?: ReactNode;
  /** Shown while the row is selected. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A stop of a trail or a day, on the line that joins them. */
export function RouteRow({
  joined,
  selected,
  onSelect,
  marker,
  leg,
  trailing,
  actions,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const [above, below] = joined;
  const rail = [styles.rail, { backgroundColor: colors.outlineVariant }];
  return (
    <View style={styles.row}>
      {leg && (
        <View style={styles.leg}>
          <View style={rail} />
          {leg}
        </View>
      )}
      <View style={[styles.card, selected && { backgroundColor: colors.surfaceVariant }]}>
        {(above || leg) && <View style={[rail, styles.railAbove]} />}
        {below && <View style={[rail, styles.railBelow]} />}
        <View style={styles.top}>
          <Tap role="button" aria-expanded={selected} onPress={onSelect} style={styles.summary}>
            {marker}
            <View style={styles.words}>{children}</View>
            {!trailing && (
              <Glyph
                name={selected ? 'chevron-up' : 'chevron-down'}
                color={colors.outline}
                style={styles.chevron}
              />
            )}
          </Tap>
          {trailing}
        </View>
        {selected && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

const TEXT_INSET = space.sm + DISC + space.md;

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm },
  leg: { paddingLeft: TEXT_INSET, paddingRight: space.sm, paddingVertical: space.sm },
  rail: { position: 'absolute', left: space.sm + DISC / 2 - 1, top: 0, bottom: 0, width: 2 },
  railAbove: { height: space.md },
  railBelow: { top: space.md },
  card: { borderRadius: RADIUS },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.sm },
  words: { flex: 1, gap: 3, paddingTop: 2 },
  chevron: { marginTop: space.xs, marginLeft: -space.sm },
  actions: { paddingLeft: TEXT_INSET, paddingRight: space.xs, paddingBottom: space.xs },
});
