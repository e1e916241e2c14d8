import {
  LIMITS,
  SECTIONS,
  recordSchema,
  wineryDetailSchema,
  type Section,
  type SectionInput,
} from '@winery-guide/schemas';
import { expect } from 'vitest';
import { everyDay, publishWinery } from '../wineries';
import { ROOM, WINE, eventBetween, offerBetween, refused, shaped, type It } from './harness';

const EXAMPLES: { [S in Section]: SectionInput<S> } = {
  rooms: {
    ...ROOM,
    closedDates: ['2030-12-25'],
    seasons: [{ from: '11-01', to: '03-31', hours: everyDay('12:00', '16:00') }],
  },
  wines: { ...WINE, characteristics: ['dry', 'lime'] },
  clubs: { name: 'Cellar Club', benefits: ['Free tastings'], shipmentsPerYear: 4 },
  events: eventBetween('Barrel Day', 24, 27),
  food: { name: 'Soup', priceCents: 900, category: 'Lunch' },
  activities: { name: 'Tour', description: 'On the hour.' },
  offers: offerBetween('Two for one', -1, 1),
};

const titles = (records: { title: string }[]) => records.map(({ title }) => title);

export function sections(it: It): void {
  it.for(SECTIONS)('creates, edits and deletes a record of %s', async (section, { guest, admin, home }) => {
    const shown = async () => (await shaped(wineryDetailSchema, guest.wineries.get(home)))[section];
    const created = await shaped(
      recordSchema(section),
      admin.sections.create(home, section, EXAMPLES[section]),
    );
    expect(created).toMatchObject({ ...EXAMPLES[section], wineryId: home });
    expect(await shown()).toEqual([created]);

    const edit = { ...created, ['title' in created ? 'title' : 'name']: 'Renamed' };
    const edited = await shaped(
      recordSchema(section),
      admin.sections.update(home, section, created.id, edit),
    );
    expect(edited).toEqual({ ...edit, updatedAt: edited.updatedAt });
    await refused(admin.sections.update(home, section, created.id, created), 409);
    expect(await shown()).toEqual([edited]);

    await admin.sections.remove(home, section, created.id);
    expect(await shown()).toEqual([]);
    await refused(admin.sections.remove(home, section, created.id), 404);
  });

  it('puts a refused record on its fields', async ({ admin, home }) => {
    await refused(admin.sections.create(home, 'wines', { ...WINE, abv: 40 }), 422, 'abv');
    await refused(admin.sections.create(home, 'events', eventBetween('Backwards', 2, 1)), 422, 'endsAt');
    const hours = ROOM.hours.map((day) => (day.day === 2 ? { ...day, close: null } : day));
    await refused(admin.sections.create(home, 'rooms', { ...ROOM, hours }), 422, 'hours.2.close');
  });

  it('names the limit on rooms', async ({ admin }) => {
    const { id } = await publishWinery(admin, { rooms: Array(LIMITS.roomsPerWinery).fill(ROOM) });
    const { message } = await refused(admin.sections.create(id, 'rooms', ROOM), 422);
    expect(message).toContain(String(LIMITS.roomsPerWinery));
  });

  it('keeps staff from another winery’s records', async ({ admin, staff, home }) => {
    const other = await publishWinery(admin);
    const { id } = await admin.sections.create(other.id, 'wines', WINE);
    await refused(staff.api.sections.create(other.id, 'wines', WINE), 403);
    await refused(staff.api.sections.update(home, 'wines', id, WINE), 404);
    await refused(staff.api.sections.remove(home, 'wines', id), 404);
  });

  it('gives past events and offers out of date to staff only', async ({ guest, staff, home }) => {
    const events = [
      eventBetween('Later', 48, 50),
      eventBetween('Past', -3, -1),
      eventBetween('Under way', -1, 1),
    ];
    const offers = [
      offerBetween('Ended', -5, -1),
      offerBetween('Current', 0, 1),
      offerBetween('Coming', 2, 5),
    ];
    for (const event of events) await staff.api.sections.create(home, 'events', event);
    for (const offer of offers) await staff.api.sections.create(home, 'offers', offer);
    const shown = await guest.wineries.get(home);
    expect([titles(shown.events), titles(shown.offers)]).toEqual([['Under way', 'Later'], ['Current']]);
    const kept = await staff.api.wineries.get(home);
    expect([kept.events.length, kept.offers.length]).toEqual([3, 3]);
  });

  it('keeps a hidden record hidden through an edit, until an administrator restores it', async ({
    guest,
    admin,
    staff,
    home,
  }) => {
    const { id } = await staff.api.sections.create(home, 'wines', WINE);
    await admin.sections.setHidden(home, 'wines', id, true);
    await refused(staff.api.sections.setHidden(home, 'wines', id, false), 403);
    await staff.api.sections.update(home, 'wines', id, { ...WINE, name: 'Renamed' });
    expect((await staff.api.wineries.get(home)).wines).toMatchObject([{ name: 'Renamed', hidden: true }]);
    expect((await guest.wineries.get(home)).wines).toEqual([]);
    expect((await guest.wineries.list()).items).toMatchObject([{ wineNames: [] }]);
    await admin.sections.setHidden(home, 'wines', id, false);
    expect((await guest.wineries.get(home)).wines).toMatchObject([{ id }]);
  });
}
