import {
  issuedLinkSchema,
  memberSchema,
  profileSchema,
  resetRequestResultSchema,
  resetStandingSchema,
  sessionSchema,
} from '@winery-guide/schemas';
import { expect } from 'vitest';
import { TEST_PASSWORD, registerVisitor, signIn } from '../people';
import { inDays, itemsOf, refused, shaped, type It } from './harness';

const NEWCOMER = { email: 'new@example.com', password: TEST_PASSWORD, birthDate: '1990-02-28' };

export function accounts(it: It): void {
  it('registers a visitor, who can sign in however the address is cased', async ({ connect, guest }) => {
    const { user } = await shaped(
      sessionSchema,
      guest.auth.register({ ...NEWCOMER, email: ' New@Example.com ' }),
    );
    expect(user).toMatchObject({
      email: NEWCOMER.email,
      birthDate: NEWCOMER.birthDate,
      displayName: null,
      role: 'visitor',
      wineryIds: [],
    });
    const { token } = await shaped(
      sessionSchema,
      guest.auth.login({ ...NEWCOMER, email: 'NEW@example.com' }),
    );
    expect(await shaped(profileSchema, connect(token).account.get())).toEqual(user);
  });

  it('puts a refused registration on its fields', async ({ guest, visitor }) => {
    await refused(
      guest.auth.register({ email: 'nobody', password: 'short', birthDate: '1990-02-30' }),
      422,
      'email',
      'password',
      'birthDate',
    );
    await refused(guest.auth.register({ ...NEWCOMER, birthDate: inDays(-19 * 365) }), 422, 'birthDate');
    await refused(guest.auth.register({ ...NEWCOMER, email: visitor.email }), 422, 'email');
  });

  it('answers a wrong password and an unknown address alike', async ({ guest, visitor }) => {
    const wrong = await refused(
      guest.auth.login({ email: visitor.email, password: 'not the password' }),
      401,
    );
    const unknown = await refused(guest.auth.login(NEWCOMER), 401);
    expect(wrong.message).toBe(unknown.message);
  });

  it('signs out one session and leaves the others', async ({ connect, guest, visitor }) => {
    const elsewhere = await signIn(connect, visitor);
    expect(await visitor.api.auth.logout()).toBeUndefined();
    await refused(visitor.api.account.get(), 401);
    await refused(guest.account.get(), 401);
    expect(await elsewhere.api.account.get()).toEqual(visitor.user);
  });

  it('does not tell who has an account when a reset is asked for', async ({ guest, visitor }) => {
    const known = await shaped(resetRequestResultSchema, guest.auth.requestReset(visitor.email));
    expect(await guest.auth.requestReset(NEWCOMER.email)).toEqual(known);
    await refused(guest.auth.requestReset('nobody'), 422, 'email');
  });

  it('resets a password once, and ends the old sessions', async ({ guest, admin, visitor }) => {
    await refused(visitor.api.people.issueReset(visitor.email), 403);
    const { token, link } = await shaped(issuedLinkSchema, admin.people.issueReset(visitor.email));
    expect(link).toContain(token);
    const password = 'another long password';
    expect(await shaped(resetStandingSchema, guest.auth.inspectReset(token))).toEqual({ usable: true });
    await guest.auth.reset({ token, password });
    expect(await guest.auth.inspectReset(token)).toEqual({ usable: false });
    await refused(guest.auth.reset({ token, password }), 422, 'token');
    await refused(visitor.api.account.get(), 401);
    await refused(guest.auth.login(visitor), 401);
    expect((await guest.auth.login({ ...visitor, password })).user.id).toBe(visitor.user.id);
  });

  it('changes a name and nothing else, also under earlier messages', async ({ staff, visitor, home }) => {
    const { id } = await visitor.api.threads.start(home);
    await visitor.api.threads.send(id, { body: 'Hello' });
    const signature = async () => (await staff.api.threads.messages(id)).items[0]?.senderName;
    const edit = { displayName: ' Robin ', role: 'admin', email: NEWCOMER.email };
    expect(await visitor.api.account.update(edit)).toEqual({ ...visitor.user, displayName: 'Robin' });
    expect(await signature()).toBe('Robin');
    await refused(visitor.api.account.update({ displayName: 'x'.repeat(81) }), 422, 'displayName');
    expect(await visitor.api.account.update({ displayName: '' })).toMatchObject({ displayName: null });
    expect(await signature()).toBe('Visitor');
  });

  it('keeps a suspended person out, tells only them why, and lets them back', async ({
    guest,
    admin,
    staff,
  }) => {
    await admin.guide.update({ name: 'Heron Lake', contactEmail: 'office@example.com' });
    await refused(admin.auth.suspend(NEWCOMER.email), 422, 'email');
    const member = await shaped(memberSchema, admin.auth.suspend(staff.email.toUpperCase()));
    expect(await itemsOf(memberSchema, admin.auth.suspended())).toEqual([member]);
    await refused(staff.api.account.get(), 401);
    await guest.auth.reset({ ...(await admin.people.issueReset(staff.email)), password: staff.password });
    expect((await refused(guest.auth.login(staff), 401)).message).toBe(
      'An administrator of this guide has suspended your account. To ask about it, write to office@example.com.',
    );
    const guess = await refused(guest.auth.login({ ...staff, password: 'a wrong guess' }), 401);
    expect(guess.message).toMatch(/^Wrong/);

    await admin.auth.reinstate(member.id);
    expect(await admin.auth.suspended()).toEqual({ items: [] });
    expect((await guest.auth.login(staff)).user).toEqual(staff.user);
  });

  it('never has a suspended administrator', async ({ guest, admin, visitor }) => {
    await refused(admin.auth.suspend((await admin.account.get()).email), 409);
    await admin.auth.suspend(visitor.email);
    await admin.people.addAdmin(visitor.email);
    expect((await guest.auth.login(visitor)).user.role).toBe('admin');
  });

  it('deletes an account at once, with its favourites', async ({ connect, guest, visitor, home }) => {
    await visitor.api.favorites.add(home);
    await visitor.api.account.remove();
    await refused(visitor.api.account.get(), 401);
    await refused(guest.auth.login(visitor), 401);
    const again = await registerVisitor(connect, { email: visitor.email });
    expect(await again.api.favorites.list()).toEqual({ items: [] });
  });

  it('keeps the last administrator until another is named', async ({ admin, visitor }) => {
    await refused(admin.account.remove(), 409);
    await admin.people.addAdmin(visitor.email);
    await admin.account.remove();
    await refused(visitor.api.account.remove(), 409);
  });
}
