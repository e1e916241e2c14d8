import { persistedStore } from './persisted';

export type Appearance = 'system' | 'light' | 'dark';

interface Settings {
  /** The age gate's verdict. The date of birth itself is not kept. */
  age: 'unasked' | 'adult' | 'underage';
  appearance: Appearance;
}

export const useSettings = persistedStore<Settings>('settings', { age: 'unasked', appearance: 'system' });
