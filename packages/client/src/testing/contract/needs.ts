import { managedCountsSchema, winerySchema, type ManagedQuery } from '@winery-guide/schemas';
import { expect } from 'vitest';
import type { ApiClient } from '../../api-client';
import { draftWinery } from '../wineries';
import { names, ROOM, shaped, WINE, type It } from './harness';

const needsOfHome = async (admin: ApiClient) => (await admin.wineries.managed({ q: 'home' })).items[0]!.needs;

export function needs(it: It): void {
  it('records when hours were saved or confirmed, and takes nothing else for that', async ({
    guest,
    staff,
    home,
  }) => {
    const { wineries, sections } = staff.api;
    const confirmedAt = async () => (await guest.wineries.list()).items[0]!.hoursConfirmedAt;
    const opened = await wineries.update(home, { name: 'Home Cellars', phone: '607 555 0100' });
    await sections.create(home, 'wines', WINE);
    expect(await confirmedAt()).toBeNull();

    const room = await sections.create(home, 'rooms', ROOM);
    const confirmations = [
      () => sections.update(home, 'rooms', room.id, room),
      () => shaped(winerySchema, wineries.confirmHours(home)),
    ];
    for (const confirm of confirmations) {
      const before = Date.parse((await confirmedAt())!);
      await expect.poll(Date.now).toBeGreaterThan(before);
      await confirm();
      expect(Date.parse((await confirmedAt())!)).toBeGreaterThan(before);
    }
    expect((await wineries.update(home, opened)).hoursConfirmedAt).toEqual(expect.any(String));
  });

  it('shows, counts and filters what needs attention', async ({ guest, admin, staff, home }) => {
    await admin.sections.create(home, 'rooms', ROOM);
    expect(await needsOfHome(admin)).toEqual([]);
    await guest.reports.create({ wineryId: home, reason: 'Closed' });
    const bare = await admin.wineries.create({ name: 'Bare', town: 'Watkins Glen' });
    await draftWinery(admin, { name: 'Unstaffed', rooms: [ROOM] });
    for (const change of ['hide', 'unpublish'] as const) {
      await admin.wineries.changeStatus((await draftWinery(admin)).id, change);
    }

    expect((await admin.wineries.managed({ needs: 'any' })).items).toMatchObject([
      { name: 'Bare', needs: ['noHours', 'approximatePin', 'noStaff'] },
      { name: 'Home Cellars', needs: ['reports'] },
      { name: 'Unstaffed', needs: ['noStaff'] },
    ]);
    expect((await shaped(managedCountsSchema, admin.wineries.managedCounts())).needs).toMatchObject({
      any: 3,
      noStaff: 2,
      noHours: 1,
      reports: 1,
      oldHours: 0,
    });
    expect((await staff.api.wineries.managedCounts()).needs.any).toBe(1);

    const found = async (query: ManagedQuery) => names((await admin.wineries.managed(query)).items);
    const { nextCursor } = await admin.wineries.managed({ needs: 'noStaff', limit: 1 });
    expect(await found({ needs: 'noStaff', cursor: nextCursor })).toEqual(['Unstaffed']);
    expect(await found({ needs: 'noStaff', after: home })).toEqual(['Unstaffed']);
    expect(await found({ needs: 'noHours', after: bare.id })).toEqual([]);
  });

  it('takes a hidden room, or a week with no day filled in, for no hours', async ({ admin, home }) => {
    await admin.sections.create(home, 'rooms', {
      name: 'Barn',
      hours: ROOM.hours.map(({ day }) => ({ day })),
    });
    const room = await admin.sections.create(home, 'rooms', ROOM);
    expect(await needsOfHome(admin)).not.toContain('noHours');
    await admin.sections.setHidden(home, 'rooms', room.id, true);
    expect(await needsOfHome(admin)).toContain('noHours');
  });

  it('counts a question until it is answered, and later thanks until they are read', async ({
    admin,
    staff,
    visitor,
    home,
  }) => {
    const waiting = async () => (await needsOfHome(admin)).includes('unansweredMessages');
    const { id } = await visitor.api.threads.start(home);
    expect(await waiting()).toBe(false);
    await visitor.api.threads.send(id, { body: 'Dogs?' });
    await staff.api.threads.messages(id);
    expect(await waiting()).toBe(true);
    await staff.api.threads.send(id, { body: 'Yes' });
    expect(await waiting()).toBe(false);
    await visitor.api.threads.send(id, { body: 'Thanks' });
    expect(await waiting()).toBe(true);
    await staff.api.threads.messages(id);
    expect(await waiting()).toBe(false);
  });
}
