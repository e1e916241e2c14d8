import { setOff, toggleTick, withSkipped, type Visit } from '@winery-guide/rules';
import type { ShownDay } from '@/hooks/days';
import { openDirections } from '@/lib/device/directions';
import { hapticTick } from '@/lib/device/haptics';
import { notify } from '@/lib/notices';
import { saveDay, useDays, type Day } from '@/stores/days';

/** Saves a change to a day's stops, and offers to take it back. A tick made meanwhile stands. */
export function saveWithUndo({ steps, skipped, setOffAt }: Day, changed: Day, message: string): void {
  saveDay(changed);
  notify(message, {
    label: 'Undo',
    onPress() {
      const latest = useDays.getState().days.find(({ id }) => id === changed.id);
      if (latest) saveDay({ ...latest, steps, skipped, setOffAt });
      notify('Undone.');
    },
  });
}

export function tick({ day }: ShownDay, id: string): void {
  hapticTick();
  saveDay(toggleTick(day, id, Date.now()));
}

export function skip({ day, ground, now }: ShownDay, { winery }: Visit): void {
  saveDay(withSkipped(day, winery.id, ground, now));
}

/** Someone who asks the way to where the clock had them is only now setting off. */
export function go({ day, now }: ShownDay, { winery, current, overdue }: Visit): void {
  if (current || overdue) saveDay(setOff(day, now));
  openDirections(winery);
}
