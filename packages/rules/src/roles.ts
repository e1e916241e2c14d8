import type { UserProfile } from '@winery-guide/schemas';

/** Who is asking: undefined for a guest. */
export type Caller = UserProfile | undefined;

export function isAdmin(caller: Caller): boolean {
  return caller?.role === 'admin';
}

export function manages(caller: Caller, wineryId: string): boolean {
  return isAdmin(caller) || Boolean(caller?.wineryIds.includes(wineryId));
}
