import { reminderChoicesSchema, reminderSettingsSchema } from '@winery-guide/schemas';
import { chooseReminders, reminderSettings } from '../controllers/reminders/choices';
import type { Routes } from './route';

export const reminderRoutes: Routes = (route, services) => {
  const returns = reminderSettingsSchema;

  route(
    'GET /account/reminders',
    { summary: 'Which reminders the caller is mailed', access: 'staff', returns },
    ({ caller }) => reminderSettings(services, caller.id),
  );

  route(
    'PUT /account/reminders',
    { summary: 'Turn reminders on or off', access: 'staff', body: reminderChoicesSchema.partial(), returns },
    ({ caller, body }) => chooseReminders(services, caller.id, body),
  );
};
