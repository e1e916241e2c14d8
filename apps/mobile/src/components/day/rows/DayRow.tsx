import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { RouteRow, type RowPlace } from '@/components/trail/RouteRow';
import { StopNumber, StopSign } from '@/components/trail/StopNumber';
import { StopFacts } from '@/components/trail/StopParts';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Muted, Name } from '@/components/ui/Words';
import type { ShownDay } from '@/hooks/days';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { tick } from '../acts';
import { VerdictLine } from '../VerdictLine';
import { breakName } from '../wording';
import { RowActions } from './RowActions';
import { LeaveBy, Leg, describeWhen } from './RowLines';
import type { Row } from './rows';

function Tick({ name, ticked, onPress }: { name: string; ticked: boolean; onPress(): void }): ReactElement {
  const colors = useColors();
  return (
    <Tap
      role="checkbox"
      aria-checked={ticked}
      aria-label={`Visited ${name}`}
      onPress={onPress}
      style={styles.tick}
    >
      <Glyph
        name={ticked ? 'check-circle' : 'circle-outline'}
        size={26}
        color={ticked ? colors.primary : colors.outline}
      />
    </Tap>
  );
}

interface Props {
  shown: ShownDay;
  row: Row;
  place: RowPlace;
  onEdit(): void;
}

export function DayRow({ shown, row, place, onEdit }: Props): ReactElement {
  const colors = useColors();
  const reader = useReader();
  const { day, ground, rest, trail } = shown;
  const { id, winery, entry, number, tickedAt } = row;
  const visit = entry?.winery && entry;
  const faded = !entry || visit?.verdict === 'closed';
  return (
    <RouteRow
      {...place}
      marker={
        winery ? (
          <StopNumber order={number ?? '–'} faded={faded} />
        ) : (
          <StopSign icon="silverware-fork-knife" />
        )
      }
      leg={visit?.leg && <Leg shown={shown} visit={visit} />}
      trailing={
        winery &&
        rest.phase === 'today' && (
          <Tick name={winery.name} ticked={tickedAt !== undefined} onPress={() => tick(shown, id)} />
        )
      }
      actions={<RowActions shown={shown} row={row} onEdit={onEdit} />}
    >
      <Muted variant="labelLarge" style={[styles.when, !faded && { color: colors.primary }]}>
        {describeWhen(shown, row, reader)}
      </Muted>
      {winery ? (
        <Name style={faded && { color: colors.onSurfaceVariant }}>{winery.name}</Name>
      ) : (
        <Text variant="titleMedium">{breakName(entry ?? {}, ground.timezone)}</Text>
      )}
      {visit && <VerdictLine visit={visit} date={day.date} />}
      {entry && <LeaveBy shown={shown} entry={entry} />}
      {winery && (!faded || place.selected) && (
        <StopFacts
          winery={winery}
          note={trail?.stops.find(({ wineryId }) => wineryId === id)?.offeringNote}
        />
      )}
    </RouteRow>
  );
}

const styles = StyleSheet.create({
  when: { marginTop: 2, marginBottom: -2 },
  tick: { alignItems: 'center', justifyContent: 'center' },
});
