import { replan, setOff, withStepChanged, withStepMoved, withoutStep } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WineryChips } from '@/components/trail/StopParts';
import { IconAction } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import type { ShownDay } from '@/hooks/days';
import { space, useColors } from '@/lib/theme';
import { saveDay } from '@/stores/days';
import { saveWithUndo, skip, tick } from '../acts';
import { StayStepper } from '../sheets/TimingFields';
import type { Row } from './rows';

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
  const colors = useColors();
  const { day, ground, now, rest } = shown;
  const { id, winery, entry, apart } = row;
  const visit = entry?.winery && entry;
  const name = winery?.name ?? 'the break';
  const move = (by: -1 | 1): void => saveDay(withStepMoved(day, id, by, ground, now));
  const putBack = (): void =>
    saveDay(replan(day, { skipped: day.skipped.filter((other) => other !== id) }, ground, now));
  return (
    <>
      <ChipRow>
        {entry && !visit && (
          <StayStepper
            minutes={entry.step.minutes ?? day.stayMinutes}
            where="for the break"
            onChange={(minutes) => saveDay(withStepChanged(day, { ...entry.step, minutes }))}
          />
        )}
        {entry?.current && !visit && (
          <Chip role="button" label="End it now" icon="check" onPress={() => tick(shown, id)} />
        )}
        {visit?.current && (
          <Chip role="button" label="Not there yet" icon="update" onPress={() => saveDay(setOff(day, now))} />
        )}
        {visit && (
          <Chip role="button" label="Booking and stay" icon="bookmark-check-outline" onPress={onEdit} />
        )}
        {visit && rest.phase === 'today' && (
          <Chip role="button" label="Skip" icon="skip-next-outline" onPress={() => skip(shown, visit)} />
        )}
        {apart && rest.phase !== 'over' && (
          <Chip role="button" label="Put back" icon="undo" onPress={putBack} />
        )}
        {winery && <WineryChips winery={winery} />}
      </ChipRow>
      {entry && (
        <View style={styles.order}>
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
          <View style={layout.fill} />
          <IconAction
            icon="trash-can-outline"
            label={`Remove ${name}`}
            color={colors.error}
            onPress={() => saveWithUndo(day, withoutStep(day, id, ground, now), `Removed ${name}.`)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ order: { flexDirection: 'row', marginLeft: -space.sm } });
