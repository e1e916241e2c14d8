import { publishWinery } from '@winery-guide/client/testing';
import { MOST_OPEN_REPORTS } from '@winery-guide/schemas';
import { expect, it } from 'vitest';
import { addReport } from '../controllers/reports';
import { guideForTest } from '../testing/fixture';

it('takes 20 reports a minute from one address, and holds 100 of one winery', async () => {
  const { services, admin, guest } = await guideForTest();
  const report = { wineryId: (await publishWinery(admin)).id, reason: 'Locked' };
  for (let count = 0; count < 20; count++) await guest.reports.create(report);
  await expect(guest.reports.create(report)).rejects.toMatchObject({ status: 429 });

  for (let count = 20; count < MOST_OPEN_REPORTS; count++) await addReport(services, undefined, report);
  await expect(addReport(services, undefined, report)).rejects.toThrow('already has 100 reports');
});
