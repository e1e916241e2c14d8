import {
  formatDate,
  hoursAreOld,
  hoursListed,
  localDate,
  OLD_HOURS_DAYS,
  unhidden,
  unspokenHolidays,
  type WineryContent,
} from '@winery-guide/rules';
import { loadWineries } from '../../database/winery-content';
import { countryOf, publicHolidays } from '../../holidays';
import type { Services } from '../../services';
import { staffWanting } from './choices';
import type { Reminder } from './delivery';

type Matter = Pick<Reminder, 'topic' | 'about' | 'compose'>;

const HOLIDAY_NOTICE_DAYS = 10;
const NEVER = new Date(0).toISOString();

function oldHours({ id, name, rooms, hoursConfirmedAt }: WineryContent, form: string): Matter[] {
  // Hours that nobody has confirmed are as old as their room.
  const since = hoursConfirmedAt ? [hoursConfirmedAt] : rooms.map(({ updatedAt }) => updatedAt);
  if (!since.some((instant) => hoursAreOld(instant, Date.now()))) return [];
  const compose: Matter['compose'] = (guideName) => ({
    subject: `Are your hours in ${guideName} still right?`,
    paragraphs: [
      `The hours of ${name} have not been confirmed in the last ${OLD_HOURS_DAYS} days, and visitors plan their drive by them.`,
      'Look them over and tap Save, even if nothing has changed.',
      form,
    ],
  });
  return [{ topic: `hours ${id}`, about: hoursConfirmedAt ?? NEVER, compose }];
}

function holidays({ id, name, rooms, timezone }: WineryContent, form: string): Matter[] {
  const today = localDate(timezone, Date.now());
  const coming = unspokenHolidays(rooms, publicHolidays(countryOf(timezone)), today, HOLIDAY_NOTICE_DAYS);
  return coming.map(({ date, holiday }) => ({
    topic: `holiday ${id} ${holiday.name}`,
    about: date,
    compose: (guideName) => ({
      subject: `Are you open on ${holiday.name}?`,
      paragraphs: [
        `${holiday.name} is on ${formatDate(date, 'full', { locale: 'en-US', timezone })}, and the hours of ${name} say nothing about it. ${guideName} will show your usual hours, and add that they may differ.`,
        'Say whether you are open, and it will hold every year.',
        form,
      ],
    }),
  }));
}

const KINDS = [
  ['oldHours', oldHours],
  ['holidays', holidays],
] as const;

/** Only for hours that visitors can see. */
export async function hoursReminders({ db, publicUrl }: Services): Promise<Reminder[]> {
  const reminders: Reminder[] = [];
  for (const [kind, mattersOf] of KINDS) {
    const staff = await staffWanting(db, kind).execute();
    const wineries = await loadWineries(db, [...new Set(staff.map(({ wineryId }) => wineryId))], ['rooms']);
    for (const { wineryId, ...person } of staff) {
      const winery = wineries.get(wineryId);
      const rooms = unhidden(winery?.rooms ?? []);
      if (winery?.status !== 'published' || !hoursListed({ rooms })) continue;
      const matters = mattersOf({ ...winery, rooms }, `${publicUrl}/manage/${wineryId}/hours`);
      reminders.push(...matters.map((matter) => ({ ...person, ...matter })));
    }
  }
  return reminders;
}
