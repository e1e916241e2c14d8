import AsyncStorage from '@react-native-async-storage/async-storage';
import { NOT_STARTED, STAY_MINUTES, USUAL_START, localDate, phaseOf, type DayOut } from '@winery-guide/rules';
import { getCalendars } from 'expo-localization';
import { saveDay } from '@/stores/days';
import { storedTrailOrder } from './trails';

const PLANS_KEY = 'plans';

/** What release 0.1.0 kept for a trail. Its stops took their order from the trail, and its ticks had no day. */
interface TrailProgress {
  choices?: Pick<DayOut, 'date' | 'start' | 'stayMinutes'> & {
    reversed: boolean;
    chosen: string[];
    stays: Record<string, number>;
  };
  ticks: Record<string, number>;
}

/** The plan as a day, and a day for each other date on which stops were ticked. */
function daysOf({ choices, ticks }: TrailProgress, trailOrder: string[], timezone: string): DayOut[] {
  const days = new Map<string, DayOut>();
  if (choices) {
    const { chosen, reversed, stays, ...timing } = choices;
    const ids = [...new Set([...trailOrder, ...chosen])].filter((id) => chosen.includes(id));
    const steps = (reversed ? ids.reverse() : ids).map((id) => ({ id, minutes: stays[id] }));
    days.set(timing.date, { ...timing, ...NOT_STARTED, steps });
  }
  for (const [id, tickedAt] of Object.entries(ticks).sort(([, a], [, b]) => a - b)) {
    const planned = choices && phaseOf(choices.date, timezone, tickedAt) === 'today';
    const date = planned ? choices.date : localDate(timezone, tickedAt);
    const day = days.get(date) ?? {
      date,
      start: USUAL_START,
      stayMinutes: STAY_MINUTES.usual,
      ...NOT_STARTED,
      steps: [],
    };
    const steps = day.steps.some((step) => step.id === id) ? day.steps : [...day.steps, { id }];
    days.set(date, { ...day, steps, ticks: { ...day.ticks, [id]: tickedAt } });
  }
  return [...days.values()].filter(({ steps }) => steps.length > 0);
}

/** Once the days are loaded, makes days of any plans and ticks that release 0.1.0 stored. */
export async function carryOverPlans(): Promise<void> {
  const stored = await AsyncStorage.getItem(PLANS_KEY);
  if (!stored) return;
  const { state } = JSON.parse(stored) as { state: { byTrail: Record<string, TrailProgress> } };
  const timezone = getCalendars()[0].timeZone ?? 'UTC';
  for (const [trailId, progress] of Object.entries(state.byTrail)) {
    // The ids are made from the plan, so that a start that was cut short doubles nothing.
    for (const day of daysOf(progress, (await storedTrailOrder(trailId)) ?? [], timezone))
      saveDay({ ...day, id: `${trailId}-${day.date}`, trailId, seen: {} });
  }
  await AsyncStorage.removeItem(PLANS_KEY);
}
