import { create } from 'zustand';

interface Connectivity {
  /** The device says that it has a network. */
  connected: boolean;
  /** The last call got an answer. One bar of signal is often connected but unreachable. */
  reachable: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({ connected: true, reachable: true }));

export function isOnline({ connected, reachable }: Connectivity): boolean {
  return connected && reachable;
}

export function useOnline(): boolean {
  return useConnectivity(isOnline);
}
