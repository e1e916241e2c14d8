import type { Offer, SectionLists, Winery, WinerySummary } from '@winery-guide/schemas';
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
  return {
    ...(shown as T),
    photoIds: winery.photoIds.filter((id) => !hiddenPhotoIds.includes(id)),
    rooms: unhidden(winery.rooms),
    wines: unhidden(winery.wines),
    clubs: unhidden(winery.clubs),
    food: unhidden(winery.food),
    activities: unhidden(winery.activities),
    events: unhidden(winery.events)
      .filter((event) => isUpcoming(event, now))
      .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt)),
    offers: unhidden(winery.offers).filter((offer) => isCurrentOffer(offer, winery.timezone, now)),
  };
}

export function summarize(winery: WineryContent, now: number): WinerySummary {
  const { id, name, address, town, postalCode, lat, lng, approximate, timezone, tags, status } = winery;
  const { rooms, wines, food, events } = asVisitorsSeeIt(winery, now);
  return {
    id,
    name,
    address,
    town,
    postalCode,
    lat,
    lng,
    approximate,
    timezone,
    phone: winery.phone,
    website: winery.website,
    tags,
    status,
    hoursConfirmedAt: winery.hoursConfirmedAt,
    rooms,
    wineNames: [...new Set(wines.map((wine) => wine.name))],
    wineTypes: [...new Set(wines.map((wine) => wine.type))],
    hasFood: food.length > 0,
    eventTimes: events.map(({ startsAt, endsAt }) => ({ startsAt, endsAt })),
  };
}
