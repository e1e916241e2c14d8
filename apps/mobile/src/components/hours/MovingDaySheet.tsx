import { formatDate, formatMonth, nameYearlyDay, nextDateOf, shiftedDay } from '@winery-guide/rules';
import type { YearlyDay } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/lib/device/announce';
import { useReader } from '@/stores/clock';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { HolidayList } from './HolidayList';
import { MONTHS, NthWeekday } from './NthWeekday';

const SHIFTS = [
  [-1, 'The day before'],
  [0, 'That day'],
  [1, 'The day after'],
] as const;

interface Props {
  title: string;
  wineryId: string;
  today: string;
  onDone(day?: YearlyDay): void;
}

/** Chooses a season's first or last day among those that move from year to year. */
export function MovingDaySheet({ title, wineryId, today, onDone }: Props): ReactElement {
  const reader = useReader();
  const [byHoliday, setByHoliday] = useState(true);
  const [holiday, setHoliday] = useState<YearlyDay>();
  const [weekday, setWeekday] = useState<YearlyDay & { kind: 'weekday' }>({
    kind: 'weekday',
    month: 5,
    weekday: 6,
    nth: 1,
  });
  const [shift, setShift] = useState<-1 | 0 | 1>(0);
  const chosen = byHoliday ? holiday : weekday;
  const day = chosen && shiftedDay(chosen, shift);
  const next = day && nextDateOf(day, today);
  const summary = next && `${nameYearlyDay(day, reader)}: next on ${formatDate(next, 'full', reader)}`;
  useAnnouncement(summary);
  return (
    <Sheet
      title={title}
      onClose={() => onDone()}
      footer={
        <>
          {summary && (
            <Text role="status" variant="titleMedium" style={layout.centered}>
              {summary}
            </Text>
          )}
          <Action label="Use this day" emphasis="filled" disabled={!day} onPress={() => onDone(day)} />
        </>
      }
    >
      <ChipChoice
        label="Go by"
        options={[
          [true, 'A holiday'],
          [false, 'A weekday of a month'],
        ]}
        chosen={byHoliday}
        onChoose={setByHoliday}
      />
      {byHoliday ? (
        <HolidayList
          wineryId={wineryId}
          today={today}
          role="radio"
          offers={({ kind }) => kind !== 'listed'}
          isChosen={({ name }) => name === holiday?.name}
          onPress={setHoliday}
        />
      ) : (
        <>
          <NthWeekday day={weekday} onChange={setWeekday} />
          <ChipChoice
            label="Month"
            options={MONTHS.map((month) => [month, formatMonth(month, reader)])}
            chosen={weekday.month}
            onChoose={(month) => setWeekday({ ...weekday, month })}
          />
        </>
      )}
      <ChipChoice label="Use" options={[...SHIFTS]} chosen={shift} onChoose={setShift} />
    </Sheet>
  );
}
