import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReminderChoices, ReminderSettings } from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { CONSOLE } from './console';

export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  return useQuery({ queryKey: [...CONSOLE, 'reminders'], queryFn: () => api().people.reminders() });
}

export const chooseReminders = (choices: Partial<ReminderChoices>): Promise<ReminderSettings> =>
  api().people.chooseReminders(choices);
