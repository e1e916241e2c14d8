import { mkdirSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { databaseFile } from '../../database/sqlite';
import { databaseForTest } from '../../testing/command';
import { guideForTest } from '../../testing/fixture';
import { hoursInWords } from '../hours/in-words';
import { importInto, listFile, storedIn } from '../testing/plans';
import { markOf } from './marks';

const LIST = listFile('misread-by-0.1.0.csv').toString();

/**
 * Release 0.1.0 imported one-accent.csv and that list. Then Heron Rise got another phone and other hours, and
 * McAlder a fee and a closed date.
 */
async function oldGuide() {
  const env = await databaseForTest('');
  mkdirSync(env.DATA_DIR);
  writeFileSync(databaseFile(env.DATA_DIR), gunzipSync(listFile('misread-by-0.1.0.db.gz')));
  return guideForTest(env);
}

it('knows a garbled name again, and mends it', async () => {
  const guide = await oldGuide();
  expect((await storedIn(guide))[0].name).toBe('ChÃ¢teau Fern');
  expect(await importInto(guide, listFile('one-accent.csv'))).toMatchObject([
    { outcome: 'differs' },
    { outcome: 'unchanged' },
  ]);
  await importInto(guide, listFile('one-accent.csv'), { update: true });
  const wineries = await storedIn(guide);
  expect([wineries.length, wineries[0].name]).toEqual([7, 'Château Fern']);
});

it('mends what that release misread, around the edits that staff made under it', async () => {
  const guide = await oldGuide();
  await importInto(guide, LIST.replace('555-0103', '555-0133'), { update: true });
  const wineries = (await storedIn(guide)).filter(({ rooms }) => rooms.length > 0);
  expect(
    wineries.map((winery) => ({ ...winery, hours: hoursInWords(winery.rooms[0]).join() })),
  ).toMatchObject([
    { name: 'Heron Rise', phone: '555-0199', hours: 'Mon 12 PM – 6 PM' },
    {
      name: 'McAlder & Sons',
      address: '',
      hours: 'Daily by appointment 10 AM – 4 PM',
      rooms: [{ feeCents: 2000, closedDates: ['2027-07-04'] }],
    },
    { name: 'Mill Race Cellars', status: 'draft', hours: '' },
    { name: 'Quarry Fern Winery', website: null, email: 'fern@example.org', hours: 'Wed–Sun 10 AM – 5 PM' },
    { name: 'Slate Hollow', phone: '555-0133', hours: 'Fri–Sun 11 AM – 5 PM' },
  ]);
  expect(wineries[4].rooms[0].hoursNote).toBeUndefined();
});

it('makes the marks that databases and exports already hold', () => {
  const room = {
    hours: [{ day: 0 }, { day: 6, open: '11:00', close: '17:00', byAppointment: false }],
    seasons: [],
  };
  expect([markOf({ name: 'Heron  Rise' }, 'name'), markOf(room, 'hours'), markOf(room, 'fee')]).toEqual([
    'N2wmiV',
    '4eHnLW',
    '',
  ]);
});
