import { HOUR_MS } from '@winery-guide/rules';
import type { Services } from '../../services';
import { namesOf } from '../guide-mail';
import { staffWanting } from './choices';
import type { Reminder } from './delivery';

/**
 * One for each person with unread messages, among all staff or one winery's. What visitors wrote, and who they
 * are, stays in the app.
 */
export async function messageReminders({ db, publicUrl }: Services, staffOf?: string): Promise<Reminder[]> {
  const people = db
    .selectFrom('staff')
    .select('userId')
    .$if(Boolean(staffOf), (query) => query.where('wineryId', '=', staffOf!));
  const inboxes = await staffWanting(db, 'messages')
    .innerJoin('threads', 'threads.wineryId', 'staff.wineryId')
    .innerJoin('wineries', 'wineries.id', 'staff.wineryId')
    .select(({ fn }) => ['wineries.name', fn.max('lastMessageAt').as('latest')])
    .where('staff.userId', 'in', people)
    .where('unreadForStaff', '=', 1)
    .whereRef('threads.userId', '!=', 'staff.userId')
    .groupBy(['staff.userId', 'email', 'staff.wineryId', 'wineries.name'])
    .orderBy('latest', 'desc')
    .execute();
  const byPerson = new Map<string, typeof inboxes>();
  for (const inbox of inboxes) byPerson.set(inbox.userId, [...(byPerson.get(inbox.userId) ?? []), inbox]);

  return [...byPerson].map(([userId, unread]) => ({
    userId,
    email: unread[0]!.email,
    topic: 'messages',
    about: unread[0]!.latest,
    quietMs: HOUR_MS,
    compose: (guideName) => ({
      subject: `A new message in ${guideName}`,
      paragraphs: [
        `A visitor has written to ${namesOf(unread)}. Read and answer it in the guide; a reply to this mail will not reach them.`,
        ...unread.map(({ wineryId }) => `${publicUrl}/manage/${wineryId}/inbox`),
      ],
    }),
  }));
}
