import { favoriteSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { draftWinery } from '../wineries';
import { itemsOf, refused, shaped, type It } from './harness';

export function favorites(it: It): void {
  it('adds and removes a favourite, however often it is asked', async ({ admin, visitor, home }) => {
    const favorite = await shaped(favoriteSchema, visitor.api.favorites.add(home));
    expect(favorite).toMatchObject({
      userId: visitor.user.id,
      wineryId: home,
      winery: { name: 'Home Cellars' },
    });
    await visitor.api.favorites.add(home);
    expect(await itemsOf(favoriteSchema, visitor.api.favorites.list())).toEqual([favorite]);
    expect(await admin.favorites.list()).toEqual({ items: [] });
    await visitor.api.favorites.remove(home);
    await visitor.api.favorites.remove(home);
    expect(await visitor.api.favorites.list()).toEqual({ items: [] });
  });

  it('needs a sign-in and a published winery', async ({ guest, admin, visitor, home }) => {
    await refused(guest.favorites.list(), 401);
    await refused(guest.favorites.add(home), 401);
    await refused(visitor.api.favorites.add((await draftWinery(admin)).id), 404);
  });

  it('leaves a favourite out while its winery is hidden', async ({ admin, visitor, home }) => {
    await visitor.api.favorites.add(home);
    await admin.wineries.changeStatus(home, 'hide');
    expect(await visitor.api.favorites.list()).toEqual({ items: [] });
    await admin.wineries.changeStatus(home, 'unhide');
    expect((await visitor.api.favorites.list()).items).toMatchObject([{ wineryId: home }]);
  });
}
