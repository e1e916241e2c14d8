import { formatWeekday, readTime } from '@winery-guide/rules';
import type { DayHours } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TimeBox, boxRow } from '@/components/form/TimeBox';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Muted } from '@/components/ui/Words';
import { useReader } from '@/stores/clock';
import { CopyToDays } from './CopyToDays';
import { DAY_KINDS, draftOfDay, readDay, type DayDraft, type DayKind, type TimeKey } from './day-draft';
import { HoursText } from './HoursText';

interface Props {
  hours: DayHours;
  /** In a week with no hours yet, the boxes for them are ready. */
  startOpen: boolean;
  /** With this day and those it is copied to; with none when nothing changed. */
  onDone(days: DayHours[]): void;
}

/** Sets one day. Closing it keeps what was typed, so a stray tap loses nothing. */
export function DaySheet({ hours: stored, startOpen, onDone }: Props): ReactElement {
  const { day } = stored;
  const reader = useReader();
  const [first] = useState((): DayDraft => ({
    ...draftOfDay(stored, reader),
    ...(startOpen && { kind: 'open' }),
  }));
  const [draft, setDraft] = useState(first);
  const [copies, setCopies] = useState<number[]>([]);
  const [refused, setRefused] = useState(false);
  const { hours, faults } = readDay(day, draft);
  const change = (part: Partial<DayDraft>): void => setDraft({ ...draft, ...part });

  function finish(): void {
    if (draft === first && copies.length === 0) onDone([]);
    else if (hours) onDone([day, ...copies].map((target) => ({ ...hours, day: target })));
    else setRefused(true);
  }

  const box = (key: TimeKey, label: string, example: string): ReactElement => (
    <TimeBox
      label={label}
      example={example}
      value={draft[key]}
      error={refused ? faults[key] : undefined}
      after={key === 'open' ? undefined : readTime(draft.open)}
      onChange={(typed) => change({ [key]: typed })}
    />
  );

  return (
    <Sheet
      title={formatWeekday(day, 'longWeekday', reader)}
      onClose={finish}
      footer={
        <>
          {hours && (
            <HoursText hours={hours} aria-live="polite" variant="titleMedium" style={layout.centered} />
          )}
          {refused && !hours && (
            <Action label="Discard these changes" emphasis="danger" onPress={() => onDone([])} />
          )}
          <Action label="Done" emphasis="filled" onPress={finish} />
        </>
      }
    >
      <View role="radiogroup" aria-label="This day is">
        <ChipRow>
          {Object.entries(DAY_KINDS).map(([kind, label]) => (
            <Chip
              key={kind}
              role="radio"
              label={label}
              selected={draft.kind === kind}
              onPress={() => change({ kind: kind as DayKind })}
            />
          ))}
        </ChipRow>
      </View>
      {draft.kind === 'appointment' && <Muted>Times are optional. The day never shows as open.</Muted>}
      {(draft.kind === 'open' || draft.kind === 'appointment') && (
        <View style={layout.tight}>
          <View style={boxRow}>
            {box('open', 'Opens', '10:00')}
            {box('close', 'Closes', '17:00')}
          </View>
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
      <CopyToDays day={day} chosen={copies} onChange={setCopies} />
    </Sheet>
  );
}
