import { HOUR_MS, MINUTE_MS } from '@winery-guide/rules';
import type { Database, ReminderRow } from '../../database/tables';
import { write } from '../../database/write';
import type { Services } from '../../services';
import { mailFromGuide, type Letter } from '../guide-mail';

export interface Reminder {
  userId: string;
  email: string;
  topic: string;
  /** The date or instant of what it tells of. It goes only if they have been told of nothing so late. */
  about: string;
  /** How long no other mail on the topic may follow it. */
  quietMs?: number;
  compose(guideName: string): Letter;
}

/** Far longer than a mail takes. If its server dies meanwhile, another sends it after this. */
const CLAIM_MS = 10 * MINUTE_MS;
const LONGEST_RETRY_MS = 6 * HOUR_MS;

const fromNow = (ms: number): string => new Date(Date.now() + ms).toISOString();

/** The topic's row, if the reminder is still to be sent and no server is sending it. */
async function unsent(db: Database, { userId, topic, about }: Reminder): Promise<ReminderRow | undefined> {
  const row = await db
    .selectFrom('reminders')
    .selectAll()
    .where((reminder) => reminder.and({ userId, topic }))
    .executeTakeFirst();
  if (!row) return { userId, topic, toldUpTo: '', heldUntil: '', failures: 0 };
  return row.toldUpTo < about && row.heldUntil <= fromNow(0) ? row : undefined;
}

/** Writers take turns, so only one server gets the row. */
function claim(services: Services, reminder: Reminder): Promise<ReminderRow | undefined> {
  return write(services, async ({ db }) => {
    const row = await unsent(db, reminder);
    if (!row) return undefined;
    const held = { heldUntil: fromNow(CLAIM_MS) };
    await db
      .insertInto('reminders')
      .values({ ...row, ...held })
      .onConflict((existing) => existing.columns(['userId', 'topic']).doUpdateSet(held))
      .execute();
    return row;
  });
}

/** Sends a reminder once, however many servers ask. One that fails stays due, at growing intervals. */
export async function deliver(services: Services, reminder: Reminder): Promise<void> {
  const { userId, email, topic, about, quietMs = 0, compose } = reminder;
  const claimed = (await unsent(services.db, reminder)) && (await claim(services, reminder));
  if (!claimed) return;
  const sent = await mailFromGuide(services, email, (guideName) => {
    const { subject, paragraphs } = compose(guideName);
    return {
      subject,
      paragraphs: [...paragraphs, `To turn these off: ${services.publicUrl}/manage/reminders`],
    };
  });
  const retryMs = Math.min((2 ** claimed.failures - 1) * CLAIM_MS, LONGEST_RETRY_MS);
  const outcome = sent
    ? { toldUpTo: about, failures: 0, heldUntil: fromNow(quietMs) }
    : { failures: claimed.failures + 1, heldUntil: fromNow(retryMs) };
  await write(services, ({ db }) =>
    db
      .updateTable('reminders')
      .set(outcome)
      .where((row) => row.and({ userId, topic }))
      .execute(),
  );
}
