import { distanceKm } from '@winery-guide/rules';
import {
  geocodeResultSchema,
  nearestTownSchema,
  pinSetSchema,
  placeSuggestionSchema,
  wineryListingSchema,
  type WineryQuery,
} from '@winery-guide/schemas';
import { expect } from 'vitest';
import type { ApiClient } from '../../api-client';
import { WATKINS_GLEN, draftWinery, everyDay, publishWinery } from '../wineries';
import { ROOM, WINE, eventBetween, itemsOf, names, refused, shaped, type It } from './harness';

const ONE_AM = '2027-01-09T06:00:00Z';
const LONG_ISLAND = { lat: 41.01, lng: -72.48 };

const listed = async (api: ApiClient, query?: WineryQuery) =>
  names(await itemsOf(wineryListingSchema, api.wineries.list(query)));

async function fillGuide(admin: ApiClient): Promise<void> {
  await publishWinery(admin, { name: 'Alder', town: 'Cutchogue', ...LONG_ISLAND, wines: [WINE] });
  await publishWinery(admin, {
    name: 'Birch',
    lat: 42.6,
    lng: -76.85,
    rooms: [ROOM],
    food: [{ name: 'Soup' }],
    tags: ['hidden gem'],
  });
  await publishWinery(admin, {
    name: 'Cedar',
    rooms: [{ name: 'Bar', hours: everyDay('18:00', '02:00') }],
    events: [eventBetween('Under way', -1, 2)],
  });
  await draftWinery(admin, { name: 'Draft', wines: [WINE] });
}

export function finding(it: It): void {
  it('starts empty', async ({ guest }) => {
    expect(await guest.wineries.list(WATKINS_GLEN)).toEqual({ items: [] });
    expect(await guest.wineries.pins()).toEqual({ items: [], schedules: [] });
    expect(await guest.trails.list()).toEqual({ items: [] });
    await refused(guest.places.nearestTown(WATKINS_GLEN), 404);
  });

  it('lists by name, or nearest first within 100 km of a rounded position', async ({ guest, admin }) => {
    await fillGuide(admin);
    expect(await listed(guest)).toEqual(['Alder', 'Birch', 'Cedar']);
    expect(await listed(admin)).toEqual(['Alder', 'Birch', 'Cedar']);
    const { items } = await guest.wineries.list({ lat: 42.3812, lng: -76.8734 });
    expect(items).toMatchObject([
      { name: 'Cedar', distanceKm: expect.closeTo(0) },
      { name: 'Birch', distanceKm: expect.closeTo(24.5, 1) },
    ]);
  });

  it('pages without gaps or repeats', async ({ guest, admin }) => {
    await fillGuide(admin);
    const first = await guest.wineries.list({ limit: 2 });
    const last = await guest.wineries.list({ limit: 2, cursor: first.nextCursor });
    expect([names(first.items), names(last.items), last.nextCursor]).toEqual([
      ['Alder', 'Birch'],
      ['Cedar'],
      undefined,
    ]);
    await refused(guest.wineries.list({ limit: 501 }), 422, 'limit');
  });

  it('searches at any distance, forgiving typos', async ({ guest, admin }) => {
    await fillGuide(admin);
    expect(await listed(guest, { ...WATKINS_GLEN, q: 'reisling' })).toEqual(['Alder']);
    expect(await listed(guest, { q: 'Hidden Gem' })).toEqual(['Birch']);
    expect(await listed(guest, { q: 'cutchogue' })).toEqual(['Alder']);
  });

  it('combines filters, and ignores those that are false', async ({ guest, admin }) => {
    await fillGuide(admin);
    expect(await listed(guest, { hasFood: true })).toEqual(['Birch']);
    expect(await listed(guest, { eventsThisMonth: true })).toEqual(['Cedar']);
    expect(await listed(guest, { openNow: true, at: ONE_AM })).toEqual(['Cedar']);
    expect(await listed(guest, { openNow: true, at: ONE_AM, hasFood: true })).toEqual([]);
    expect(await listed(guest, { openNow: false, hasFood: false })).toHaveLength(3);
  });

  it('gives the opening at an instant, on the winery’s clock', async ({ guest, admin }) => {
    await fillGuide(admin);
    const { items } = await guest.wineries.list({ at: ONE_AM });
    expect(items.map(({ opening }) => opening)).toEqual([
      { state: 'unknown', changesAt: null },
      { state: 'closed', changesAt: '2027-01-09T15:00:00.000Z' },
      { state: 'open', changesAt: '2027-01-09T07:00:00.000Z' },
    ]);
    for (const { id, opening } of items)
      expect((await guest.wineries.get(id, ONE_AM)).opening).toEqual(opening);
  });

  it('pins every published winery with its hours', async ({ guest, admin }) => {
    await fillGuide(admin);
    const { items, schedules } = await shaped(pinSetSchema, guest.wineries.pins());
    const opens = items.map(({ name, schedule }) => [name, schedules[schedule]?.[0]?.hours[0]?.open]);
    expect(opens.sort()).toEqual([
      ['Alder', undefined],
      ['Birch', '10:00'],
      ['Cedar', '18:00'],
    ]);
  });

  it('names the nearest town with a winery, however far', async ({ guest, admin }) => {
    await fillGuide(admin);
    const lisbon = { lat: 38.72, lng: -9.14 };
    expect(await shaped(nearestTownSchema, guest.places.nearestTown(lisbon))).toEqual({
      town: 'Cutchogue',
      ...LONG_ISLAND,
      distanceKm: expect.closeTo(distanceKm(lisbon, LONG_ISLAND), 0),
    });
  });

  it('suggests the guide’s main towns, and those that fit what is typed', async ({ guest, admin }) => {
    await fillGuide(admin);
    const suggested = (typed: string) => itemsOf(placeSuggestionSchema, guest.places.suggest(typed));
    const watkinsGlen = { label: expect.stringMatching(/^Watkins Glen/), kind: 'town', wineries: 2 };
    const cutchogue = { label: expect.stringMatching(/^Cutchogue/), kind: 'town', wineries: 1 };
    expect((await suggested('')).slice(0, 2)).toMatchObject([watkinsGlen, cutchogue]);
    expect((await suggested('wat'))[0]).toMatchObject(watkinsGlen);
    expect((await suggested('Cutchoug'))[0]).toMatchObject(cutchogue);
    expect(await suggested('Xqzzv')).toEqual([]);
    await refused(guest.places.suggest('x'.repeat(101)), 422, 'q');
  });

  it('refuses a pin that has lost its minus sign', async ({ admin }) => {
    const refusal = await refused(draftWinery(admin, { lat: 42.38, lng: 76.87 }), 422, 'lat');
    expect(refusal.message).toContain('Did you mean 42.38000, -76.87000?');
  });

  it('geocodes a town, or says that it was not found', async ({ guest }) => {
    const place = await shaped(geocodeResultSchema, guest.places.geocode('watkins glen'));
    expect(place.precision).toBe('town');
    expect(distanceKm(place, WATKINS_GLEN)).toBeLessThan(2);
    expect((await refused(guest.places.geocode('Xqzzv'), 404)).message).toBe('Place not found');
  });
}
