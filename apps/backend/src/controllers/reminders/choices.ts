import {
  EVERY_REMINDER,
  REMINDER_KINDS,
  type ReminderChoices,
  type ReminderKind,
  type ReminderSettings,
} from '@winery-guide/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/tables';
import { write } from '../../database/write';
import type { Services } from '../../services';

export async function reminderSettings({ db, mailer }: Services, userId: string): Promise<ReminderSettings> {
  const muted = await db.selectFrom('mutedReminders').select('kind').where('userId', '=', userId).execute();
  const settings = { ...EVERY_REMINDER, mailAvailable: mailer.available };
  for (const { kind } of muted) settings[kind] = false;
  return settings;
}

/** Kinds that are left out stay as they are. */
export async function chooseReminders(
  services: Services,
  userId: string,
  choices: Partial<ReminderChoices>,
): Promise<ReminderSettings> {
  await write(services, async ({ db }) => {
    for (const kind of REMINDER_KINDS.filter((each) => each in choices)) {
      await db
        .deleteFrom('mutedReminders')
        .where((row) => row.and({ userId, kind }))
        .execute();
      if (!choices[kind]) await db.insertInto('mutedReminders').values({ userId, kind }).execute();
    }
  });
  return reminderSettings(services, userId);
}

export interface Recipient {
  userId: string;
  email: string;
  wineryId: string;
}

/** A row for each winery of each member of staff who is not suspended, and has not turned this kind off. */
export function staffWanting(
  db: Database,
  kind: ReminderKind,
): SelectQueryBuilder<Tables, 'staff' | 'user', Recipient> {
  return db
    .selectFrom('staff')
    .innerJoin('user', 'user.id', 'staff.userId')
    .select(['staff.userId', 'email', 'staff.wineryId'])
    .where('suspendedAt', 'is', null)
    .where(
      'staff.userId',
      'not in',
      db.selectFrom('mutedReminders').select('userId').where('kind', '=', kind),
    );
}
