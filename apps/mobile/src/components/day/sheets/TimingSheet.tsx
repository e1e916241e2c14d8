import {
  coarsePoint,
  earliestStart,
  localDate,
  localTime,
  soonestDate,
  withTiming,
  type DayTiming,
} from '@winery-guide/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Muted } from '@/components/ui/Words';
import type { ShownDay } from '@/hooks/days';
import { addDay, saveDay } from '@/stores/days';
import { locateDevice, usePlace } from '@/stores/place';
import { DateChoice } from './DateChoice';
import { TimingFields } from './TimingFields';

/** When and where a day starts. A day that is over and was travelled is kept, and a copy gets the new date. */
export function TimingSheet({ shown, onClose }: { shown: ShownDay; onClose(): void }): ReactElement {
  const { day, ground, now, rest } = shown;
  const { origin, search } = usePlace();
  const over = rest.phase === 'over';
  const [changes, setChanges] = useState<Partial<DayTiming>>(
    over ? { date: soonestDate(ground.timezone, now) } : {},
  );
  const [place, setPlace] = useState<'firstStop' | 'kept' | 'here'>(day.from ? 'kept' : 'firstStop');
  const change = (part: Partial<DayTiming>): void => setChanges({ ...changes, ...part });

  const here = origin ? { ...coarsePoint(origin), label: origin.label } : undefined;
  const from = { firstStop: undefined, kept: day.from, here }[place];
  const moved = !here || here.lat !== day.from?.lat || here.lng !== day.from.lng;
  const today = localDate(ground.timezone, now);
  const soonest = earliestStart(today, ground.timezone, now);
  const movedToToday = changes.date === today && day.date !== today;
  const timing = {
    ...day,
    start: movedToToday && day.start < localTime(ground.timezone, now) ? soonest : day.start,
    ...changes,
    from,
  };
  const placeless = place === 'here' && !here;

  function save(): void {
    const retimed = withTiming(day, timing, ground);
    onClose();
    if (rest.visited.length > 0 && retimed.date !== day.date) router.replace(`/days/${addDay(retimed)}`);
    else saveDay(retimed);
  }

  return (
    <Sheet
      title="Start of the day"
      onClose={onClose}
      footer={<Action label="Save" emphasis="filled" disabled={placeless} onPress={save} />}
    >
      <DateChoice date={timing.date} today={today} onChange={(date) => change({ date })} />
      <View role="radiogroup" aria-label="Start from">
        <Text variant="titleMedium">Start from</Text>
        <ChipRow>
          <Chip
            role="radio"
            label="The first stop"
            selected={place === 'firstStop'}
            onPress={() => setPlace('firstStop')}
          />
          {day.from && (
            <Chip
              role="radio"
              label={day.from.label ?? (moved ? 'Where I was' : 'Where I am')}
              selected={place === 'kept'}
              onPress={() => setPlace('kept')}
            />
          )}
          {moved && (
            <Chip
              role="radio"
              label={here?.label ?? 'Where I am'}
              selected={place === 'here'}
              onPress={() => {
                setPlace('here');
                if (!here) void locateDevice();
              }}
            />
          )}
        </ChipRow>
        {placeless && (
          <Muted role="status">
            {search === 'locating'
              ? 'Finding your location…'
              : 'Your location is not known. Choose a place in Explore.'}
          </Muted>
        )}
      </View>
      <TimingFields timing={timing} onChange={change} />
    </Sheet>
  );
}
