import type { UseQueryResult } from '@tanstack/react-query';
import type { IssuedLink, Member } from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { useConsoleList } from './console';

export function useStaff(wineryId: string): UseQueryResult<Member[]> {
  return useConsoleList(['staff', wineryId], () => api().people.staff(wineryId));
}

export const removeStaff = (wineryId: string, userId: string): Promise<void> =>
  api().people.removeStaff(wineryId, userId);

export function useAdministrators(): UseQueryResult<Member[]> {
  return useConsoleList(['admins'], () => api().people.admins());
}

export const addAdministrator = (email: string): Promise<Member> => api().people.addAdmin(email);

export const removeAdministrator = (userId: string): Promise<void> => api().people.removeAdmin(userId);

export const issueResetLink = (email: string): Promise<IssuedLink> => api().people.issueReset(email);
