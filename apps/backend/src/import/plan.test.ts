import { describe, expect, it } from 'vitest';
import { loadGazetteer } from '../geocoding/load';
import { planOf, weekInBrief } from './testing/plans';

await loadGazetteer();

const causes = ({ remarks }) => remarks;
const only = async (csv) => (await planOf(csv)).wineries[0];

describe('pins', () => {
  it('takes the town and zone from coordinates', async () => {
    expect(await only('name,lat,lng\nHeron Rise,42.5,-76.87')).toMatchObject({
      town: 'Hector',
      timezone: 'America/New_York',
      approximate: false,
    });
  });

  it.each([
    'lat;lng\nA;42,5;-76,87',
    'lat;lng\nA;42.5° N;76.87° W',
    `lat;lng\nA;42°30';76°52'12"W`,
    'lat;lng\nA;4.25E+01;(76.87)',
    'lat;lng\nA;４２.５;76.87-',
    'GPS\nA;42.5, -76.87',
  ])('reads coordinates in %j', async (rest) => {
    expect(await only(`name;${rest}`)).toMatchObject({ lat: 42.5, lng: expect.closeTo(-76.87, 6) });
  });

  it.each(['42.5,76.87', '-76.87,42.5', '425,-76.87', '42.5,'])(
    'goes by the address when coordinates are %s',
    async (pair) => {
      const plan = await planOf(`name,town,zip,lat,lng\nA,Hector,14841,${pair}`);
      expect(plan.wineries[0]).toMatchObject({ approximate: true, timezone: 'America/New_York' });
      expect(causes(plan)).toEqual([expect.stringMatching(/^2 cell: coordinates .*placed by its address/)]);
    },
  );

  it('restores a lost zero in the US only', async () => {
    const { wineries } = await planOf(
      'name,town,zip,lat,lng\nA,,2790,41.55,-71.06\nB,Westport,2790,,\nC,,2790,,\nD,Tanunda,5352,,\nE,,2320,-32.78,151.3',
    );
    const byName = Object.fromEntries(wineries.map(({ name, postalCode }) => [name, postalCode]));
    expect(byName).toEqual({ A: '02790', B: '02790', C: '02790', D: '5352', E: '2320' });
  });

  it("lets the other rows say which town is meant, and doesn't guess without them", async () => {
    const helped = await planOf('name,town,state\nA,Dundee,\nB,Hector,NY');
    expect(helped.wineries.map(({ lng }) => Math.round(lng))).toEqual([-77, -77]);
    expect(causes(await planOf('name,town\nA,Hector'))).toEqual([expect.stringContaining('add the state')]);
  });

  it('doubts a bare town far from all the other wineries, unless the whole list is scattered', async () => {
    const local = [...'ABCDE'].map((name) => `${name},Penn Yan,`).join('\n');
    const doubted = await planOf(`name,town,country\n${local}\nF,Tanunda,`);
    expect(doubted.wineries).toHaveLength(5);
    expect(causes(doubted)).toEqual([
      expect.stringMatching(/^7 skipped: .*"Tanunda".*AU.*add the state or country/),
    ]);
    expect((await planOf(`name,town,country\n${local}\nF,Tanunda,Australia`)).wineries).toHaveLength(6);
    expect((await planOf('name,town\nA,Penn Yan\nB,Tanunda\nC,Stellenbosch')).wineries).toHaveLength(3);
  });
});

it('skips rows by line and cause', async () => {
  const plan = await planOf(
    `name,town,lat,lng\n,Napa\nA\nB,Xyzzyville\nC,,0,0\nD,,-60,-120\n${'E'.repeat(81)},Napa\nF, Inc,Napa,38.3,-122.3`,
  );
  expect(plan.wineries).toEqual([]);
  expect(causes(plan)).toEqual([
    '2 skipped: no name',
    '3 skipped: no coordinates, town or postal code',
    '4 skipped: place "Xyzzyville" not found',
    '5 skipped: no coordinates, town or postal code',
    '6 skipped: coordinates "-60, -120" are far from any town',
    expect.stringMatching(/^7 skipped: name .*At most 80/),
    expect.stringMatching(/^8 skipped: more cells/),
  ]);
});

