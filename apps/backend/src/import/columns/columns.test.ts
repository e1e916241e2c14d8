import { expect, it } from 'vitest';
import { readSheet } from '../sheet';

const read = (csv, columns?) => readSheet(Buffer.from(csv), columns);

async function columnOf(heading, cells) {
  const rows = cells.map((cell) => `A,Lodi,"${cell}"`);
  return (await read([`Winery,Town,${heading}`, ...rows].join('\n'))).columns[2];
}

it.each([
  ['BusinessDays', ['Sun - Sat', 'By Appointment'], 'days'],
  ['When', ['Thu-Mon', 'Weekends'], 'days'],
  ['Open', ['Wed - Sun'], 'days'],
  ['Open', ['10:00 AM'], 'open'],
  ['Open', ['Sat 11-5'], 'hours'],
  ['Open?', ['Yes', 'No'], 'visits'],
  ['Schedule', ['Fri-Sun 11am-5pm'], 'hours'],
  ['Closed', ['Mon, Tue'], 'closedDays'],
  ['Closed', ['5 PM'], 'close'],
  ['Closed', ['TRUE', 'FALSE'], 'noTastings'],
  ['Monday Hours', ['11-5'], 'mon'],
  ['thurs_close', ['17:00'], 'thuClose'],
  ['Opening Sat', ['10'], 'satOpen'],
  ['Weekend Hours', ['11-5'], 'periodHours'],
  ['Hours (summer)', ['Daily 11-5'], 'periodHours'],
  ['tasting_room', ['PUBLIC', 'NONE', 'APPT ONLY'], 'visits'],
  ['Tasting Room', ['Y', 'N'], 'visits'],
  ['Category', ['Public', 'Tasting Appointment', 'No Tours or Tastings'], 'visits'],
  ['Walk-ins', ['yes'], 'walkIns'],
  ['Contact', ['Fern <fern@example.org>'], 'email'],
  ['Link', ['example.org/fern'], 'website'],
  ['Logo', ['https://example.org/a.png'], 'ignore'],
  ['Reservations', ['https://example.org/book'], 'ignore'],
  ['Office Hours', ['Mon-Fri 8-5'], 'ignore'],
  ['Live Music', ['Fri, Sat'], 'ignore'],
  ['Fax', ['607-555-0101'], 'ignore'],
])('takes %s with %j for %s', async (heading, cells, field) => {
  expect((await columnOf(heading, cells)).field).toBe(field);
});

it('takes the winery and not its contact as the name', async () => {
  const { rows } = await read('Name,Winery,ZIP\nA contact,Heron Rise,="01234"');
  expect(rows[0].cells).toEqual({ name: 'Heron Rise', postalCode: '01234' });
});

it('lets a choice overrule a heading, and reach a column without one', async () => {
  const { rows } = await read('Name,Estate,\nA contact,Heron Rise,Lodi', {
    estate: 'name',
    'Column C': 'town',
  });
  expect(rows).toMatchObject([{ cells: { name: 'Heron Rise', town: 'Lodi' }, overflows: false }]);
});

it.each([
  ['Estate,Place\nHeron Rise,Lodi', {}, 'no column with the wineries’ names'],
  ['name,phone\nHeron Rise,555', {}, 'no column with coordinates'],
  ['name,town,Town\nA,B,C', {}, 'two columns called "Town"'],
  ['name,town\nA,B', { Ours: 'hours' }, 'No column is called "Ours"'],
])('reads no rows of %j', async (csv, columns, problem) => {
  expect(await read(csv, columns)).toMatchObject({ rows: [], problem: expect.stringContaining(problem) });
});
