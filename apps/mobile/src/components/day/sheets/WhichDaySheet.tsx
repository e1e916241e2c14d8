import {
  groundOf,
  localDate,
  proposeDate,
  seeWineries,
  stopIdsOf,
  usualTiming,
  withStops,
} from '@winery-guide/rules';
import { LIMITS, type WinerySummary } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { nameDay } from '@/components/form/WhenPicker';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Name } from '@/components/ui/Words';
import { useWineriesById } from '@/hooks/wineries';
import { hapticTick } from '@/lib/device/haptics';
import { counted, dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import { addDay, saveDay, type Day } from '@/stores/days';
import { DateChoice } from './DateChoice';
import { HoursThatDay } from './StopChoice';

interface Props {
  winery: WinerySummary;
  days: Day[];
  onClose(): void;
}

/** Adds a winery to one of the days to come, or to a new one. */
export function WhichDaySheet({ winery, days, onClose }: Props): ReactElement {
  const now = useNow();
  const reader = useReader();
  const { timezone } = winery;
  const today = localDate(timezone, now);
  const withRoom = days.filter((each) => stopIdsOf(each).length < LIMITS.stopsPerTrail);
  const [dayId, setDayId] = useState(withRoom[0]?.id);
  const [newDate, setNewDate] = useState(() => proposeDate(groundOf([winery], []), now));
  const day = withRoom.find(({ id }) => id === dayId);
  const stops = useWineriesById(day ? stopIdsOf(day) : [], { ask: false }).data?.found.values() ?? [];
  const ground = groundOf([...stops, winery], []);

  function add(): void {
    const plan = { ...usualTiming(newDate, timezone, now), steps: [{ id: winery.id }] };
    if (day) saveDay(withStops(day, [winery], ground, now));
    else addDay({ ...plan, seen: seeWineries([winery], newDate) });
    hapticTick();
    onClose();
  }

  return (
    <Sheet
      title="Add to my day"
      onClose={onClose}
      footer={<Action label="Add" emphasis="filled" onPress={add} />}
    >
      {withRoom.length > 0 && (
        <View role="radiogroup" aria-label="Your days">
          <ChipRow>
            {withRoom.map((each) => (
              <Chip
                key={each.id}
                role="radio"
                label={dotted(nameDay(each.date, today, reader), counted(stopIdsOf(each).length, 'stop'))}
                selected={each === day}
                onPress={() => setDayId(each.id)}
              />
            ))}
            <Chip
              role="radio"
              label="A new day"
              icon="plus"
              selected={!day}
              onPress={() => setDayId(undefined)}
            />
          </ChipRow>
        </View>
      )}
      {!day && <DateChoice date={newDate} today={today} onChange={setNewDate} />}
      <View>
        <Name>{winery.name}</Name>
        <HoursThatDay winery={winery} date={day?.date ?? newDate} />
      </View>
    </Sheet>
  );
}
