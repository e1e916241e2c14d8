import { inviteStandingSchema, pendingInviteSchema, uninvitedSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { registerVisitor } from '../people';
import { draftWinery } from '../wineries';
import { itemsOf, names, refused, shaped, type It } from './harness';

const email = 'invited@example.com';

export function invites(it: It): void {
  it('names an invitation’s winery, and says when it has been used', async ({
    guest,
    admin,
    visitor,
    home,
  }) => {
    const { token } = await admin.people.invite({ email, wineryIds: [home] });
    expect(await shaped(inviteStandingSchema, guest.people.inspectInvite(token))).toEqual({
      state: 'pending',
      wineries: [{ id: home, name: 'Home Cellars' }],
    });
    await visitor.api.people.acceptInvite(token);
    expect(await guest.people.inspectInvite(token)).toEqual({ state: 'used', wineries: [] });
    expect(await admin.people.invites()).toEqual({ items: [] });
  });

  it('lists pending invitations without their tokens, and withdraws them', async ({
    guest,
    admin,
    visitor,
    home,
  }) => {
    const { token, expiresAt } = await admin.people.invite({ email, wineryIds: [home] });
    const [pending] = await itemsOf(pendingInviteSchema, admin.people.invites());
    expect(pending).toMatchObject({ email, expiresAt, mailed: false, wineries: [{ id: home }] });
    expect(JSON.stringify(pending)).not.toContain(token);
    await refused(visitor.api.people.acceptInvite(pending!.id), 422, 'token');

    await admin.people.withdrawInvite(pending!.id);
    await refused(admin.people.withdrawInvite(pending!.id), 404);
    await refused(visitor.api.people.acceptInvite(token), 422, 'token');
    expect(await guest.people.inspectInvite(token)).toEqual({ state: 'lapsed', wineries: [] });
  });

  it('replaces the last invitation to the same address and winery', async ({ admin, visitor, home }) => {
    const other = (await draftWinery(admin)).id;
    const both = await admin.people.invite({ email, wineryIds: [home, other] });
    const replaced = await admin.people.invite({ email, wineryIds: [home] });
    await admin.people.invite({ email: email.toUpperCase(), wineryIds: [home] });
    await refused(visitor.api.people.acceptInvite(replaced.token), 422, 'token');
    expect((await visitor.api.people.acceptInvite(both.token)).wineryIds).toEqual([other]);
  });

  it('lets removed staff back by no spare invitation, and lets their successor in', async ({
    connect,
    admin,
    visitor: leaver,
    home,
  }) => {
    const invite = async (to: string) => (await admin.people.invite({ email: to, wineryIds: [home] })).token;
    await leaver.api.people.acceptInvite(await invite(email));
    const spares = [await invite(email), await invite(leaver.email)];
    const successors = await invite('successor@example.com');
    await admin.people.removeStaff(home, leaver.user.id);

    const another = await registerVisitor(connect);
    for (const token of [...spares, successors]) await refused(leaver.api.people.acceptInvite(token), 422);
    for (const token of spares) await refused(another.api.people.acceptInvite(token), 422);
    expect((await another.api.people.acceptInvite(successors)).wineryIds).toEqual([home]);
    expect((await leaver.api.people.acceptInvite(await invite(email))).wineryIds).toEqual([home]);
  });

  it('lists the wineries that are still to be invited, with their contacts', async ({
    guest,
    admin,
    staff,
    home,
  }) => {
    const add = async (name: string) => (await draftWinery(admin, { name })).id;
    const [listed, hidden] = [await add('Listed'), await add('Hidden')];
    await add('No Address');
    await admin.wineries.changeStatus(hidden, 'hide');
    for (const id of [home, listed, hidden]) await admin.people.setContact(id, { email });
    expect(await itemsOf(uninvitedSchema, admin.people.uninvited())).toMatchObject([
      { name: 'Listed', email },
      { name: 'No Address', email: null },
    ]);
    await refused(staff.api.people.contact(home), 403);
    expect(JSON.stringify(await guest.wineries.get(home))).not.toContain(email);

    await admin.people.invite({ email, wineryIds: [listed] });
    expect(names((await admin.people.uninvited()).items)).toEqual(['No Address']);
  });

  it('withdraws the invitation to a contact address that is corrected', async ({ guest, admin, home }) => {
    await admin.people.setContact(home, { email });
    const { token } = await admin.people.invite({ email, wineryIds: [home] });
    await admin.people.setContact(home, { email });
    expect((await guest.people.inspectInvite(token)).state).toBe('pending');

    await refused(admin.people.setContact(home, { email: 'right' }), 422, 'email');
    await admin.people.setContact(home, { email: 'Right@Example.com' });
    expect(await admin.people.contact(home)).toEqual({ email: 'right@example.com' });
    expect((await guest.people.inspectInvite(token)).state).toBe('lapsed');
  });
}
