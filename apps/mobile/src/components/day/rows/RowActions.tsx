import {
  replan,
  setOff,
  withStepChanged,
  withStepMoved,
  withoutStep,
  type Pause,
  type Visit,
} from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WineryChips } from '@/components/trail/StopParts';
import { IconAction } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { ShownDay } from '@/hooks/days';
import { useColors } from '@/lib/theme';
import { saveDay } from '@/stores/days';
import { saveWithUndo, skip, tick } from '../acts';
import { StayStepper } from '../sheets/TimingFields';
import type { Row } from './rows';

function Placing({ shown, entry }: { shown: ShownDay; entry: Visit | Pause }): ReactElement {
  const { day, ground, now, rest } = shown;
  const { id } = entry.step;
  const name = entry.winery?.name ?? 'the break';
  const move = (by: -1 | 1): void => saveDay(withStepMoved(day, id, by, ground, now));
  return (
    <View style={styles.placing}>
      <IconAction
        icon="arrow-up"
        label={`Move ${name} earlier`}
        disabled={entry === rest.ahead[0]}
        onPress={() => move(-1)}
      />
      <IconAction
        icon="arrow-down"
        label={`Move ${name} later`}
        disabled={entry === rest.ahead.at(-1)}
        onPress={() => move(1)}
      />
      <IconAction
        icon="trash-can-outline"
        label={`Remove ${name}`}
        color={useColors().error}
        onPress={() => saveWithUndo(day, withoutStep(day, id, ground, now), `Removed ${name}.`)}
      />
    </View>
  );
}

/** What can be done with the selected row. */
export function RowActions({
  shown,
  row,
  onEdit,
}: {
  shown: ShownDay;
  row: Row;
  onEdit(): void;
}): ReactElement {
  const { day, ground, now, rest } = shown;
  const { id, winery, entry, apart } = row;
  const visit = entry?.winery && entry;
  const putBack = (): void =>
    saveDay(replan(day, { skipped: day.skipped.filter((other) => other !== id) }, ground, now));
  return (
    <>
      {entry && (
        <ChipRow>
          {visit ? (
            <Chip role="button" label="Booking and stay" icon="bookmark-check-outline" onPress={onEdit} />
          ) : (
            <StayStepper
              minutes={entry.step.minutes ?? day.stayMinutes}
              where="for the break"
              onChange={(minutes) => saveDay(withStepChanged(day, { ...entry.step, minutes }))}
            />
          )}
          <Placing shown={shown} entry={entry} />
        </ChipRow>
      )}
      {rest.phase === 'today' && (
        <ChipRow>
          {visit && (
            <Chip role="button" label="Skip" icon="skip-next-outline" onPress={() => skip(shown, visit)} />
          )}
          {visit?.current && (
            <Chip
              role="button"
              label="Not there yet"
              icon="update"
              onPress={() => saveDay(setOff(day, now))}
            />
          )}
          {entry?.current && !visit && (
            <Chip role="button" label="End it now" icon="check" onPress={() => tick(shown, id)} />
          )}
          {apart && <Chip role="button" label="Put back" icon="undo" onPress={putBack} />}
        </ChipRow>
      )}
      {winery && <WineryChips winery={winery} />}
    </>
  );
}

const styles = StyleSheet.create({ placing: { flexDirection: 'row' } });
