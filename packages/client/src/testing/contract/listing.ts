import { expect } from 'vitest';
import { draftWinery, publishWinery, WATKINS_GLEN } from '../wineries';
import { names, refused, type It } from './harness';

const north = (degrees: number) => ({ lat: WATKINS_GLEN.lat + degrees, lng: WATKINS_GLEN.lng });

export function listing(it: It): void {
  it('puts an exact name first however far, then the nearest, a page at a time', async ({ guest, admin }) => {
    const given = { 'Oak Ridge Farm': 0.1, 'Old Oak Ridge': 0.2, 'Oak Ridge': 3, 'OAK RIDGE': 4 };
    for (const [name, degrees] of Object.entries(given))
      await publishWinery(admin, { name, ...north(degrees) });
    for (const limit of [1, 2, 3, 4]) {
      const found: string[] = [];
      let cursor: string | undefined;
      do {
        const page = await guest.wineries.list({ ...north(0), q: 'oak ridge', limit, cursor });
        found.push(...names(page.items));
        cursor = page.nextCursor;
      } while (cursor);
      expect(found).toEqual(['Oak Ridge', 'OAK RIDGE', 'Oak Ridge Farm', 'Old Oak Ridge']);
    }
  });

  it('gives the published ones of the ids asked for, and reaches a little farther when asked', async ({
    guest,
    admin,
  }) => {
    await publishWinery(admin, { name: 'Near' });
    const edge = await publishWinery(admin, { name: 'Edge', ...north(0.91) });
    const ids = [edge.id, (await draftWinery(admin)).id, 'missing'].join();
    expect(names((await guest.wineries.list({ ids })).items)).toEqual(['Edge']);
    expect(names((await guest.wineries.list(north(0))).items)).toEqual(['Near']);
    expect(names((await guest.wineries.list({ ...north(0), withinKm: 102.1 })).items)).toEqual([
      'Near',
      'Edge',
    ]);
    await refused(guest.wineries.list({ ...north(0), withinKm: 111 }), 422, 'withinKm');
  });
}
