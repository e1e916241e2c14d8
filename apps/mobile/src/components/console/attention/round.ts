import { managedQuerySchema, type ManagedQuery, type ManagedWinery } from '@winery-guide/schemas';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { loadWineryAfter } from '@/hooks/managed-wineries';
import { goBack } from '@/lib/navigation';
import { NEED_GUIDES } from './needs';

// A round works down a list of wineries that need attention. Its pages carry the list's filter in their address.

/** Where a row leads: to the page that meets its need, if the list is of needs, or else to its console. */
export function pageFor({ id, needs }: ManagedWinery, { needs: round, q, status }: ManagedQuery): Href {
  const need = round === 'any' ? needs[0] : round;
  if (!need) return `/manage/${id}`;
  return { pathname: `/manage/${id}/${NEED_GUIDES[need].page}`, params: { round, q, status } };
}

/** Leads on to the next winery of the round, or back to its list after the last. Undefined outside a round. */
export function useNextInRound(): (() => Promise<void>) | undefined {
  const { id, round, q, status } = useLocalSearchParams<Record<'id' | 'round' | 'q' | 'status', string>>();
  const filter = managedQuerySchema.safeParse({ needs: round, q, status }).data;
  if (!filter?.needs) return undefined;
  return async () => {
    const next = await loadWineryAfter(id, filter).catch(() => undefined);
    if (next) router.replace(pageFor(next, filter));
    else router.dismissTo({ pathname: '/manage', params: { needs: round } });
  };
}

/** Where a form of a winery's console leads once it is saved. One opened from a mail has nothing behind it. */
export function useAfterSaving(): () => void {
  const { id, direct } = useLocalSearchParams<{ id: string; direct?: string }>();
  return useNextInRound() ?? (direct ? () => router.dismissTo(`/manage/${id}`) : goBack);
}
