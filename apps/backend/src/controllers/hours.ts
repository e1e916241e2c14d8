import type { CountryHolidays, Holiday, HoursAsRead, Page } from '@winery-guide/schemas';
import { setImmediate as letReadersIn } from 'node:timers/promises';
import { wineryRow } from '../database/winery-content';
import { countryOf, namedHolidays, publicHolidays } from '../holidays';
import { invalid } from '../refusal';
import type { Services } from '../services';

export async function guideHolidays({ catalog }: Services): Promise<Page<CountryHolidays>> {
  const zonesByCountry = new Map<string, string[]>();
  for (const timezone of new Set(
    catalog
      .current()
      .all()
      .map(({ winery }) => winery.timezone),
  )) {
    const country = countryOf(timezone);
    if (country) zonesByCountry.set(country, [...(zonesByCountry.get(country) ?? []), timezone]);
  }
  const items: CountryHolidays[] = [];
  for (const [country, timezones] of zonesByCountry) {
    // A country's table takes a moment to work out the first time.
    await letReadersIn();
    items.push({ country, timezones, holidays: publicHolidays(country) });
  }
  return { items };
}

const countryOfWinery = async ({ db }: Services, wineryId: string): Promise<string | undefined> =>
  countryOf((await wineryRow(db, wineryId)).timezone);

export async function wineryHolidays(services: Services, wineryId: string): Promise<Page<Holiday>> {
  return { items: namedHolidays(await countryOfWinery(services, wineryId)) };
}

export async function readWrittenHours(
  services: Services,
  wineryId: string,
  text: string,
): Promise<HoursAsRead> {
  const { readHours } = await import('../written-hours/read-hours');
  const reading = readHours(text, await countryOfWinery(services, wineryId));
  if ('unread' in reading) throw invalid('text', `These hours could not be read, because ${reading.unread}.`);
  return { ...reading.schedule, hoursNote: reading.note };
}
