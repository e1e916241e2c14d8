import type { UseQueryResult } from '@tanstack/react-query';
import type { Member } from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { useConsoleList } from './console';

export function useSuspended(): UseQueryResult<Member[]> {
  return useConsoleList(['suspended'], () => api().auth.suspended());
}

export const suspend = (email: string): Promise<Member> => api().auth.suspend(email);

export const reinstate = (userId: string): Promise<void> => api().auth.reinstate(userId);
