import { DAY_MS, instantAt, localDate, looksLikeSlip, pathKm } from '@winery-guide/rules';
import { SECTIONS } from '@winery-guide/schemas';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { prepareSample } from '.';
import { startGuide } from '../testing/guide';
import { SAMPLE_ZONE } from './records';

let guide;
let wineries;

async function shownWineries() {
  const { items } = await guide.client().wineries.list();
  return Promise.all(items.map(({ id }) => guide.client().wineries.get(id)));
}

const count = (list, section) => list.flatMap((winery) => winery[section]).length;
const comingClosures = (list) =>
  list
    .flatMap(({ rooms }) => rooms)
    .filter(({ closedDates }) => closedDates.some((date) => date > localDate(SAMPLE_ZONE, Date.now())));

beforeAll(async () => {
  guide = await startGuide();
  await prepareSample(guide.services);
  wineries = await shownWineries();
}, 60_000);
afterEach(() => vi.useRealTimers());
afterAll(() => guide.stop());

it('says that each winery is fictional, and leads to no real phone or site', () => {
  for (const { description, phone, website } of wineries) {
    expect(description).toContain('fictional');
    expect(phone).toMatch(/555-01\d\d$/);
    expect(website).toMatch(/^https:\/\/example\.com\/[a-z-]+$/);
  }
});

it('fills every section for most wineries', () => {
  const complete = wineries.filter((winery) => SECTIONS.every((section) => winery[section].length > 0));
  expect(complete.length).toBeGreaterThan(15);
});

it('shows each kind of hours, with no am/pm slip', () => {
  const rooms = wineries.flatMap((winery) => winery.rooms);
  const seasons = rooms.flatMap((room) => room.seasons ?? []);
  const days = [...rooms, ...seasons].flatMap(({ hours }) => hours);
  expect({
    overnight: days.some(({ open, close }) => close < open && close !== '00:00'),
    lunchBreak: days.some(({ breakStart }) => breakStart),
    appointment: days.some(({ byAppointment }) => byAppointment),
    season: seasons.some(({ from, to }) => from !== to),
    holiday: seasons.some(({ from, to }) => from === to),
    twoRooms: wineries.some((winery) => winery.rooms.length === 2),
    closure: comingClosures(wineries).length > 0,
    noHours: wineries.some(({ opening }) => opening.state === 'unknown'),
  }).toSatisfy((kinds) => Object.values(kinds).every(Boolean));
  expect(days.filter(looksLikeSlip)).toEqual([]);
});

it.each(['04', '05', '06', '07', '08'])('is mostly open on the afternoon of 2027-01-%s', async (day) => {
  const at = new Date(instantAt(SAMPLE_ZONE, `2027-01-${day}`, '14:00')).toISOString();
  const { items } = await guide.client().wineries.list({ openNow: true, at });
  expect(items.length).toBeGreaterThan(wineries.length / 2);
});

it('has three trails, which no swap of neighbouring stops would shorten', async () => {
  const { items } = await guide.client().trails.list();
  expect(items.map(({ stops }) => stops.length).sort()).toEqual([4, 5, 8]);
  for (const { stops } of items) {
    const route = stops.map(({ winery }) => winery);
    for (let index = 1; index < route.length; index++) {
      expect(pathKm(route.toSpliced(index - 1, 2, route[index], route[index - 1]))).toBeGreaterThan(
        pathKm(route),
      );
    }
  }
});

it('renews its dates on a later run, and keeps what was edited', { timeout: 30_000 }, async () => {
  const { id, offers } = wineries[0];
  const admin = guide.client(await guide.adminToken());
  await admin.sections.update(id, 'offers', offers[0].id, { ...offers[0], terms: 'Edited' });

  vi.setSystemTime(Date.now() + 200 * DAY_MS);
  expect(count(await shownWineries(), 'events')).toBe(0);
  await prepareSample(guide.services);

  const later = await shownWineries();
  for (const section of SECTIONS) expect(count(later, section)).toBe(count(wineries, section));
  expect(comingClosures(later)).toHaveLength(2);
  expect(later[0].offers[0].terms).toBe('Edited');
});
