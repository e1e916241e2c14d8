import { localDate, soonestDate, usualTiming } from '@winery-guide/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Sheet } from '@/components/ui/Sheet';
import { useNow, useReader } from '@/stores/clock';
import { addDay } from '@/stores/days';
import { DateChoice } from './DateChoice';

/** Begins a day from nothing. */
export function NewDaySheet({ onClose }: { onClose(): void }): ReactElement {
  const now = useNow();
  const { timezone } = useReader();
  const [date, setDate] = useState(soonestDate(timezone, now));
  function begin(): void {
    onClose();
    router.push(`/days/${addDay({ ...usualTiming(date, timezone, now), steps: [] })}`);
  }
  return (
    <Sheet
      title="A day of your own"
      onClose={onClose}
      footer={<Action label="Continue" emphasis="filled" onPress={begin} />}
    >
      <DateChoice date={date} today={localDate(timezone, now)} onChange={setDate} />
    </Sheet>
  );
}
