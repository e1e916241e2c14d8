import { describeHours } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TimeBox, boxRow, writeRange } from '@/components/form/TimeBox';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { useReader } from '@/stores/clock';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { DAY_KINDS, readDay, type DayDraft, type DayKind, type TimeKey } from './day-draft';

const HINTS: Partial<Record<DayKind, string>> = {
  appointment: 'Times are optional. The day never shows as open.',
  inDoubt: 'For a day on which you may or may not open. Visitors also see your note on the hours.',
};

interface Props {
  draft: DayDraft;
  showsFaults: boolean;
  onChange(draft: DayDraft): void;
}

/** What kind of day it is, and its times. */
export function HoursBoxes({ draft, showsFaults, onChange }: Props): ReactElement {
  const reader = useReader();
  const { faults, times, choices } = readDay(draft);
  const change = (part: Partial<DayDraft>): void => onChange({ ...draft, ...part });
  const box = (key: TimeKey, label: string, example: string): ReactElement => (
    <TimeBox
      label={label}
      example={example}
      value={draft[key]}
      readAs={times?.[key]}
      error={showsFaults ? faults[key] : undefined}
      onChange={(typed) => change({ [key]: typed })}
    />
  );
  return (
    <>
      <ChipChoice
        label="This day is"
        labelHidden
        options={Object.entries(DAY_KINDS) as [DayKind, string][]}
        chosen={draft.kind}
        onChoose={(kind) => change({ kind })}
      />
      {HINTS[draft.kind] && <Muted>{HINTS[draft.kind]}</Muted>}
      {(draft.kind === 'open' || draft.kind === 'appointment') && (
        <View style={layout.stack}>
          <View style={boxRow}>
            {box('open', 'Opens', '10:00')}
            {box('close', 'Closes', '17:00')}
          </View>
          {choices && (
            <ChipChoice
              label="Which do you mean?"
              options={choices.map((range) => [range, describeHours(range, reader)])}
              chosen={undefined}
              onChoose={(range) => change(writeRange(range, reader))}
            />
          )}
          <ChipRow>
            <Chip
              label="With a break"
              icon="plus"
              selected={draft.withBreak}
              onPress={() => change({ withBreak: !draft.withBreak })}
            />
          </ChipRow>
          {draft.withBreak && (
            <View style={boxRow}>
              {box('breakStart', 'Break starts', '12:30')}
              {box('breakEnd', 'Break ends', '13:30')}
            </View>
          )}
        </View>
      )}
    </>
  );
}
