import { LIMITS } from '@winery-guide/schemas';
import { expect, it } from 'vitest';
import { addWineries } from '../database/winery-rows';
import { guideForTest } from '../testing/fixture';
import { RECORDS, sampleWinery } from '../testing/samples';

it('keeps a huge trail small, with every stop’s hours, and says which stops it cut short', async () => {
  const { services, admin, guest } = await guideForTest();
  const wines = Array(100).fill({ ...RECORDS.wines, description: 'Dry. '.repeat(200) });
  const ids = await addWineries(services, Array(40).fill(sampleWinery({ rooms: [RECORDS.rooms], wines })));
  const { id } = await admin.trails.create({
    name: 'Huge',
    status: 'published',
    stops: ids.map((wineryId) => ({ wineryId })),
  });
  const { stops } = await guest.trails.get(id);
  expect(JSON.stringify(stops).length).toBeLessThan(1.1 * LIMITS.trailRecordBytes);
  expect(stops.filter(({ abridged }) => !abridged)).toHaveLength(8);
  for (const { abridged, winery } of stops) {
    expect([winery.rooms.length, winery.wines.length]).toEqual([1, abridged ? 0 : 100]);
  }
});
