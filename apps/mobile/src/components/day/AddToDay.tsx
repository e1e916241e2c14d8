import { stopIdsOf } from '@winery-guide/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Action } from '@/components/ui/Action';
import { useMyDays, useShownDay } from '@/hooks/days';
import { useWineriesById } from '@/hooks/wineries';
import type { Day } from '@/stores/days';
import { WhichDaySheet } from './sheets/WhichDaySheet';

interface Props {
  winery: { id: string };
  style?: StyleProp<ViewStyle>;
}

function InDay({ day, style }: { day: Day } & Pick<Props, 'style'>): ReactElement {
  // This also fetches the drives to a winery that was just added, while there is signal.
  useShownDay(day);
  return (
    <Action
      label="In your day"
      icon="calendar-check"
      emphasis="tonal"
      style={style}
      onPress={() => router.navigate(`/days/${day.id}`, { withAnchor: true })}
    />
  );
}

/** A winery's way into a day, and from then on to that day. */
export function AddToDay({ winery: { id }, style }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const { coming } = useMyDays();
  const winery = useWineriesById([id], { ask: false }).data?.found.get(id);
  const day = coming.find((each) => stopIdsOf(each).includes(id));
  if (day) return <InDay day={day} style={style} />;
  return (
    <>
      <Action
        label="Add to my day"
        icon="calendar-plus"
        emphasis="tonal"
        style={style}
        onPress={() => setChoosing(true)}
      />
      {choosing && winery && (
        <WhichDaySheet winery={winery} days={coming} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
