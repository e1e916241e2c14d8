import { formatDuration, formatTime, localDate, type PlanChoices } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { nameDay } from '@/components/form/WhenPicker';
import { IconAction } from '@/components/ui/Action';
import { Card, layout } from '@/components/ui/Layout';
import { Fact, Muted } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import type { Itinerary } from '../itinerary';
import { DayTotals, ESTIMATE_NOTE, FitLine } from './DayTotals';
import { StartOffer } from './StartOffer';

interface Props {
  wineries: WinerySummary[];
  choices: PlanChoices;
  day: NonNullable<Itinerary['day']>;
  /** Once under way, another start is no help. */
  underWay: boolean;
  onChange(choices: PlanChoices): void;
  onEdit(): void;
}

export function PlanCard({ wineries, choices, day, underWay, onChange, onEdit }: Props): ReactElement {
  const reader = useReader();
  const colors = useColors();
  const today = localDate(day.visits[0]?.winery.timezone ?? reader.timezone, useNow());
  return (
    <Card style={styles.card}>
      <View style={layout.inline}>
        <Text role="heading" aria-level={2} variant="titleMedium" style={layout.fill}>
          {`${nameDay(choices.date, today, reader)} from ${formatTime(choices.start, reader)}`}
        </Text>
        <IconAction
          label="Change the plan"
          icon="pencil-outline"
          color={colors.primary}
          style={styles.change}
          onPress={onEdit}
        />
      </View>
      <DayTotals day={day} date={choices.date} />
      <FitLine day={day} />
      {day.lateMinutes > 0 && (
        <Fact
          icon="timer-sand"
          color={colors.caution}
        >{`${formatDuration(day.lateMinutes)} behind, so the times ahead have moved`}</Fact>
      )}
      {!underWay && <StartOffer wineries={wineries} choices={choices} day={day} onChange={onChange} />}
      <Muted variant="bodySmall">{ESTIMATE_NOTE}</Muted>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  change: { marginRight: -space.md, marginBottom: -space.xs },
});
