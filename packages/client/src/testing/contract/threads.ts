import { conversationSchema, threadSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import type { Person } from '../people';
import { publishWinery } from '../wineries';
import { refused, shaped, type It } from './harness';

async function write({ api }: Person, wineryId: string, ...bodies: string[]): Promise<string> {
  const { id } = await api.threads.start(wineryId);
  for (const body of bodies) await api.threads.send(id, { body });
  return id;
}

export function wholeThreads(it: It): void {
  it('lets either side block the other, and lift only its own block', async ({ staff, visitor, home }) => {
    const id = await write(visitor, home, 'Hello');
    const sides = [
      [visitor, staff, 'blockedByVisitor'],
      [staff, visitor, 'blockedByWinery'],
    ] as const;
    for (const [{ api: blocker }, { api: blocked }, mark] of sides) {
      expect(await shaped(threadSchema, blocker.threads.setBlocking(id, true))).toMatchObject({
        [mark]: true,
      });
      expect(await blocked.threads.setBlocking(id, false)).toMatchObject({ [mark]: true });
      await refused(blocked.threads.send(id, { body: 'Let me in' }), 403);
      await blocker.threads.setBlocking(id, false);
      await blocked.threads.send(id, { body: 'Thank you' });
    }
    expect((await visitor.api.threads.messages(id)).items).toHaveLength(3);
  });

  it('expects no answer from a winery in a blocked thread', async ({ staff, visitor, home }) => {
    const id = await write(visitor, home, 'Rude words');
    const needs = async () => (await staff.api.wineries.managed()).items[0]?.needs;
    expect(await needs()).toContain('unansweredMessages');
    await staff.api.threads.setBlocking(id, true);
    expect(await needs()).not.toContain('unansweredMessages');
  });

  it('pages the list of threads', async ({ admin, visitor }) => {
    for (const body of ['a', 'b', 'c']) await write(visitor, (await publishWinery(admin)).id, body);
    const whole = await visitor.api.threads.list();
    const first = await visitor.api.threads.list({ limit: 2 });
    const rest = await visitor.api.threads.list({ limit: 2, cursor: first.nextCursor });
    expect(whole.items).toHaveLength(3);
    expect(first.items).toEqual(whole.items.slice(0, 2));
    expect(rest).toEqual({ items: whole.items.slice(2) });
    await refused(visitor.api.threads.list({ limit: 501 }), 422, 'limit');
  });

  it('pages a conversation from its end, whatever arrives meanwhile', async ({ staff, visitor, home }) => {
    const id = await write(visitor, home, 'a', 'b', 'c', 'd');
    const latest = await shaped(conversationSchema, staff.api.threads.messages(id, { limit: 2 }));
    await write(visitor, home, 'e');
    const earlier = await staff.api.threads.messages(id, { limit: 2, cursor: latest.nextCursor });
    expect([...earlier.items, ...latest.items].map(({ body }) => body)).toEqual(['a', 'b', 'c', 'd']);
    expect(earlier.nextCursor).toBeUndefined();
    expect(earlier.thread.unreadForStaff).toBe(true);
  });

  it('tells when a winery has nobody to answer', async ({ admin, staff, visitor, home }) => {
    const unstaffed = async (wineryId: string) =>
      (await visitor.api.threads.messages(await write(visitor, wineryId))).unstaffed;
    expect(await unstaffed((await publishWinery(admin)).id)).toBe(true);
    expect(await unstaffed(home)).toBe(false);
    await admin.auth.suspend(staff.email);
    expect(await unstaffed(home)).toBe(true);
  });
}
