import type { WinerySummary } from '@winery-guide/schemas';

export interface StopDraft extends Pick<
  WinerySummary,
  'id' | 'name' | 'town' | 'lat' | 'lng' | 'approximate' | 'status'
> {
  offeringNote: string;
}

export function draftStop(
  { id, name, town, lat, lng, approximate, status }: Omit<StopDraft, 'offeringNote'>,
  offeringNote = '',
): StopDraft {
  return { id, name, town, lat, lng, approximate, status, offeringNote };
}

export const UNSEEN_TRAIL = 'Visitors cannot see this trail until it has a published stop.';

export const isVisible = ({ status }: StopDraft): boolean => status === 'published';

/** The number that visitors see on a stop, or a dash where they do not see it. */
export function numberOf(stop: StopDraft, stops: StopDraft[]): string {
  return isVisible(stop) ? String(stops.filter(isVisible).indexOf(stop) + 1) : '–';
}

export function moved(stops: StopDraft[], from: number, to: number): StopDraft[] {
  const result = [...stops];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
