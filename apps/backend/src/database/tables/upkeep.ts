import type { Guide, ReminderKind, ReportReceipt } from '@winery-guide/schemas';
import type { Flag } from './values';

/** An invitation has a row for each of its wineries. */
export interface InviteRow {
  tokenHash: string;
  wineryId: string;
  email: string;
  expiresAt: string;
  mailed: Flag;
  /** A used invitation is kept as long as this account, so that its link can say that it was used. */
  acceptedBy: string | null;
}

/** What one person has been mailed about one topic. */
export interface ReminderRow {
  userId: string;
  topic: string;
  /** The date or instant of the last thing that they were told of, or empty. */
  toldUpTo: string;
  /** Until then, no server mails them about it. */
  heldUntil: string;
  /** Since the last mail that went. */
  failures: number;
}

export interface UpkeepTables {
  invites: InviteRow;
  /** Invitations that were already out when someone was removed, and so do not let them back in. */
  barredInvites: { tokenHash: string; wineryId: string; userId: string };
  staff: { userId: string; wineryId: string };
  reports: ReportReceipt;
  reminders: ReminderRow;
  mutedReminders: { userId: string; kind: ReminderKind };
  /** One row, once the guide has been named. */
  guideProfile: Guide & { id: number };
}
