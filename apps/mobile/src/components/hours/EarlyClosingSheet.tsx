import { describeHours, hoursOn, readTimeAfter } from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TimeBox, UNREAD_TIME, boxRow } from '@/components/form/TimeBox';
import { Muted } from '@/components/ui/Words';
import { setEarlyClosing } from '@/hooks/hours';
import { useReader } from '@/stores/clock';
import { ChangeSheet } from './ChangeSheet';

interface Props {
  winery: WineryDetail;
  date: string;
  onClose(): void;
}

export function EarlyClosingSheet({ winery, date, onClose }: Props): ReactElement {
  const reader = useReader();
  const [typed, setTyped] = useState('');
  const days = winery.rooms.map((room) => ({ name: room.name, ...hoursOn(room, date) }));
  const [firstOpening = '00:00'] = days.flatMap(({ open }) => open ?? []).sort();
  // Nobody who is open around the clock means 3 AM by "3".
  const close = readTimeAfter(firstOpening < '08:00' ? '08:00' : firstOpening, typed);
  return (
    <ChangeSheet
      title="Closing early today"
      write={close ? () => setEarlyClosing(winery.id, date, close) : undefined}
      onClose={onClose}
    >
      {(showsFaults) => (
        <>
          <Muted>{days.map((day) => `${day.name}: ${describeHours(day, reader)}`).join('\n')}</Muted>
          <View style={boxRow}>
            <TimeBox
              label="Closes at"
              example="15:00"
              value={typed}
              readAs={close}
              error={showsFaults && !close ? UNREAD_TIME : undefined}
              onChange={setTyped}
            />
          </View>
        </>
      )}
    </ChangeSheet>
  );
}
