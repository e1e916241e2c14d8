import { distanceKm } from '@winery-guide/rules';
import { managedWinerySchema, wineryDetailSchema, winerySchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { WATKINS_GLEN, draftWinery, publishWinery } from '../wineries';
import { ZONE, itemsOf, names, refused, shaped, type It } from './harness';
import { needs } from './needs';
import { wineryPhotos } from './winery-photos';

export function wineries(it: It): void {
  needs(it);
  wineryPhotos(it);

  it('keeps what staff create as their own draft until they publish it', async ({ guest, staff, home }) => {
    const input = { name: ' New Cellars ', town: 'Watkins Glen', website: 'example.com' };
    const draft = await shaped(winerySchema, staff.api.wineries.create(input));
    expect(draft).toMatchObject({
      name: 'New Cellars',
      status: 'draft',
      timezone: ZONE,
      approximate: true,
      website: 'https://example.com',
    });
    expect(distanceKm(draft, WATKINS_GLEN)).toBeLessThan(2);
    expect((await staff.api.account.get()).wineryIds.sort()).toEqual([home, draft.id].sort());
    await refused(guest.wineries.get(draft.id), 404);

    await shaped(winerySchema, staff.api.wineries.changeStatus(draft.id, 'publish'));
    expect((await shaped(wineryDetailSchema, guest.wineries.get(draft.id))).status).toBe('published');
    await staff.api.wineries.changeStatus(draft.id, 'unpublish');
    await refused(guest.wineries.get(draft.id), 404);
  });

  it('puts a refused profile on its fields', async ({ admin }) => {
    await refused(
      admin.wineries.create({ name: '', website: 'javascript:alert(1)' }),
      422,
      'name',
      'website',
    );
    await refused(admin.wineries.create({ name: 'Lost', town: 'Xqzzv' }), 422, 'town');
  });

  it('lets staff write only to their own wineries', async ({ guest, admin, staff, visitor }) => {
    const other = await publishWinery(admin);
    await refused(guest.wineries.update(other.id, other), 401);
    await refused(visitor.api.wineries.create(other), 403);
    await refused(staff.api.wineries.update(other.id, other), 403);
    await refused(staff.api.wineries.changeStatus(other.id, 'unpublish'), 403);
    await refused(staff.api.wineries.remove(other.id), 403);
  });

  it('moves a placed pin only when given coordinates', async ({ admin }) => {
    const profile = { name: 'Pinned', town: 'Watkins Glen' };
    const { id, lat, lng } = await admin.wineries.create(profile);
    expect(await admin.wineries.update(id, { ...profile, lat, lng })).toMatchObject({ approximate: true });
    const door = { lat: 42.4567, lng: -76.9123 };
    await admin.wineries.update(id, { ...profile, ...door });
    const renumbered = await admin.wineries.update(id, { ...profile, address: '2 New Road' });
    expect(renumbered).toMatchObject({ ...door, approximate: false });
  });

  it('refuses the second of two edits made from one version', async ({ admin, staff, home }) => {
    const loaded = await admin.wineries.get(home);
    const saved = await shaped(winerySchema, staff.api.wineries.update(home, { ...loaded, name: 'First' }));
    await refused(admin.wineries.update(home, { ...loaded, name: 'Second' }), 409);
    expect((await admin.wineries.get(home)).name).toBe('First');
    expect((await admin.wineries.update(home, { ...saved, name: 'Third' })).name).toBe('Third');
  });

  it('lets only an administrator undo hiding, which restores the earlier status', async ({
    guest,
    admin,
    staff,
    home,
  }) => {
    await refused(staff.api.wineries.changeStatus(home, 'hide'), 403);
    await admin.wineries.changeStatus(home, 'hide');
    await admin.wineries.changeStatus(home, 'hide');
    await refused(guest.wineries.get(home), 404);
    expect(await guest.wineries.list()).toEqual({ items: [] });
    expect((await staff.api.wineries.get(home)).status).toBe('hidden');
    for (const change of ['publish', 'unpublish', 'unhide'] as const)
      await refused(staff.api.wineries.changeStatus(home, change), 403);
    expect((await admin.wineries.changeStatus(home, 'unhide')).status).toBe('published');

    const { id } = await draftWinery(admin);
    await admin.wineries.changeStatus(id, 'hide');
    expect((await admin.wineries.changeStatus(id, 'unhide')).status).toBe('draft');
  });

  it('lists the wineries that the caller manages', async ({ admin, staff }) => {
    await draftWinery(admin, { name: 'Another Draft' });
    expect(names(await itemsOf(managedWinerySchema, staff.api.wineries.managed()))).toEqual(['Home Cellars']);
    expect(names((await admin.wineries.managed()).items)).toEqual(['Another Draft', 'Home Cellars']);
    expect(names((await admin.wineries.managed({ status: 'draft' })).items)).toEqual(['Another Draft']);
    expect(names((await admin.wineries.managed({ q: 'home' })).items)).toEqual(['Home Cellars']);
  });

  it('publishes drafts in bulk, and leaves hidden wineries hidden', async ({ guest, admin, staff, home }) => {
    const { id } = await draftWinery(admin, { name: 'Draft' });
    await admin.wineries.changeStatus(home, 'hide');
    await refused(staff.api.wineries.publishMany({ ids: [id] }), 403);
    expect(await admin.wineries.publishMany({ importedDrafts: true })).toEqual({ published: 0 });
    expect(await admin.wineries.publishMany({ ids: [id, home] })).toEqual({ published: 1 });
    expect(names((await guest.wineries.list()).items)).toEqual(['Draft']);
  });

  it('leaves a hidden winery for an administrator to delete', async ({ admin, staff, home }) => {
    await admin.wineries.changeStatus(home, 'hide');
    await refused(staff.api.wineries.remove(home), 403);
    await admin.wineries.remove(home);
    await refused(admin.wineries.get(home), 404);
  });

  it('deletes a winery, and its place among its staff’s', async ({ guest, admin, staff, home }) => {
    await staff.api.wineries.remove(home);
    await refused(admin.wineries.get(home), 404);
    expect(await guest.wineries.list()).toEqual({ items: [] });
    expect(await staff.api.account.get()).toMatchObject({ role: 'staff', wineryIds: [] });
  });
}
