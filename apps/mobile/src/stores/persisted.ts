import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type PersistedStore<T> = UseBoundStore<StoreApi<T>> & { persist: { rehydrate(): unknown } };

/** A store whose state, or the part that `kept` picks, survives a restart. `loadDeviceState` loads it. */
export function persistedStore<T extends object>(
  name: string,
  initial: T,
  kept: (state: T) => Partial<T> = (state) => state,
): PersistedStore<T> {
  const storage = createJSONStorage<Partial<T>>(() => AsyncStorage);
  return create<T>()(
    persist(() => initial, { name, version: 1, storage, partialize: kept, skipHydration: true }),
  );
}
