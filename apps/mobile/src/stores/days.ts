import { NOT_STARTED, stopIdsOf, type DayPlan, type WatchedDay } from '@winery-guide/rules';
import { randomUUID } from 'expo-crypto';
import { onStoredElsewhere } from '@/lib/device/other-tabs';
import { persistedStore } from './persisted';

export interface Day extends WatchedDay {
  id: string;
  /** The trail that it began from, which gives it notes and drives. */
  trailId?: string;
  /** The link that it came from or was last shared as. Opening that link finds it again. */
  link?: string;
  /** What could not be read of that link, until the visitor has been told. */
  linkFaults?: string[];
}

const NAME = 'days';

export const useDays = persistedStore<{ days: Day[] }>(NAME, { days: [] });

// A link opens in a new tab, whose days and ticks the old one would otherwise save over.
onStoredElsewhere(NAME, () => useDays.persist.rehydrate());

export function saveDay(day: Day): void {
  useDays.setState(({ days }) => ({ days: [...days.filter(({ id }) => id !== day.id), day] }));
}

/** Gives the new day's id. */
export function addDay(plan: DayPlan & Partial<Omit<Day, 'id'>>): string {
  const id = randomUUID();
  saveDay({ ...NOT_STARTED, seen: {}, ...plan, id });
  return id;
}

/** The wineries that the device must keep for its days. */
export function dayWineryIds(): string[] {
  return useDays.getState().days.flatMap(stopIdsOf);
}

export function removeDay(id: string): void {
  useDays.setState(({ days }) => ({ days: days.filter((day) => day.id !== id) }));
}
