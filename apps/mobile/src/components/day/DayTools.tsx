import { MOST_BREAKS, isBreak, visitsOf, withBreak } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import type { ShownDay } from '@/hooks/days';
import { RADIUS, space, useColors } from '@/lib/theme';
import { saveDay } from '@/stores/days';
import { takeBestOrder } from './acts';

function Tool({
  icon,
  label,
  ...props
}: {
  icon: GlyphName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}): ReactElement {
  const colors = useColors();
  return (
    <Tap role="button" style={[styles.tool, { backgroundColor: colors.surfaceVariant }]} {...props}>
      <Glyph name={icon} color={colors.primary} />
      <Text variant="labelMedium" style={layout.centered}>
        {label}
      </Text>
    </Tap>
  );
}

export function DayTools({
  shown,
  onOpen,
}: {
  shown: ShownDay;
  onOpen(sheet: 'timing' | 'stops'): void;
}): ReactElement {
  const { day, ground, now, rest, findingDrives } = shown;
  return (
    <View style={styles.tools}>
      <Tool icon="calendar-edit-outline" label="When" onPress={() => onOpen('timing')} />
      <Tool icon="map-marker-plus-outline" label="Add stops" onPress={() => onOpen('stops')} />
      <Tool
        icon="silverware-fork-knife"
        label="Add break"
        disabled={!rest.next || day.steps.filter(isBreak).length >= MOST_BREAKS}
        onPress={() => saveDay(withBreak(day, ground, now))}
      />
      <Tool
        icon="auto-fix"
        label="Best order"
        disabled={visitsOf(rest).length < 2 || findingDrives}
        onPress={() => takeBestOrder(shown)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginVertical: space.xs },
  tool: {
    flexGrow: 1,
    minWidth: 66,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
  },
});
