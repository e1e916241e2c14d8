import type { DayHours, ListChoices } from '@winery-guide/schemas';
import { readFileSync } from 'node:fs';
import { openGeocoder } from '../../geocoding';
import { loadGazetteer } from '../../geocoding/load';
import type { Services } from '../../services';
import { WEEKDAYS } from '../../written-hours/weekdays';
import { importList } from '../import-list';
import { planImport } from '../plan';
import { readSheet } from '../sheet';
import { loadStored } from '../update/stored';

/** Fictional member lists, in layouts that real ones have. */
export const listFile = (name: string) => readFileSync(new URL(`lists/${name}`, import.meta.url));

/** What a file would add to an empty guide. */
export async function planOf(file: string | Buffer, columns?: ListChoices['columns']) {
  const guide = {
    gazetteer: await loadGazetteer(),
    geocoder: openGeocoder(),
    known: [],
    load: async () => new Map(),
  };
  const sheet = await readSheet(Buffer.from(file), columns);
  const { additions, rows } = await planImport(sheet, guide, false, () => {});
  const remarks = rows.flatMap(({ line, remarks }) =>
    remarks.map(({ topic, text }) => `${line} ${topic}: ${text}`),
  );
  return { wineries: additions, remarks, columns: sheet.columns };
}

export async function importInto(
  { services }: { services: Services },
  file: string | Buffer,
  choices: ListChoices = {},
) {
  return (await importList(services, await readSheet(Buffer.from(file), choices.columns), choices)).rows;
}

/** By name. */
export async function storedIn({ services: { db } }: { services: Services }) {
  const rows = await db.selectFrom('wineries').select('id').orderBy('sortName').orderBy('id').execute();
  const stored = await loadStored(
    db,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id }) => stored.get(id)!);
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
