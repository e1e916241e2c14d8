import { issuedLinkSchema, memberSchema, profileSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { registerVisitor } from '../people';
import { draftWinery } from '../wineries';
import { ADMIN, itemsOf, refused, shaped, type It } from './harness';
import { invites } from './invites';

export function people(it: It): void {
  invites(it);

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

  it('cannot remove someone who is not on that staff', async ({ admin, staff, visitor, home }) => {
    await refused(admin.people.removeStaff(home, visitor.user.id), 404);
    await refused(admin.people.removeStaff((await draftWinery(admin)).id, staff.user.id), 404);
    expect((await staff.api.account.get()).wineryIds).toEqual([home]);
  });

  it('lets staff turn each kind of reminder off and on', async ({ staff }) => {
    const { people } = staff.api;
    const all = { oldHours: true, holidays: true, messages: true, mailAvailable: false };
    expect(await people.reminders()).toEqual(all);
    await people.chooseReminders({ holidays: false, messages: false });
    expect(await people.chooseReminders({ messages: true })).toEqual({ ...all, holidays: false });
  });

  it('removes an administrator, though never the last', async ({ admin, staff, visitor, home }) => {
    await refused(admin.people.removeAdmin((await admin.account.get()).id), 409);
    await refused(admin.people.removeAdmin(staff.user.id), 404);
    for (const { email } of [staff, visitor]) await admin.people.addAdmin(email);
    const kept = await visitor.api.people.invite({ email: 'other@example.com', wineryIds: [home] });
    for (const { user } of [staff, visitor]) await admin.people.removeAdmin(user.id);

    expect(await staff.api.account.get()).toMatchObject({ role: 'staff', wineryIds: [home] });
    await refused(visitor.api.threads.list({ wineryId: home }), 403);
    await refused(visitor.api.people.acceptInvite(kept.token), 422, 'token');
    expect((await visitor.api.account.get()).role).toBe('visitor');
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
