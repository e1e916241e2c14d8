import { trailListingSchema, trailSchema, type Trail } from '@winery-guide/schemas';
import { expect } from 'vitest';
import type { ApiClient } from '../../api-client';
import { draftWinery, publishTrail, publishWinery } from '../wineries';
import { WINE, eventBetween, itemsOf, names, refused, shaped, type It } from './harness';

const route = ({ stops }: Trail) => stops.map(({ order, winery }) => `${order} ${winery.name}`);

async function threeStops(admin: ApiClient) {
  const a = await publishWinery(admin, { name: 'A', wines: [WINE], events: [eventBetween('Past', -3, -1)] });
  const b = await publishWinery(admin, { name: 'B' });
  const c = await publishWinery(admin, { name: 'C' });
  return { a, b, c, trail: await shaped(trailSchema, publishTrail(admin, [c, b, a])) };
}

export function trails(it: It): void {
  it('keeps the administrator’s order, and carries each winery as visitors see it', async ({
    guest,
    admin,
  }) => {
    const { a, trail } = await threeStops(admin);
    const shown = await shaped(trailSchema, guest.trails.get(trail.id));
    expect(route(shown)).toEqual(['1 C', '2 B', '3 A']);
    expect(shown.stops[2]).toEqual({
      wineryId: a.id,
      order: 3,
      offeringNote: 'Note for A',
      winery: await guest.wineries.get(a.id),
    });
    const [listing] = await itemsOf(trailListingSchema, guest.trails.list());
    expect(listing?.stops.map(({ winery }) => winery.name)).toEqual(['C', 'B', 'A']);
  });

  it('lists the trails that pass one winery', async ({ guest, admin }) => {
    const { a, b } = await threeStops(admin);
    await publishTrail(admin, [b], { name: 'Only B' });
    expect(names((await guest.trails.list({ wineryId: a.id })).items)).toEqual(['Test Trail']);
  });

  it('shows a draft, or a trail with no visible stop, only to an administrator', async ({
    guest,
    admin,
    home,
  }) => {
    const draft = await publishTrail(admin, [await publishWinery(admin)], { status: 'draft' });
    await publishTrail(admin, [await admin.wineries.get(home)]);
    await admin.wineries.changeStatus(home, 'hide');
    expect(await guest.trails.list()).toEqual({ items: [] });
    await refused(guest.trails.get(draft.id), 404);
    expect((await admin.trails.list()).items).toHaveLength(2);
  });

  it('returns a hidden stop to its place with its note, though the trail was edited', async ({
    guest,
    admin,
  }) => {
    const { b, trail } = await threeStops(admin);
    await admin.wineries.changeStatus(b.id, 'hide');
    const shown = await guest.trails.get(trail.id);
    expect(route(shown)).toEqual(['1 C', '2 A']);
    expect(route(await admin.trails.get(trail.id))).toEqual(['1 C', '2 B', '3 A']);

    const first = await publishWinery(admin, { name: 'D' });
    await admin.trails.update(trail.id, { ...shown, stops: [{ wineryId: first.id }, ...shown.stops] });
    await admin.wineries.changeStatus(b.id, 'unhide');
    const restored = await guest.trails.get(trail.id);
    expect(route(restored)).toEqual(['1 D', '2 C', '3 B', '4 A']);
    expect(restored.stops[2]?.offeringNote).toBe('Note for B');
  });

  it('drops a hidden stop when told to, and a deleted winery’s stop always', async ({ admin }) => {
    const { b, c, trail } = await threeStops(admin);
    await admin.wineries.changeStatus(b.id, 'hide');
    const stops = trail.stops.filter(({ wineryId }) => wineryId !== b.id);
    const edited = await admin.trails.update(trail.id, { ...trail, stops, removedWineryIds: [b.id] });
    expect(route(edited)).toEqual(['1 C', '2 A']);
    await admin.wineries.remove(c.id);
    expect(route(await admin.trails.get(trail.id))).toEqual(['1 A']);
  });

  it('refuses a stale save or a bad stop, and changes nothing', async ({ admin }) => {
    const { a, trail } = await threeStops(admin);
    const saved = await shaped(trailSchema, admin.trails.update(trail.id, { ...trail, name: 'First' }));
    await refused(admin.trails.update(trail.id, { ...trail, name: 'Second' }), 409);
    const through = (...ids: string[]) =>
      admin.trails.update(trail.id, { name: 'Bad', stops: ids.map((wineryId) => ({ wineryId })) });
    await refused(through(a.id, a.id), 422, 'stops');
    await refused(through(a.id, 'missing'), 422, 'stops');
    await refused(through((await draftWinery(admin)).id), 422, 'stops');
    expect(await admin.trails.get(trail.id)).toEqual(saved);
  });

  it('lets staff edit their own stop’s note, and nothing else', async ({ guest, admin, staff, home }) => {
    const other = await publishWinery(admin);
    const trail = await publishTrail(admin, [other, await admin.wineries.get(home)]);
    await shaped(trailSchema, staff.api.trails.setStopNote(trail.id, home, 'New note'));
    expect((await guest.trails.get(trail.id)).stops[1]?.offeringNote).toBe('New note');
    await refused(admin.trails.update(trail.id, trail), 409);
    await refused(staff.api.trails.setStopNote(trail.id, other.id, 'Not mine'), 403);
    await refused(staff.api.trails.create(trail), 403);
    await refused(staff.api.trails.update(trail.id, trail), 403);
    await refused(staff.api.trails.remove(trail.id), 403);
  });

  it('names a stop that cannot be added as the editor numbers it', async ({ admin }) => {
    const { c, trail } = await threeStops(admin);
    await admin.wineries.changeStatus(c.id, 'hide');
    const stops = [...trail.stops, { wineryId: (await draftWinery(admin, { name: 'D' })).id }];
    const { fields } = await refused(admin.trails.update(trail.id, { ...trail, stops }), 422);
    expect(fields).toEqual({ stops: 'Stop 3, D, is not a published winery' });
  });

  it('shows the stop of a winery that is a draft to its own staff, who keep its note', async ({
    guest,
    admin,
    staff,
    home,
  }) => {
    const { id } = await publishTrail(admin, [await publishWinery(admin), await admin.wineries.get(home)]);
    await staff.api.wineries.changeStatus(home, 'unpublish');
    await staff.api.trails.setStopNote(id, home, 'Back in May');
    const [own] = (await staff.api.trails.list({ wineryId: home })).items;
    expect(own?.stops[1]?.offeringNote).toBe('Back in May');
    expect((await guest.trails.list({ wineryId: home })).items).toEqual([]);
    expect((await staff.api.trails.get(id)).stops).toHaveLength(1);
  });

  it('pages trails by name', async ({ guest, admin }) => {
    const winery = await publishWinery(admin);
    for (const name of ['West', 'East', 'North']) await publishTrail(admin, [winery], { name });
    const { items, nextCursor } = await guest.trails.list({ limit: 2 });
    const rest = await guest.trails.list({ limit: 2, cursor: nextCursor });
    expect([names(items), names(rest.items), rest.nextCursor]).toEqual([
      ['East', 'North'],
      ['West'],
      undefined,
    ]);
  });

  it('carries the drives between the visible stops, renewed when a pin moves', async ({ guest, admin }) => {
    const { a, b, c, trail } = await threeStops(admin);
    await admin.wineries.changeStatus(b.id, 'hide');
    const before = (await admin.trails.get(trail.id)).drives!;
    expect(before.wineryIds).toEqual([c.id, a.id]);
    await admin.wineries.update(a.id, { name: 'A', lat: a.lat - 0.1, lng: a.lng });
    const after = (await guest.trails.get(trail.id)).drives!;
    expect(after.km[0]![1]).toBeGreaterThan(before.km[0]![1]! + 10);
    expect((await guest.trails.list()).items[0]?.course?.km).toBeCloseTo(after.km[0]![1]!, 0);
  });

  it('deletes a trail and leaves its wineries', async ({ guest, admin }) => {
    const { trail } = await threeStops(admin);
    await admin.trails.remove(trail.id);
    await refused(admin.trails.get(trail.id), 404);
    expect((await guest.wineries.list()).items).toHaveLength(3);
  });
}
