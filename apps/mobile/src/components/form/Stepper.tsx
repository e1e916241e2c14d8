import { START_STEP_MINUTES, formatTime, timeOfMinutes } from '@winery-guide/rules';
import { MINUTES_A_DAY, minutesOf } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '@/components/ui/Action';
import { TARGET, useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

interface Props {
  value: number;
  text: string;
  step: number;
  least: number;
  most: number;
  /** The names of the two buttons. */
  labels: [less: string, more: string];
  onChange(value: number): void;
}

export function Stepper({ value, text, step, least, most, labels, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
      <IconAction
        icon="minus"
        label={labels[0]}
        color={colors.primary}
        disabled={value - step < least}
        onPress={() => onChange(value - step)}
      />
      <Text aria-live="polite" variant="labelLarge" style={styles.value}>
        {text}
      </Text>
      <IconAction
        icon="plus"
        label={labels[1]}
        color={colors.primary}
        disabled={value + step > most}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

export function TimeStepper({
  time,
  onChange,
}: {
  time: string;
  onChange(time: string): void;
}): ReactElement {
  return (
    <Stepper
      value={minutesOf(time)}
      text={formatTime(time, useReader())}
      step={START_STEP_MINUTES}
      least={0}
      most={MINUTES_A_DAY - 1}
      labels={['Earlier', 'Later']}
      onChange={(minutes) => onChange(timeOfMinutes(minutes))}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: TARGET / 2 },
  value: { minWidth: 72, textAlign: 'center', fontSize: 15 },
});
