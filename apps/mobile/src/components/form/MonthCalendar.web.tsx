import { deferred } from '@/components/ui/deferred';

// Few visits open a calendar, so its library stays out of the first script.
export const MonthCalendar = deferred(() => import('./MonthGrid'));
