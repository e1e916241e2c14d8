import type { Need } from '@winery-guide/schemas';

/** What each need is called, and the page of a winery's console that meets it. */
export const NEED_GUIDES: Record<Need, { name: string; page: string }> = {
  reports: { name: 'Reported', page: 'reports' },
  noHours: { name: 'No hours', page: 'hours' },
  unconfirmedHours: { name: 'Unconfirmed hours', page: 'hours' },
  oldHours: { name: 'Old hours', page: 'hours' },
  unansweredMessages: { name: 'Unanswered messages', page: 'inbox' },
  approximatePin: { name: 'Approximate pin', page: 'profile' },
  noStaff: { name: 'No staff', page: 'staff' },
};
