import { isUpcoming, localDate, type WineryContent } from '@winery-guide/rules';
import { sectionSchemas, type Section, type SectionRecord } from '@winery-guide/schemas';
import { updateRecord } from '../controllers/sections';
import { loadWineries } from '../database/winery-content';
import type { Services } from '../services';
import { SAMPLE_WINERIES } from './guide';
import { SAMPLE_ZONE, sampleSections } from './records';
import type { SampleWinery } from './shorthand';

function* lapsedRecords(
  stored: WineryContent,
  sample: SampleWinery,
  now: number,
): Generator<[Section, SectionRecord]> {
  const today = localDate(SAMPLE_ZONE, now);
  const fresh = sampleSections(sample, today);
  for (const room of stored.rooms) {
    const closedDates = fresh.rooms.find(({ name }) => name === room.name)?.closedDates;
    if (closedDates?.length && room.closedDates.every((date) => date < today))
      yield ['rooms', { ...room, closedDates }];
  }
  for (const event of stored.events) {
    const next = fresh.events.find(({ title }) => title === event.title);
    if (next && !isUpcoming(event, now))
      yield ['events', { ...event, startsAt: next.startsAt, endsAt: next.endsAt }];
  }
  for (const offer of stored.offers) {
    const next = fresh.offers.find(({ title }) => title === offer.title);
    if (next && offer.validTo < today)
      yield ['offers', { ...offer, validFrom: next.validFrom, validTo: next.validTo }];
  }
}

/** Moves the sample's closures, events and offers forward once they have passed. Every other edit stays. */
export async function renewSampleDates(services: Services): Promise<void> {
  const { db } = services;
  const names = SAMPLE_WINERIES.map(({ name }) => name);
  const rows = await db.selectFrom('wineries').select('id').where('name', 'in', names).execute();
  const wineries = await loadWineries(
    db,
    rows.map(({ id }) => id),
  );
  for (const [wineryId, stored] of wineries) {
    for (const [section, record] of lapsedRecords(
      stored,
      SAMPLE_WINERIES[names.indexOf(stored.name)]!,
      Date.now(),
    )) {
      await updateRecord(
        services,
        { wineryId, section, id: record.id },
        sectionSchemas[section].parse(record),
      );
    }
  }
}
