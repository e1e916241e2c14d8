import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

export type PersistedStore<T> = UseBoundStore<StoreApi<T>> & { persist: { rehydrate(): unknown } };

/**
 * A store whose state, or the part that `kept` picks, survives a restart. `loadDeviceState` loads it.
 * A change of shape needs a new `version`, and a `migrate` from each that was released.
 */
export function persistedStore<T extends object>(
  name: string,
  initial: T,
  kept: (state: T) => Partial<T> = (state) => state,
  format: Pick<PersistOptions<T, Partial<T>>, 'version' | 'migrate'> = { version: 1 },
): PersistedStore<T> {
  const storage = createJSONStorage<Partial<T>>(() => AsyncStorage);
  return create<T>()(
    persist(() => initial, { name, storage, partialize: kept, skipHydration: true, ...format }),
  );
}
