import { localDate } from '@winery-guide/rules';
import type { TastingRoom, WineryDetail } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { WriteAction } from '@/components/console/WriteAction';
import { api } from '@/stores/api';
import { useNow } from '@/stores/clock';
import { stillInForce } from './closures';

/** Closes every room for the winery's today in one tap, and takes that back. */
export function ClosedToday({ winery }: { winery: WineryDetail }): ReactElement | null {
  const today = localDate(winery.timezone, useNow());
  // Undoing must leave a room closed that was closed already.
  const [closedHere, setClosedHere] = useState<{ roomId: string; date: string }[]>([]);
  const undoable = closedHere.filter(({ date }) => date === today).map(({ roomId }) => roomId);
  const isClosed = ({ closedDates }: TastingRoom): boolean => closedDates.includes(today);

  const latestRooms = async (): Promise<TastingRoom[]> => (await api().wineries.get(winery.id)).rooms;
  const saveDates = (room: TastingRoom, dates: string[]): Promise<unknown> =>
    api().sections.update(winery.id, 'rooms', room.id, {
      ...room,
      closedDates: stillInForce(dates, today).sort(),
    });

  async function close(): Promise<void> {
    for (const room of (await latestRooms()).filter((each) => !isClosed(each))) {
      setClosedHere((before) => [...before, { roomId: room.id, date: today }]);
      await saveDates(room, [...room.closedDates, today]);
    }
  }

  async function reopen(): Promise<void> {
    for (const room of (await latestRooms()).filter(isClosed)) {
      if (undoable.length > 0 && !undoable.includes(room.id)) continue;
      await saveDates(
        room,
        room.closedDates.filter((date) => date !== today),
      );
    }
    setClosedHere([]);
  }

  const { rooms } = winery;
  if (rooms.length === 0) return null;
  if (!rooms.every(isClosed)) {
    return <WriteAction label="Closed today" icon="door-closed-lock" emphasis="tonal" write={close} />;
  }
  const question = {
    title: `Reopen all ${rooms.length} rooms today?`,
    message: 'To reopen only one, remove today from its closed dates.',
    action: 'Reopen all',
  };
  return (
    <WriteAction
      label="Undo closed today"
      icon="undo"
      emphasis="tonal"
      question={undoable.length === 0 && rooms.length > 1 ? question : undefined}
      write={reopen}
    />
  );
}
