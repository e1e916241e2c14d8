import { driveBetween, driveLine, hasDrivesFor, NO_DRIVE } from '@winery-guide/rules';
import { drivesSchema, START_ID } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { draftWinery, publishWinery, WATKINS_GLEN } from '../wineries';
import { refused, shaped, type It } from './harness';

const HECTOR = { lat: 42.5, lng: -76.87 };

export function drives(it: It): void {
  it('gives square tables in the order asked, with a line from pin to pin', async ({
    admin,
    guest,
    home,
  }) => {
    const hector = await publishWinery(admin, { name: 'Hector Cellars', ...HECTOR });
    const table = await shaped(drivesSchema, guest.drives.between([hector.id, home, hector.id]));
    const { minutes, km } = driveBetween(table, hector.id, home)!;
    expect(table.minutes[0]).toEqual([0, minutes, 0]);
    expect(table.km[2]).toEqual([0, km, 0]);
    expect(km).toBeGreaterThan(13);
    const line = driveLine(table, home, hector.id)!;
    expect([line[0], line.at(-1)]).toEqual([WATKINS_GLEN, HECTOR]);
    expect(hasDrivesFor(table, hector)).toBe(true);
    expect(hasDrivesFor(table, { ...hector, lat: 42.51 })).toBe(false);
  });

  it('has no drive to a winery that the caller may not see', async ({ admin, guest, staff, home }) => {
    const { id } = await draftWinery(admin, HECTOR);
    for (const api of [guest, staff.api]) {
      const table = await api.drives.between([home, id, 'unknown']);
      expect(table.points).toEqual([WATKINS_GLEN, null, null]);
      expect(table.minutes[1]).toEqual([null, null, null]);
      expect(driveBetween(table, home, id)).toEqual(NO_DRIVE);
      expect(driveLine(table, home, id)).toBeUndefined();
    }
    expect((await admin.drives.between([home, id])).minutes[0]![1]).toBeGreaterThan(0);
  });

  it("adds the visitor's place, rounded, as a last stop", async ({ guest, home }) => {
    const table = await guest.drives.between([home], { lat: 42.4412, lng: -76.7033 });
    expect(table.wineryIds).toEqual([home, START_ID]);
    expect(driveLine(table, START_ID, home)![0]).toEqual({ lat: 42.44, lng: -76.7 });
  });

  it('refuses no wineries, or more than a trail holds', async ({ guest, home }) => {
    await refused(guest.drives.between([]), 422, 'wineryIds');
    const { message } = await refused(guest.drives.between(Array(101).fill(home)), 422, 'wineryIds');
    expect(message).toContain('At most 100 wineries');
  });
}
