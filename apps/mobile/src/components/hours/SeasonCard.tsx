import { spanOf } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '@/components/ui/Action';
import { Card, layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { describeWeek } from './describe-week';
import type { SeasonDraft } from './season-draft';
import { SeasonEnd } from './SeasonEnd';
import { WeekEditor } from './WeekEditor';

const ENDS = [
  ['from', 'First day', 'A date, or a holiday’s name.'],
  ['to', 'Last day', 'Leave empty for one day.'],
] as const;

interface Props {
  season: SeasonDraft;
  wineryId: string;
  today: string;
  faults: { from?: string; to?: string };
  onChange(season: SeasonDraft): void;
  onRemove(): void;
}

/** A season in a few lines, which opens to be edited. A new one, or one with a fault, opens by itself. */
export function SeasonCard({ season, wineryId, today, faults, onChange, onRemove }: Props): ReactElement {
  const reader = useReader();
  const { from, to, hours } = season;
  const [editing, setEditing] = useState(from.typed === '');
  if (!editing && (faults.from || faults.to)) setEditing(true);
  const name = from.typed ? spanOf(from.typed, to.typed || from.typed) : 'New season';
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
          {ENDS.map(([end, label, hint]) => (
            <SeasonEnd
              key={end}
              label={label}
              hint={hint}
              wineryId={wineryId}
              today={today}
              end={season[end]}
              error={faults[end]}
              onChange={(draft) => onChange({ ...season, [end]: draft })}
            />
          ))}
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
