import type { IssuedLink, Member, Page, ReminderChoices, ReminderSettings } from '@winery-guide/schemas';
import type { Send } from '../transport';
import { inviteCalls, type InviteCalls } from './invites';
import { path } from './path';

export interface PeopleCalls extends InviteCalls {
  staff(wineryId: string): Promise<Page<Member>>;
  removeStaff(wineryId: string, userId: string): Promise<void>;
  admins(): Promise<Page<Member>>;
  addAdmin(email: string): Promise<Member>;
  removeAdmin(userId: string): Promise<void>;
  issueReset(email: string): Promise<IssuedLink>;
  reminders(): Promise<ReminderSettings>;
  chooseReminders(choices: Partial<ReminderChoices>): Promise<ReminderSettings>;
}

export const peopleCalls = (send: Send): PeopleCalls => ({
  ...inviteCalls(send),
  staff: (wineryId) => send('GET', path`/wineries/${wineryId}/staff`),
  removeStaff: (wineryId, userId) => send('DELETE', path`/wineries/${wineryId}/staff/${userId}`),
  admins: () => send('GET', '/admins'),
  addAdmin: (email) => send('POST', '/admins', { data: { email } }),
  removeAdmin: (userId) => send('DELETE', path`/admins/${userId}`),
  issueReset: (email) => send('POST', '/password-resets', { data: { email } }),
  reminders: () => send('GET', '/account/reminders'),
  chooseReminders: (data) => send('PUT', '/account/reminders', { data }),
});
