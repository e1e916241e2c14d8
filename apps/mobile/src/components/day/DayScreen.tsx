import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Action, IconAction } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useShownDay } from '@/hooks/days';
import { useReader } from '@/stores/clock';
import { useDays, type Day } from '@/stores/days';
import { CalendarButton } from './CalendarButton';
import { DayView } from './DayView';
import { shareDay } from './sharing';
import { dayName } from './wording';

export function NoDay({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Screen title="Day">
      <Blank icon="calendar-remove-outline" title={title} message={message}>
        <Action label="See the trails" emphasis="filled" onPress={() => router.dismissTo('/trails')} />
      </Blank>
    </Screen>
  );
}

function StoredDay({ day }: { day: Day }): ReactElement {
  const reader = useReader();
  const query = useShownDay(day);
  const shown = query.data;
  const actions = shown && shown.ground.wineries.size > 0 && (
    <>
      <CalendarButton shown={shown} />
      <IconAction icon="share-variant-outline" label="Share" onPress={() => shareDay(shown, reader)} />
    </>
  );
  return (
    <Screen wide title={shown ? dayName(shown, reader) : 'Day'} actions={actions}>
      <Loaded query={query} noun="day">
        {(loaded) => <DayView shown={loaded} />}
      </Loaded>
    </Screen>
  );
}

export function DayScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const day = useDays(({ days }) => days.find((each) => each.id === id));
  return day ? (
    <StoredDay day={day} />
  ) : (
    <NoDay
      title="Not on this device"
      message="A day stays on the device that planned it. To send one, use its Share button."
    />
  );
}