describe('optional cells', () => {
  it('reads them', async () => {
    const winery = await only(
      'name,town,website,tags,fee,hours\nA,Napa,a.example,"Hidden Gem; dogs, dogs",$12.50,Sat 10am-5pm',
    );
    expect(winery).toMatchObject({ website: 'https://a.example', tags: ['hidden gem', 'dogs'] });
    expect(winery.rooms).toMatchObject([{ feeCents: 1250, currency: 'USD' }]);
    expect(weekInBrief(winery.rooms[0].hours)).toBe('Sa 10:00-17:00');
  });

  it('keeps an e-mail address out of what visitors see', async () => {
    const { wineries } = await planOf(
      'name,town,website,phone\nA,Napa,Fern@example.org,\nB,Napa,"b.example, b@example.org",\nC,Napa,example.org/@c,555-0101 / c@example.org',
    );
    expect(wineries).toMatchObject([
      { email: 'fern@example.org', website: '' },
      { email: 'b@example.org', website: 'https://b.example' },
      { email: 'c@example.org', website: 'https://example.org/@c', phone: '555-0101' },
    ]);
  });

  it('joins a second address line, without a PO box', async () => {
    const { wineries } = await planOf(
      'name,town,Address1,Address2\nA,Napa,1 Oak St,Suite 2\nB,Napa,PO Box 4,9 Elm St',
    );
    expect(wineries.map(({ address }) => address)).toEqual(['1 Oak St, Suite 2', '9 Elm St']);
  });

  it('reports bad ones and keeps the row', async () => {
    const plan = await planOf(
      'name,town,website,fee,hours,phone\nA,Napa,javascript:go(),$10-$20,8-10,6.07556E+09',
    );
    const [{ website, phone, rooms }] = plan.wineries;
    expect([website, phone]).toEqual([undefined, undefined]);
    expect(rooms).toMatchObject([{ feeNote: '$10-$20', hoursNote: '8-10' }]);
    expect(weekInBrief(rooms[0].hours)).toBe('');
    expect(plan.remarks).toHaveLength(4);
  });

  it.each([
    ['Beaune', '15', 'EUR'],
    ['Tanunda', '$15', 'AUD'],
    ['Napa', '15 €', 'EUR'],
    ['Niagara-on-the-Lake', 'USD 15', 'USD'],
  ])('takes a fee in %s of %s as %s', async (town, fee, currency) => {
    expect((await only(`name,town,fee\nA,${town},${fee}`)).rooms).toMatchObject([
      { feeCents: 1500, currency },
    ]);
  });
});

describe('repeats', () => {
  it('merges a name within 500 m, and keeps a second room down the road', async () => {
    const plan = await planOf(
      'name,lat,lng,phone\nAsh & Elm,42.5,-76.87,\nASH AND ELM,42.503,-76.87,555\nAsh & Elm,42.52,-76.87,',
    );
    expect(plan.wineries.map(({ lat, phone }) => [lat, phone])).toEqual([
      [42.5, '555'],
      [42.52, ''],
    ]);
    expect(causes(plan)).toEqual(['3 skipped: repeats line 2']);
  });

  it('tells addresses in one town apart', async () => {
    const plan = await planOf('name,address,town\nA,1 Oak St,Napa\nA,9 Elm St,Napa\nA,1 Oak Street,Napa');
    expect(plan.wineries.map(({ address }) => address)).toEqual(['1 Oak St', '9 Elm St']);
  });

  it('takes one street however it is written, and a PO box for no other place', async () => {
    const rows = [
      'PO Box 12,Burdett',
      '5055 Route 414,Hector',
      '5055 State Rte 414,Hector',
      '5055 NY-414,Lodi',
      'NY-414,Hector',
    ];
    const plan = await planOf(['name,address,town,state', ...rows.map((row) => `A,${row},NY`)].join('\n'));
    expect(plan.wineries).toMatchObject([{ address: '5055 Route 414', town: 'Hector' }]);
  });

  it('gathers a row for each room, or for each day', async () => {
    const rooms = await only('name,town,room,hours\nA,Napa,Barn,Sat 11-5\nA,Napa,Loft,Sun 12-4');
    expect(rooms.rooms.map(({ name, hours }) => `${name} ${weekInBrief(hours)}`)).toEqual([
      'Barn Sa 11:00-17:00',
      'Loft Su 12:00-16:00',
    ]);
    const days = await only('name,town,day,open,close\nA,Napa,Friday,11,5\nA,Napa,Saturday,10,6');
    expect(days.rooms.map(({ hours }) => weekInBrief(hours))).toEqual(['Fr 11:00-17:00, Sa 10:00-18:00']);
  });
});
