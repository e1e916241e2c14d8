import {
  MOST_STOPS_ORDERED_EXACTLY,
  bestOrder,
  fittingOf,
  formatDuration,
  restOfDay,
  setOff,
  toggleTick,
  totalsOf,
  visitsOf,
  withSkipped,
  type RestOfDay,
  type Visit,
} from '@winery-guide/rules';
import type { ShownDay } from '@/hooks/days';
import { openDirections } from '@/lib/device/directions';
import { hapticTick } from '@/lib/device/haptics';
import { notify } from '@/lib/notices';
import { counted } from '@/lib/wording';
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

function describeGain(rest: RestOfDay, better: RestOfDay): string {
  const more = fittingOf(better) - fittingOf(rest);
  const saved = totalsOf(rest).driveMinutes - totalsOf(better).driveMinutes;
  if (more > 0) return `Reordered to fit ${counted(more, 'more stop')}.`;
  return saved > 0
    ? `Reordered to save ${formatDuration(saved)} of driving.`
    : 'Reordered to suit the times better.';
}

export function takeBestOrder(shown: ShownDay): void {
  const { day, ground, now, rest } = shown;
  const best = bestOrder(day, ground, now);
  const sure = visitsOf(rest).length <= MOST_STOPS_ORDERED_EXACTLY && totalsOf(rest).unknownDrives === 0;
  if (best !== day) saveWithUndo(day, best, describeGain(rest, restOfDay(best, ground, now)));
  else notify(sure ? 'This is already the best order.' : 'No better order was found.');
}
