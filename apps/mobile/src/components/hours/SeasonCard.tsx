import type { DayHours } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DayBox } from '@/components/form/DayBox';
import { IconAction } from '@/components/ui/Action';
import { Card, layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { describeWeek, spanOf } from './describe-week';
import { WeekEditor } from './WeekEditor';

export interface SeasonDraft {
  /** Tells seasons apart while others are added and removed. */
  key: number;
  from: string;
  to: string;
  hours: DayHours[];
}

interface Props {
  season: SeasonDraft;
  today: string;
  faults: { from?: string; to?: string };
  onChange(season: SeasonDraft): void;
  onRemove(): void;
}

/** A season in a few lines, which opens to be edited. A new one, or one with a fault, opens by itself. */
export function SeasonCard({ season, today, faults, onChange, onRemove }: Props): ReactElement {
  const reader = useReader();
  const { from, to, hours } = season;
  const [editing, setEditing] = useState(from === '');
  if (!editing && (faults.from || faults.to)) setEditing(true);
  const name = from ? spanOf(from, to || from) : 'New season';
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <Text variant="titleMedium" style={layout.fill}>
          {name}
        </Text>
        <IconAction
          icon={editing ? 'chevron-up' : 'pencil-outline'}
          label={`${editing ? 'Fold' : 'Edit'} ${name}`}
          onPress={() => setEditing(!editing)}
        />
        <IconAction icon="trash-can-outline" label={`Remove ${name}`} onPress={onRemove} />
      </View>
      {editing ? (
        <View style={layout.stack}>
          <DayBox
            yearly
            label="First day"
            from={today}
            value={from}
            error={faults.from}
            onChange={(typed) => onChange({ ...season, from: typed })}
          />
          <DayBox
            yearly
            label="Last day"
            hint="Leave empty for one day, such as a holiday."
            from={today}
            value={to}
            error={faults.to}
            onChange={(typed) => onChange({ ...season, to: typed })}
          />
          <WeekEditor
            label="Hours in this season"
            week={hours}
            onChange={(week) => onChange({ ...season, hours: week })}
          />
        </View>
      ) : (
        <Muted>{describeWeek(hours, reader)}</Muted>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingTop: space.xs, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
