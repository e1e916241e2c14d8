import { issuedLinkSchema, memberSchema, profileSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { registerVisitor } from '../people';
import { ADMIN, itemsOf, refused, shaped, type It } from './harness';

export function people(it: It): void {
  it('makes staff by an invitation that works once', async ({ connect, guest, admin, home }) => {
    const email = 'invited@example.com';
    const { token, link, expiresAt } = await shaped(
      issuedLinkSchema,
      admin.people.invite({ email, wineryIds: [home] }),
    );
    expect(link).toContain(token);
    expect(Date.parse(expiresAt)).toBeGreaterThan(Date.now());

    const invited = await registerVisitor(connect, { email });
    expect(invited.user).toMatchObject({ role: 'visitor', wineryIds: [] });
    await refused(guest.people.acceptInvite(token), 401);
    const profile = await shaped(profileSchema, invited.api.people.acceptInvite(token));
    expect(profile).toMatchObject({ role: 'staff', wineryIds: [home] });
    expect(await invited.api.account.get()).toEqual(profile);

    await refused((await registerVisitor(connect)).api.people.acceptInvite(token), 422, 'token');
  });

  it('lets only an administrator invite, and only to real wineries', async ({ admin, staff, home }) => {
    const email = 'invited@example.com';
    await refused(staff.api.people.invite({ email, wineryIds: [home] }), 403);
    await refused(admin.people.invite({ email, wineryIds: [] }), 422, 'wineryIds');
    await refused(admin.people.invite({ email, wineryIds: ['missing'] }), 422, 'wineryIds');
  });

  it('lists staff, and takes access away with their place', async ({ admin, staff, home }) => {
    const { id, email } = staff.user;
    expect(await itemsOf(memberSchema, admin.people.staff(home))).toEqual([{ id, email, displayName: null }]);
    await refused(staff.api.people.removeStaff(home, id), 403);
    await admin.people.removeStaff(home, id);
    expect(await admin.people.staff(home)).toEqual({ items: [] });
    expect(await staff.api.account.get()).toMatchObject({ role: 'visitor', wineryIds: [] });
    await refused(staff.api.wineries.update(home, { name: 'Mine' }), 403);
  });

  it('names another administrator among those with an account', async ({ admin, visitor }) => {
    await refused(visitor.api.people.addAdmin(visitor.email), 403);
    await refused(visitor.api.people.admins(), 403);
    await refused(admin.people.addAdmin('unknown@example.com'), 422, 'email');
    expect((await shaped(memberSchema, admin.people.addAdmin(visitor.email))).id).toBe(visitor.user.id);
    const admins = await itemsOf(memberSchema, visitor.api.people.admins());
    expect(admins.map(({ email }) => email).sort()).toEqual([ADMIN.email, visitor.email]);
  });
}
