import type { Hours } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '@/components/ui/Action';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { RADIUS, space, useColors } from '@/lib/theme';
import { HoursText } from './HoursText';

interface Props<T> {
  days: T[];
  nameOf(day: T): string;
  onEdit(day: NoInfer<T>): void;
  onChange(days: T[]): void;
}

/** Days that depart from the week, each of which opens to be set, or is removed. */
export function SpecialDays<T extends Hours>({
  days,
  nameOf,
  onEdit,
  onChange,
}: Props<T>): ReactElement | null {
  const { surface, outlineVariant: borderColor, primary } = useColors();
  if (days.length === 0) return null;
  return (
    <View style={[dayList.frame, { backgroundColor: surface, borderColor }]}>
      {days.map((day, index) => (
        <View key={index} style={[styles.row, index > 0 && dayList.ruled, { borderColor }]}>
          <Tap role="button" style={[layout.fill, layout.inline, dayList.day]} onPress={() => onEdit(day)}>
            <View style={layout.fill}>
              <Text variant="labelLarge">{nameOf(day)}</Text>
              <HoursText hours={day} variant="bodyMedium" />
            </View>
            <Glyph name="pencil-outline" size={18} color={primary} />
          </Tap>
          <IconAction
            icon="trash-can-outline"
            label={`Remove ${nameOf(day)}`}
            onPress={() => onChange(days.filter((other) => other !== day))}
          />
        </View>
      ))}
    </View>
  );
}

export const dayList = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS },
  day: { paddingHorizontal: space.md, paddingVertical: space.xs },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
});
