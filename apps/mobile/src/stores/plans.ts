import type { PlanChoices, Ticks } from '@winery-guide/rules';
import { persistedStore } from './persisted';

/** Stops are named by winery, never by position, so that this survives an edit of its trail. */
export interface TrailProgress {
  choices?: PlanChoices;
  ticks: Ticks;
}

export const UNTOUCHED: TrailProgress = { choices: undefined, ticks: {} };

export const usePlans = persistedStore<{ byTrail: Partial<Record<string, TrailProgress>> }>('plans', {
  byTrail: {},
});

export function changeProgress(trailId: string, change: Partial<TrailProgress>): void {
  usePlans.setState(({ byTrail }) => ({
    byTrail: { ...byTrail, [trailId]: { ...UNTOUCHED, ...byTrail[trailId], ...change } },
  }));
}

export function toggleTick(trailId: string, wineryId: string): void {
  const { [wineryId]: tickedAt, ...others } = usePlans.getState().byTrail[trailId]?.ticks ?? {};
  changeProgress(trailId, { ticks: tickedAt === undefined ? { ...others, [wineryId]: Date.now() } : others });
}

export function useProgress(trailId: string): TrailProgress {
  return usePlans(({ byTrail }) => byTrail[trailId] ?? UNTOUCHED);
}
