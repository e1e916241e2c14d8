import type { PlanChoices } from '@winery-guide/rules';
import { persistedStore } from './persisted';

/** Stops are named by winery, never by position, so that a plan survives an edit of its trail. */
export interface TrailPlan extends PlanChoices {
  /** The wineries ticked off. */
  visited: string[];
}

export const usePlans = persistedStore<{ byTrail: Partial<Record<string, TrailPlan>> }>('plans', {
  byTrail: {},
});

export function savePlan(trailId: string, plan: TrailPlan | undefined): void {
  usePlans.setState(({ byTrail }) => ({ byTrail: { ...byTrail, [trailId]: plan } }));
}

export function usePlan(trailId: string): TrailPlan | undefined {
  return usePlans(({ byTrail }) => byTrail[trailId]);
}
