import { reportReceiptSchema, reportSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { inviteStaff, registerVisitor } from '../people';
import { draftWinery } from '../wineries';
import { itemsOf, refused, shaped, type It } from './harness';

const reason = 'Locked at 3 on Tuesday';

export function reports(it: It): void {
  it('shows anyone’s report of a winery to its staff and administrators, and changes nothing', async ({
    connect,
    guest,
    admin,
    staff,
    home,
  }) => {
    const before = await guest.wineries.get(home);
    const report = await shaped(reportReceiptSchema, guest.reports.create({ wineryId: home, reason }));
    expect(await guest.wineries.get(home)).toEqual(before);

    const listed = [{ ...report, wineryName: 'Home Cellars', message: null }];
    expect(await itemsOf(reportSchema, admin.reports.list())).toEqual(listed);
    expect(await itemsOf(reportSchema, staff.api.reports.list({ wineryId: home }))).toEqual(listed);

    const other = await inviteStaff(connect, admin, [(await draftWinery(admin)).id]);
    await refused(other.api.reports.list({ wineryId: home }), 403);
    await refused(other.api.reports.dismiss(report.id), 404);
    await refused(staff.api.reports.list(), 403);
    await staff.api.reports.dismiss(report.id);
    expect(await admin.reports.list()).toEqual({ items: [] });
  });

  it('takes a report only with a reason, and of one thing that can be seen', async ({
    guest,
    admin,
    home,
  }) => {
    await refused(guest.reports.create({ wineryId: home, reason: ' ' }), 422, 'reason');
    await refused(guest.reports.create({ reason }), 422, 'wineryId');
    await refused(guest.reports.create({ wineryId: home, messageId: 'also', reason }), 422, 'wineryId');
    await refused(guest.reports.create({ wineryId: (await draftWinery(admin)).id, reason }), 404);
  });

  it('takes a report of a message from its thread only, for administrators only', async ({
    connect,
    guest,
    admin,
    staff,
    visitor,
    home,
  }) => {
    const thread = await visitor.api.threads.start(home);
    await visitor.api.threads.send(thread.id, { body: 'Hello' });
    const { id: messageId } = await staff.api.threads.send(thread.id, { body: 'Go away' });
    const input = { messageId, reason: 'Rude' };
    await refused(guest.reports.create(input), 401);
    await refused((await registerVisitor(connect)).api.reports.create(input), 404);
    const { id } = await shaped(reportReceiptSchema, visitor.api.reports.create(input));

    expect(await staff.api.reports.list({ wineryId: home })).toEqual({ items: [] });
    expect((await staff.api.wineries.managedCounts()).needs.reports).toBe(0);
    await refused(staff.api.reports.dismiss(id), 404);
    await admin.threads.setMessageHidden(thread.id, messageId, true);
    expect(await itemsOf(reportSchema, admin.reports.list())).toMatchObject([
      {
        id,
        reason: 'Rude',
        message: { threadId: thread.id, body: 'Go away', hidden: true, senderEmail: staff.email },
      },
    ]);
    await admin.reports.dismiss(id);
    expect(await admin.reports.list()).toEqual({ items: [] });
  });

  it('pages reports, and drops them with their winery', async ({ guest, admin, home }) => {
    for (const each of 'ABC') await guest.reports.create({ wineryId: home, reason: each });
    const first = await admin.reports.list({ limit: 2 });
    const rest = await admin.reports.list({ limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...rest.items].map((report) => report.reason).sort()).toEqual(['A', 'B', 'C']);
    expect(rest.nextCursor).toBeUndefined();
    await admin.wineries.remove(home);
    expect(await admin.reports.list()).toEqual({ items: [] });
  });
}
