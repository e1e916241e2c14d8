import {
  bySection,
  fieldsIn,
  winerySummarySchema,
  type Offer,
  type SectionLists,
  type SectionRecord,
  type Winery,
  type WinerySummary,
} from '@winery-guide/schemas';
import { localDate } from './time/zone-clock';

export type WineryContent = Winery & SectionLists;

export function isUpcoming({ endsAt }: { endsAt: string }, now: number): boolean {
  return Date.parse(endsAt) > now;
}

export function isCurrentOffer({ validFrom, validTo }: Offer, timezone: string, now: number): boolean {
  const today = localDate(timezone, now);
  return validFrom <= today && today <= validTo;
}

export function unhidden<T extends { hidden?: boolean }>(records: T[]): T[] {
  return records.some(({ hidden }) => hidden) ? records.filter(({ hidden }) => !hidden) : records;
}

/** A winery without its hidden records and photos, past events and offers out of date. */
export function asVisitorsSeeIt<T extends WineryContent>(winery: T, now: number): T {
  const { hiddenPhotoIds = [], ...shown } = winery;
  const records = bySection((section) => unhidden<SectionRecord>(winery[section]));
  return {
    ...(shown as T),
    ...records,
    photoIds: winery.photoIds.filter((id) => !hiddenPhotoIds.includes(id)),
    events: records.events
      .filter((event) => isUpcoming(event, now))
      .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt)),
    offers: records.offers.filter((offer) => isCurrentOffer(offer, winery.timezone, now)),
  };
}

export function summarize(winery: WineryContent, now: number): WinerySummary {
  const { rooms, wines, food, events } = asVisitorsSeeIt(winery, now);
  return {
    ...fieldsIn(winerySummarySchema, winery),
    rooms,
    wineNames: [...new Set(wines.map((wine) => wine.name))],
    wineTypes: [...new Set(wines.map((wine) => wine.type))],
    hasFood: food.length > 0,
    eventTimes: events.map(({ startsAt, endsAt }) => ({ startsAt, endsAt })),
  };
}
