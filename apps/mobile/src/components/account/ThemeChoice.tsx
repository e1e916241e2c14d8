import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipChoice } from '@/components/ui/ChipChoice';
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
      <ChipChoice
        labelHidden
        label="Theme"
        options={CHOICES}
        chosen={chosen}
        onChoose={(appearance) => useSettings.setState({ appearance })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: space.lg, gap: space.xs } });
