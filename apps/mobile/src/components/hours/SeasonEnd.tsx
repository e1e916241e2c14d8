import { foldText, formatDate, nextDateOf } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DayBox } from '@/components/form/DayBox';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { useWineryHolidays } from '@/hooks/hours';
import { useReader } from '@/stores/clock';
import { MovingDaySheet } from './MovingDaySheet';
import { draftOfEnd, type EndDraft } from './season-draft';

/** "easter" and "Easter Sunday" are one holiday, as are "Thanksgiving Day" and "thanksgiving". */
const plainName = (name: string): string =>
  foldText(name)
    .replace(/\W/g, '')
    .replace(/(sun)?day$/, '');

interface Props {
  label: string;
  hint: string;
  wineryId: string;
  today: string;
  end: EndDraft;
  error?: string;
  onChange(end: EndDraft): void;
}

/** A season's first or last day: a date or a holiday's name typed, or a day that moves chosen. */
export function SeasonEnd({ label, hint, wineryId, today, end, error, onChange }: Props): ReactElement {
  const reader = useReader();
  const { data: holidays } = useWineryHolidays(wineryId);
  const [choosing, setChoosing] = useState(false);
  const next = end.moving && nextDateOf(end.moving, today);
  const read = (typed: string): EndDraft => ({
    typed,
    moving: holidays?.find(({ name, kind }) => kind !== 'listed' && plainName(name) === plainName(typed)),
  });
  return (
    <View>
      <DayBox
        yearly
        label={label}
        hint={next ? `Every year; next on ${formatDate(next, 'full', reader)}` : hint}
        from={today}
        value={end.typed}
        error={error}
        onChange={(typed) => onChange(read(typed))}
      />
      <View style={layout.wrap}>
        <Action
          label="Choose a day that moves"
          spokenAs={`${label}: choose a day that moves`}
          icon="calendar-sync-outline"
          onPress={() => setChoosing(true)}
        />
      </View>
      {choosing && (
        <MovingDaySheet
          title={label}
          wineryId={wineryId}
          today={today}
          onDone={(day) => {
            setChoosing(false);
            if (day) onChange(draftOfEnd(day, reader));
          }}
        />
      )}
    </View>
  );
}
