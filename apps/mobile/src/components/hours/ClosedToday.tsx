import {
  addDays,
  changeOn,
  closingsOfLastNight,
  describeHours,
  formatDateNear,
  formatTime,
  hoursOn,
  localDate,
  zoneClock,
} from '@winery-guide/rules';
import type { DateChange, WineryDetail } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WriteAction } from '@/components/console/WriteAction';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Fact } from '@/components/ui/Words';
import { setClosed, setDateHours, setEarlyClosing } from '@/hooks/hours';
import { space, useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import { useOnline } from '@/stores/connectivity';
import { EarlyClosingSheet } from './EarlyClosingSheet';
import { OneDateSheet } from './OneDateSheet';

function InForce({
  change,
  name,
  undo,
}: {
  change: string;
  name: string;
  undo(): Promise<unknown>;
}): ReactElement {
  return (
    <View style={layout.inline}>
      <View style={layout.fill}>
        <Fact icon="calendar-clock-outline" color={useColors().caution}>
          {change}
        </Fact>
      </View>
      <WriteAction label="Undo" spokenAs={`Undo ${name}`} icon="undo" write={undo} />
    </View>
  );
}

/** Changes today, or another date, in all of a winery's rooms at once, and takes each change back. */
export function ClosedToday({ winery }: { winery: WineryDetail }): ReactElement | null {
  const { id, rooms, timezone } = winery;
  const [now, reader, online] = [useNow(), useReader(), useOnline()];
  const [sheet, setSheet] = useState<'early' | 'date'>();
  // A phone that lacks the zone could close the wrong day.
  if (rooms.length === 0 || !zoneClock(timezone).isKnown) return null;

  const today = localDate(timezone, now);
  // After midnight, it is still last night's hours that would be cut short.
  const tradingDate = closingsOfLastNight(winery, now).length > 0 ? addDays(today, -1) : today;
  const changed = <Part extends keyof DateChange>(date: string, part: Part): DateChange[Part] | undefined =>
    rooms.map((room) => changeOn(room, date)?.[part]).find(Boolean);
  const closesAt = changed(tradingDate, 'closesAt');
  const dates = [...new Set(rooms.flatMap(({ dateChanges }) => dateChanges?.map(({ date }) => date) ?? []))];
  const allClosed = rooms.every(({ closedDates }) => closedDates.includes(today));
  const button = { emphasis: 'tonal', style: styles.button, disabled: !online } as const;

  return (
    <>
      {changed(today, 'closed') && (
        <InForce change="Closed all day today" name="closed today" undo={() => setClosed(id, today, false)} />
      )}
      {closesAt && !allClosed && (
        <InForce
          change={`Closing early, at ${formatTime(closesAt, reader)}`}
          name="closing early"
          undo={() => setEarlyClosing(id, tradingDate, null)}
        />
      )}
      {dates.sort().map((date) => {
        const hours = date >= today && changed(date, 'hours');
        const name = formatDateNear(date, today, 'weekdayMonthDay', reader);
        return (
          hours && (
            <InForce
              key={date}
              change={`${name}: ${describeHours(hours, reader)}`}
              name={`the hours for ${name}`}
              undo={() => setDateHours(id, date, null)}
            />
          )
        );
      })}
      <View style={styles.buttons}>
        {!allClosed && (
          <WriteAction
            {...button}
            label="Closed today"
            icon="door-closed-lock"
            write={() => setClosed(id, today, true)}
          />
        )}
        {rooms.some((room) => hoursOn(room, tradingDate).open) && (
          <Action
            {...button}
            label="Closing early today"
            icon="clock-alert-outline"
            onPress={() => setSheet('early')}
          />
        )}
        <Action
          {...button}
          label="Hours for one date"
          icon="calendar-edit-outline"
          onPress={() => setSheet('date')}
        />
      </View>
      {sheet === 'early' && (
        <EarlyClosingSheet winery={winery} date={tradingDate} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'date' && <OneDateSheet winery={winery} today={today} onClose={() => setSheet(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
