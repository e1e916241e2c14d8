import type { Holiday } from '@winery-guide/schemas';
import { persistedStore } from './persisted';

/** The public holidays of the guide's countries, by a winery's zone. They are rules, so they do not go out of date. */
export const useHolidays = persistedStore<{ byZone: Record<string, Holiday[]> }>('holidays', { byZone: {} });
