import type { DayHours } from '@winery-guide/schemas';
import { openGeocoder } from '../../geocoding';
import { loadGazetteer } from '../../geocoding/load';
import { WEEKDAYS } from '../../written-hours/tokens';
import type { Identity } from '../identity';
import { planImport } from '../plan';
import { readSheet } from '../sheet';

export async function planOf(csv: string, known: Identity[] = []) {
  const atlas = { gazetteer: await loadGazetteer(), geocoder: openGeocoder() };
  return planImport(readSheet(csv).rows, known, atlas, () => {});
}

/** "Fr 10:00-12:00/13:00-17:00, Sa appointment", with closed days left out. */
export function weekInBrief(week: DayHours[]) {
  return week
    .filter(({ open, byAppointment }) => open ?? byAppointment)
    .map(({ day, open, close, breakStart, breakEnd, byAppointment }) => {
      const times = open && `${open}-${breakStart ? `${breakStart}/${breakEnd}-` : ''}${close}`;
      return [WEEKDAYS[day], times, byAppointment && 'appointment'].filter(Boolean).join(' ');
    })
    .join(', ');
}
