import { describe, expect, it } from 'vitest';
import { loadGazetteer } from '../../geocoding/load';
import { listFile, planOf } from '../testing/plans';
import { hoursInWords } from './in-words';

await loadGazetteer();

const inWords = ({ wineries }) => wineries.map(({ rooms }) => rooms.flatMap(hoursInWords).join('; '));

/** The hours of each row, under headings that follow a name and a town. */
async function hoursOf(headings, rows, columns?) {
  const lines = rows.map((row, index) => `Winery ${index},Napa,${row}`);
  return inWords(await planOf([`name,town,${headings}`, ...lines].join('\n'), columns));
}

describe('lists in real layouts', () => {
  it('reads a days column and who may visit', async () => {
    const plan = await planOf(listFile('days-column.csv'));
    expect(inWords(plan)).toEqual(['Wed–Sun 10 AM – 5 PM', 'Daily by appointment 10 AM – 4 PM', '']);
    expect(plan.wineries).toMatchObject([
      { name: 'Quarry Fern Winery', website: 'https://example.org/fern', status: undefined },
      { name: 'McAlder & Sons LLC', status: undefined },
      { name: 'Low Gate Cellars', status: 'draft' },
    ]);
  });

  it('reads a column a day', async () => {
    const plan = await planOf(listFile('day-columns.csv'));
    expect(inWords(plan)).toEqual([
      'Wed–Thu 11 AM – 5 PM; Fri 11 AM – 7 PM; Sat 10 AM – 6 PM; Sun by appointment',
    ]);
    expect(plan.wineries[0].email).toBe('fern@example.org');
  });

  it('reads opening and closing times', async () => {
    expect(inWords(await planOf(listFile('open-close-columns.csv')))).toEqual([
      'Fri 10:30 AM – 5 PM; Sat 10 AM – 6 PM',
      'Fri–Sat by appointment 11 AM – 4 PM',
    ]);
  });
});

it.each([
  ['Hours', '10-5', 'Daily 10 AM – 5 PM'],
  ['Days,Open,Close', 'Thu-Sat,1030,17:00:00', 'Thu–Sat 10:30 AM – 5 PM'],
  ['Sat Open,Sat Close', '11.0,1.7E+01', 'Sat 11 AM – 5 PM'],
  ['Hours', 'Sat 11-5<br>Sun 11-5', 'Sat–Sun 11 AM – 5 PM'],
  ['Days,Hours', 'Fri-Sun,Daily 11-5', 'Fri–Sun 11 AM – 5 PM'],
  ['Days,Hours', 'Fri-Sun,Fri 12-7; Sat-Sun 11-5', 'Fri 12 PM – 7 PM; Sat–Sun 11 AM – 5 PM'],
  ['Days,Hours', 'By Appointment,By Appointment', 'Daily by appointment'],
  ['Days,Hours', 'By Appointment,10-4', 'Daily by appointment 10 AM – 4 PM'],
  ['Days,Visits', 'Mon-Sat,Appointment', 'Mon–Sat by appointment'],
  ['Hours,Closed', '11-5,"Mon, Tue"', 'Wed–Sun 11 AM – 5 PM'],
  ['Days,Hours,Visits', 'Mon-Sat,Varies 10-4,Appointment', 'Mon–Sat by appointment'],
  ['Hours,Closed Days', '11-5,None', 'Daily 11 AM – 5 PM'],
  ['Hours,Fri,Sat,Sun', '11-5,no,x,x', 'Sat–Sun 11 AM – 5 PM'],
  ['Weekday Hours,Weekend Hours', '12-4,10-6', 'Mon–Fri 12 PM – 4 PM; Sat–Sun 10 AM – 6 PM'],
  ['Mon Open,Mon Close,Sat Open,Sat Close', 'Closed,Closed,11,5', 'Sat 11 AM – 5 PM'],
  ['Days,Hours,Season', 'Sat,11-5,May-Oct', 'Nov 1 – Apr 30: closed; Rest of the year: Sat 11 AM – 5 PM'],
  [
    'Hours,Season',
    'Fri 12-7; Sat 11-5,May-Oct',
    'Nov 1 – Apr 30: closed; Rest of the year: Fri 12 PM – 7 PM, Sat 11 AM – 5 PM',
  ],
  ['Hours,Season', 'Sat 11-5,Year-round', 'Sat 11 AM – 5 PM'],
  ['Hours,Reservations', 'Sat 11-5,Recommended', 'Sat 11 AM – 5 PM'],
  ["Hours,Appt. Req'd?", 'Sat 11-5,Y', 'Sat by appointment 11 AM – 5 PM'],
  ['M,T,W,Th,F,S,S', ',,,,12-7,11-5,', 'Fri 12 PM – 7 PM; Sat 11 AM – 5 PM'],
  ['Hours,Description', 'Sat 11-5,Tours by appointment only.', 'Sat 11 AM – 5 PM'],
  [
    'Hours,Contact,Joined,Saved',
    '10-5,April,"Monday, May 3, 2021",2021-05-03T10:30:00-07:00',
    'Daily 10 AM – 5 PM',
  ],
  ['Hours,Walk-ins', 'Sat 11-5,No', 'Sat by appointment 11 AM – 5 PM'],
  ['Hours,Visits', '2 days a month,Appt only', 'Daily by appointment'],
  ['Hours,Dogs,Region,Notes', '10-5,Yes,Spring Mountain,We pour in the sun', 'Daily 10 AM – 5 PM'],
])('reads %s of %s', async (headings, row, hours) => {
  expect(await hoursOf(headings, [row])).toEqual([hours]);
});

