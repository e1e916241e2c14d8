import { listDownloadSchema, listReportSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { names, refused, shaped, type It } from './harness';

const listWith = (phone: string) => btoa(`Estate,town,lat,lng,phone\nHeron Rise,Hector,42.5,-76.87,${phone}`);
const columns = { Estate: 'name' } as const;

export function memberLists(it: It) {
  it('previews a list, imports it once its columns are mapped, and updates from it', async ({
    admin,
    guest,
  }) => {
    const data = listWith('555-0101');
    const unmapped = await shaped(listReportSchema, admin.memberLists.upload({ data, dryRun: true }));
    expect(unmapped).toMatchObject({ problem: expect.stringContaining('names'), rows: [] });
    expect(unmapped.columns[0]).toEqual({
      heading: 'Estate',
      field: 'ignore',
      basis: 'none',
      samples: ['Heron Rise'],
    });
    await refused(admin.memberLists.upload({ data }), 422);
    await refused(admin.memberLists.upload({ data: '', dryRun: true }), 422);

    const preview = await admin.memberLists.upload({ data, columns, publish: true, dryRun: true });
    expect(preview.rows).toMatchObject([{ line: 2, name: 'Heron Rise', town: 'Hector', outcome: 'added' }]);
    expect((await guest.wineries.list({})).items).toEqual([]);
    expect(
      await shaped(listReportSchema, admin.memberLists.upload({ data, columns, publish: true })),
    ).toEqual(preview);
    expect(names((await guest.wineries.list({})).items)).toEqual(['Heron Rise']);

    const changed = { data: listWith('555-0102'), columns };
    expect((await admin.memberLists.upload(changed)).rows).toMatchObject([{ outcome: 'differs' }]);
    expect((await admin.memberLists.upload({ ...changed, update: true })).rows).toMatchObject([
      { outcome: 'updated' },
    ]);
    expect((await guest.wineries.list({})).items).toMatchObject([{ phone: '555-0102' }]);
  });

  it('gives administrators a download that imports with nothing changed', async ({ admin, staff }) => {
    await refused(staff.api.memberLists.download('csv'), 403);
    const { wineries, data } = await shaped(listDownloadSchema, admin.memberLists.download('xlsx'));
    expect(wineries).toBe(1);
    const { rows } = await admin.memberLists.upload({ data, update: true });
    expect(rows).toMatchObject([{ name: 'Home Cellars', outcome: 'unchanged', remarks: [] }]);
  });
}
