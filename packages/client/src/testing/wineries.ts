import {
  SECTIONS,
  type DayHours,
  type Section,
  type SectionInput,
  type Trail,
  type TrailInput,
  type WineryDetail,
  type WineryInput,
} from '@winery-guide/schemas';
import type { ApiClient } from '../api-client';

export const WATKINS_GLEN = { lat: 42.38, lng: -76.87 };

export type WineryPlan = Partial<WineryInput> & { [S in Section]?: SectionInput<S>[] };

/** The same hours on all seven days. */
export function everyDay(open: string, close: string, more: Partial<DayHours> = {}): DayHours[] {
  return Array.from({ length: 7 }, (_, day) => ({ day, open, close, ...more }));
}

/** A draft with the given sections, in Watkins Glen unless told otherwise. `api` is staff or an administrator. */
export async function draftWinery(api: ApiClient, plan: WineryPlan = {}): Promise<WineryDetail> {
  const { rooms, wines, clubs, events, food, activities, offers, ...profile } = plan;
  const { id } = await api.wineries.create({
    name: 'Test Cellars',
    town: 'Watkins Glen',
    ...WATKINS_GLEN,
    ...profile,
  });
  for (const section of SECTIONS) {
    for (const record of plan[section] ?? []) await api.sections.create(id, section, record);
  }
  return api.wineries.get(id);
}

/** As `draftWinery`, then published. The result is what its staff see. */
export async function publishWinery(api: ApiClient, plan: WineryPlan = {}): Promise<WineryDetail> {
  const { id } = await draftWinery(api, plan);
  await api.wineries.changeStatus(id, 'publish');
  return api.wineries.get(id);
}

/** A published trail through wineries in order, each with the note "Note for <its name>". */
export function publishTrail(
  admin: ApiClient,
  wineries: { id: string; name: string }[],
  trail: Partial<TrailInput> = {},
): Promise<Trail> {
  const stops = wineries.map(({ id, name }) => ({ wineryId: id, offeringNote: `Note for ${name}` }));
  return admin.trails.create({ name: 'Test Trail', status: 'published', stops, ...trail });
}