it.each([
  ['Days,Hours', ',10-5'],
  ['Days,Hours', 'Sat-Sun,Mon-Fri 9-5'],
  ['Days,Hours', 'Varies,10-5'],
  ['Days,Hours', 'Varies,Sat 10-5'],
  ['Hours,Sunday Hours', '10-5,12-5'],
  ['Hours,Description', '10-5,We open on weekends'],
  ['Hours,Hours Note', 'Daily 10-5,Closed until further notice'],
  ['Mon Open,Mon Close', '0:00,0:00'],
  ['Fri,Sat', 'TBD,11-5'],
  ['Fri,Sat', '#REF!,11-5'],
  ['Hours,Appointment Required', 'Sat 11-5,?'],
  ['Fri,Sat', '5-Nov,6-Oct'],
  ['Hours,Visits', 'Sat 11-5,Club members'],
  ['Hours,Visits', 'Sat 11-5; Mon-Fri 9-5,PUBLIC/APPT'],
  ['Hours,Season', 'Sat 11-5,Harvest'],
  ['Hours,Status', 'Sat 11-5,Dormant'],
  ['Hours,Seasonal', 'Sat 11-5,Y'],
  ['Hours,Extra', 'Sat 11-5,May-Oct'],
  ['Hours,Tastings Available', 'Daily 10-5,No'],
  ['Hours,Members Only', 'Daily 10-5,Yes'],
  ['Hours,Call Ahead', 'Daily 10-5,x'],
  ['Hours,Closed Mondays', 'Daily 10-5,Yes'],
  ['Hours,Open Sundays', 'Daily 10-5,No'],
  ['Hours,Runs', 'Daily 10-5,5/1 - 10/31'],
  ['Hours,Comments', 'Daily 10-5,Shut for renovation'],
  ['Hours,Tags', 'Daily 10-5,appointment only'],
  ['Hours,Description', 'Daily 10-5,Our tasting room is temporarily closed.'],
  ['Hours,Dark', '11-5,Tue'],
])('leaves %s of %s unread', async (headings, row) => {
  expect(await hoursOf(headings, [row])).toEqual(['']);
});

it('reads a header of two rows', async () => {
  const plan = await planOf('name,town,Fri,,Sat,\n,,Open,Close,Open,Close\nA,Napa,12,7,11,5');
  expect(inWords(plan)).toEqual(['Fri 12 PM – 7 PM; Sat 11 AM – 5 PM']);
});

it('takes an unticked box for a doubt', async () => {
  expect(await hoursOf('Hours,Open to Public', ['Sat 11-5,x', 'Sat 11-5,'])).toEqual([
    'Sat 11 AM – 5 PM',
    '',
  ]);
});

it('does not take times for every day under a title that names days', async () => {
  expect(inWords(await planOf('Weekend passport\nname,town,hours\nA,Napa,11-5'))).toEqual(['']);
  expect(inWords(await planOf('"As of Monday, May 3, 2027"\nname,town,hours\nA,Napa,11-5'))).toEqual([
    'Daily 11 AM – 5 PM',
  ]);
});

it('holds hours back for a column that is not understood, until it is mapped or dismissed', async () => {
  const rows = ['Daily 11-5,Closed Tuesdays', 'Sat 11-5,Dogs welcome'];
  const saturday = 'Sat 11 AM – 5 PM';
  expect(await hoursOf('Hours,Notes', rows)).toEqual(['', saturday]);
  expect(await hoursOf('Hours,Notes', rows, { Notes: 'ignore' })).toEqual(['Daily 11 AM – 5 PM', saturday]);
  expect(await hoursOf('Hours,Notes', rows, { Notes: 'hours' })).toEqual([
    'Mon 11 AM – 5 PM; Wed–Sun 11 AM – 5 PM',
    saturday,
  ]);
  const { columns } = await planOf(`name,town,Hours,Notes\nA,Napa,${rows[0]}`);
  expect(columns[3]).toMatchObject({ heading: 'Notes', basis: 'unsure' });
});
