import { guideSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { refused, shaped, type It } from './harness';

export function guide(it: It): void {
  it('tells anyone the name and contact that an administrator gives it', async ({ guest, admin, staff }) => {
    expect(await shaped(guideSchema, guest.guide.get())).toEqual({
      name: 'Winery Guide',
      contactEmail: null,
    });
    await refused(staff.api.guide.update({ name: 'Mine' }), 403);
    await refused(admin.guide.update({ name: ' ', contactEmail: 'office' }), 422, 'name', 'contactEmail');

    await admin.guide.update({ name: ' Heron Lake\r\nWine Trail', contactEmail: 'Office@Example.org' });
    expect(await guest.guide.get()).toEqual({
      name: 'Heron Lake Wine Trail',
      contactEmail: 'office@example.org',
    });
    await admin.guide.update({ name: 'Heron Lake' });
    expect(await guest.guide.get()).toEqual({ name: 'Heron Lake', contactEmail: null });
  });
}
