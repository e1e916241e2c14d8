import { expect } from 'vitest';
import { names, refused, ROOM, WINE, type It } from './harness';

const clientId = 'one-form';
const WINERY = { name: 'First Try', lat: 42.5, lng: -76.87, clientId };

export function retries(it: It): void {
  it('makes one record of a create that is sent again, with what was sent last', async ({ staff, home }) => {
    const send = (name: string) => staff.api.sections.create(home, 'rooms', { ...ROOM, name, clientId });
    await Promise.all([send('Barn'), send('Barn')]);
    const last = await send('Old Barn');
    expect(last).not.toHaveProperty('clientId');
    expect((await staff.api.wineries.get(home)).rooms).toEqual([last]);
    expect(last.name).toBe('Old Barn');
  });

  it('makes one winery, and one trail', async ({ admin, staff, home }) => {
    const [{ id }] = await Promise.all([
      staff.api.wineries.create(WINERY),
      staff.api.wineries.create(WINERY),
    ]);
    expect(await staff.api.wineries.create({ ...WINERY, name: 'Second Try' })).toMatchObject({ id });
    expect(names((await admin.wineries.managed()).items)).toEqual(['Home Cellars', 'Second Try']);

    await admin.trails.create({ name: 'First Try', clientId });
    await admin.trails.create({ name: 'Second Try', stops: [{ wineryId: home }], clientId });
    expect((await admin.trails.list()).items).toMatchObject([{ name: 'Second Try', stops: [{ order: 1 }] }]);
  });

  it('keeps apart the same clientId from another person or section', async ({ admin, staff, home }) => {
    await staff.api.sections.create(home, 'rooms', { ...ROOM, clientId });
    for (const api of [admin, staff.api]) await api.sections.create(home, 'wines', { ...WINE, clientId });
    const { rooms, wines } = await admin.wineries.get(home);
    expect([rooms.length, wines.length]).toEqual([1, 2]);
    expect((await admin.wineries.create(WINERY)).id).not.toBe((await staff.api.wineries.create(WINERY)).id);
  });

  it('is no way back into a winery for someone taken off its staff', async ({ admin, staff }) => {
    const { id } = await staff.api.wineries.create(WINERY);
    await admin.people.removeStaff(id, staff.user.id);
    await refused(staff.api.wineries.create({ ...WINERY, name: 'Taken Over' }), 403);
  });
}
