import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Heading } from '@/components/ui/Words';
import { space } from '@/lib/theme';
import { useSettings, type Appearance } from '@/stores/settings';

const CHOICES: [Appearance, string][] = [
  ['system', 'System'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];

export function ThemeChoice(): ReactElement {
  const chosen = useSettings((settings) => settings.appearance);
  return (
    <View style={styles.section}>
      <Heading>Theme</Heading>
      <View role="radiogroup" aria-label="Theme">
        <ChipRow>
          {CHOICES.map(([appearance, label]) => (
            <Chip
              key={appearance}
              role="radio"
              label={label}
              selected={appearance === chosen}
              onPress={() => useSettings.setState({ appearance })}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: space.lg, gap: space.xs } });
