import { instantAt } from '@winery-guide/rules';
import { countryHolidaysSchema, holidaySchema, hoursAsReadSchema, recordSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import type { ApiClient } from '../../api-client';
import { everyDay } from '../wineries';
import { inDays, itemsOf, refused, ROOM, shaped, ZONE, type It } from './harness';

const THANKSGIVING = { name: 'Thanksgiving', kind: 'weekday', month: 11, weekday: 4, nth: 4 } as const;

async function stateAt(guest: ApiClient, id: string, date: string, time: string) {
  const { items } = await guest.wineries.list({ at: new Date(instantAt(ZONE, date, time)).toISOString() });
  return items.find((winery) => winery.id === id)?.opening.state;
}

export function hours(it: It) {
  it('gives anyone the public holidays as rules, and staff a few more', async ({ guest, staff, home }) => {
    expect(await itemsOf(countryHolidaysSchema, guest.hours.publicHolidays())).toEqual([
      { country: 'US', timezones: [ZONE], holidays: expect.arrayContaining([THANKSGIVING]) },
    ]);
    expect(await itemsOf(holidaySchema, staff.api.hours.holidaysOf(home))).toEqual(
      expect.arrayContaining([THANKSGIVING, { name: 'Easter Sunday', kind: 'easter' }]),
    );
  });

  it('reads written hours, or says that it cannot', async ({ staff, visitor, home }) => {
    const read = await shaped(hoursAsReadSchema, staff.api.hours.read(home, 'Daily 12-4. Dogs welcome'));
    expect(read).toMatchObject({ hours: everyDay('12:00', '16:00'), hoursNote: 'Dogs welcome' });
    await refused(staff.api.hours.read(home, 'Daily 8-10'), 422, 'text');
    await refused(staff.api.hours.read(home, 'Daily 12-4. '.repeat(100)), 422, 'text');
    await refused(visitor.api.hours.read(home, 'Daily 12-4'), 403);
  });

  it('closes a date in every room, and anyone on the staff undoes only that', async ({
    guest,
    admin,
    staff,
    home,
  }) => {
    const [date, later] = [inDays(1), inDays(9)];
    const { id, updatedAt } = await admin.sections.create(home, 'rooms', { ...ROOM, closedDates: [later] });
    await admin.sections.create(home, 'rooms', { ...ROOM, closedDates: [date] });

    await Promise.all([staff.api.hours.setClosed(home, date, true), admin.hours.setClosed(home, date, true)]);
    expect(await stateAt(guest, home, date, '12:00')).toBe('closed');
    await refused(admin.sections.update(home, 'rooms', id, { ...ROOM, updatedAt }), 409);
    const rooms = await itemsOf(recordSchema('rooms'), admin.hours.setClosed(home, date, false));
    expect(rooms.map(({ closedDates }) => closedDates)).toEqual([[later], [date]]);
    expect(await stateAt(guest, home, date, '12:00')).toBe('open');
  });

  it('closes early on a date with hours of its own, and undoes each in turn', async ({
    guest,
    staff: { api },
    home,
  }) => {
    const date = inDays(1);
    const states = () => Promise.all(['16:00', '20:00'].map((time) => stateAt(guest, home, date, time)));
    await api.sections.create(home, 'rooms', ROOM);
    await api.hours.setDateHours(home, date, { open: '12:00', close: '21:00' });
    await api.hours.setEarlyClosing(home, date, '15:00');
    expect(await states()).toEqual(['closed', 'closed']);
    await api.hours.setEarlyClosing(home, date, null);
    expect(await states()).toEqual(['open', 'open']);
    await api.hours.setDateHours(home, date, null);
    expect(await states()).toEqual(['open', 'closed']);
  });

  it('changes no room when one cannot be changed', async ({ staff: { api }, home }) => {
    await api.sections.create(home, 'rooms', ROOM);
    await api.sections.create(home, 'rooms', {
      ...ROOM,
      closedDates: Array.from({ length: 400 }, (_, day) => inDays(day + 5)),
    });
    const { rooms } = await api.wineries.get(home);
    await refused(api.hours.setClosed(home, inDays(1), true), 422);
    await refused(api.hours.setClosed(home, inDays(-3), true), 422);
    await refused(api.hours.setClosed(home, '2027-02-30', true), 422);
    await refused(api.hours.setEarlyClosing(home, inDays(1), '18:00'), 422);
    await refused(api.hours.setDateHours(home, inDays(1), { open: '12:00' }), 422, 'close');
    expect((await api.wineries.get(home)).rooms).toEqual(rooms);
  });

  it('keeps the kinds of hours that an older app does not send', async ({ staff: { api }, home }) => {
    const plainWeek = ROOM.hours.with(0, { day: 0 });
    const newer = { hours: ROOM.hours.with(0, { day: 0, inDoubt: true }), holidays: [{ on: THANKSGIVING }] };
    const { id } = await api.sections.create(home, 'rooms', { ...ROOM, ...newer });
    const save = (room: object) =>
      api.sections.update(home, 'rooms', id, { ...ROOM, hours: plainWeek, ...room });
    await api.hours.setDateHours(home, inDays(1), { open: '10:00', close: '15:00' });

    expect(await save({ name: 'Barn' })).toMatchObject({
      ...newer,
      dateHours: [{ close: '15:00' }],
      dateChanges: [{ hours: { close: '15:00' } }],
    });
    const cleared = await save({ holidays: [], dateHours: [] });
    expect([cleared.hours, cleared.holidays, cleared.dateChanges]).toEqual([plainWeek, [], undefined]);
  });
}
