import { formatDuration, type PlanChoices, type Visit } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Stepper } from '@/components/form/Stepper';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import type { ListedStop } from '@/hooks/trails';
import { space, useColors } from '@/lib/theme';
import { VerdictLine } from './VerdictLine';

const STAY = { step: 15, least: 15, most: 240 };

export function StayStepper({
  minutes,
  where,
  onChange,
}: {
  minutes: number;
  where: string;
  onChange(minutes: number): void;
}): ReactElement {
  return (
    <Stepper
      {...STAY}
      value={minutes}
      text={formatDuration(minutes)}
      labels={[`Less time at ${where}`, `More time at ${where}`]}
      onChange={onChange}
    />
  );
}

interface Props {
  stop: ListedStop;
  visit: Visit | undefined;
  choices: PlanChoices;
  /** Whether this stop's own stay can be changed. */
  timed: boolean;
  onChange(choices: PlanChoices): void;
}

export function StopChoice({
  stop: { order, winery },
  visit,
  choices,
  timed,
  onChange,
}: Props): ReactElement {
  const colors = useColors();
  const { id, name } = winery;
  const chosen = visit ? choices.chosen.filter((other) => other !== id) : [...choices.chosen, id];
  return (
    <View style={[styles.choice, { borderColor: colors.outlineVariant }]}>
      <Tap
        role="checkbox"
        aria-checked={visit !== undefined}
        onPress={() => onChange({ ...choices, chosen })}
        style={styles.toggle}
      >
        <Glyph
          name={visit ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={visit ? colors.primary : colors.outline}
        />
        <View style={layout.fill}>
          <Text variant="titleMedium">{`${order}. ${name}`}</Text>
          {visit && <VerdictLine visit={visit} date={choices.date} />}
        </View>
      </Tap>
      {visit && timed && (
        <View style={styles.stay}>
          <StayStepper
            minutes={choices.stays[id] ?? choices.stayMinutes}
            where={name}
            onChange={(minutes) => onChange({ ...choices, stays: { ...choices.stays, [id]: minutes } })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { borderTopWidth: StyleSheet.hairlineWidth },
  toggle: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  stay: { alignSelf: 'flex-start', marginLeft: 36, marginBottom: space.md },
});
