import { describe, expect, it } from 'vitest';
import { openGeocoder, timezoneAt } from '.';

const geocoder = openGeocoder();

describe('findPlace', () => {
  it.each([
    ['hector ny', 'Hector, NY'],
    ['HECTOR, New York, USA', 'Hector, NY'],
    ['Penn Yan, N.Y.', 'Penn Yan, NY'],
    ['123 Main St, Hector, NY 14841', 'Hector, NY'],
    ['123 Main St Hector NY 14841-1234', 'Hector, NY'],
    ['14300 NE 145th St, Woodinville', 'Woodinville, WA'],
    ['14841', 'Hector, NY 14841'],
    [' 14841-9617 ', 'Hector, NY 14841'],
    ['Hectr, NY 14841', 'Hector, NY 14841'],
    ['WA 98072', 'Woodinville, WA 98072'],
    ['Lebanon 17042', 'Lebanon, PA'],
    ['st. helena ca', 'Saint Helena, CA'],
    ['St Emilion', 'Saint-Émilion, France'],
    ['Mc Minnville OR', 'McMinnville, OR'],
    ['Walla Walla Washington', 'Walla Walla, WA'],
    ['Washington DC', 'Washington, DC'],
    ['New York', 'New York City, NY'],
    ['München', 'Munich, Germany'],
    ['Geneva', 'Genève, Switzerland'],
    ['Ontario, CA', 'Ontario, CA'],
    ['London, Ontario', 'London, ON, Canada'],
    ['Niagara on the Lake, ON L0S 1J0', 'Niagara-on-the-Lake, ON, Canada'],
    ['Tanunda SA 5352', 'Tanunda, SA, Australia'],
    ['12060 Barolo', 'Barolo, Italy'],
    ['Napa Valley', 'Napa Valley, CA'],
    ['the Finger Lakes region', 'Finger Lakes, NY'],
    ['Santa Rita Hills AVA', 'Sta. Rita Hills, CA'],
    ['Sonoma County', 'Sonoma County, CA'],
    ['Orange County, Virginia', 'Orange County, VA'],
    ['Lake Keuka', 'Keuka Lake, NY'],
    ['Okanagan Lake', 'Okanagan Lake, BC, Canada'],
    ['Texas', 'Texas'],
    ['TX', 'Texas'],
    ['Tuscany', 'Toscana, Italy'],
    ['Rutherford', 'Rutherford, CA'],
    ['Paso', 'Paso Robles, CA'],
    ['Healdsberg', 'Healdsburg, CA'],
    ['Haeldsburg, California', 'Healdsburg, CA'],
    ['Grossheubach', 'Großheubach, Germany'],
    ['Dundee, Yates County', 'Dundee, NY'],
    ['Montalcino, Siena, Italia', 'Montalcino, Italy'],
  ])('finds %j', async (query, label) => {
    expect((await geocoder.findPlace(query))?.label).toBe(label);
  });

  it.each([
    '',
    ' , ',
    'xyzzy',
    '00000',
    '2790',
    'Hector, Oregon',
    '12 Main St, Nowhere Springs',
    '12060 Xyzzy',
    '12060, Italy',
    'constructor',
    'Hunter Valley',
    'Valois',
    'in '.repeat(39),
  ])('finds nothing for %j', async (query) => {
    expect(await geocoder.findPlace(query)).toBeUndefined();
  });
});

describe('findAddress', () => {
  it.each([
    [{ town: 'Lodi', postalCode: '14860' }, 'Lodi, NY', 'town'],
    [{ town: 'Westport', postalCode: '2790' }, 'Westport, MA', 'town'],
    [{ postalCode: '14841' }, 'Hector, NY 14841', 'postalCode'],
    [{ address: '5 Lake Rd', town: 'Valois', postalCode: '14841' }, 'Hector, NY 14841', 'postalCode'],
    [{ address: '5 Lake Rd, Hector, NY' }, 'Hector, NY', 'town'],
    [{ address: '5 Lake Rd, Hector, NY 14841', postalCode: '14841' }, 'Hector, NY', 'town'],
    [{ address: 'Via Roma 1', town: 'Barolo', postalCode: '12060' }, 'Barolo, Italy', 'town'],
    [{ town: 'Lodi', postalCode: '26900' }, 'Lodi, Italy', 'town'],
    [{ address: '5 Vine Rd', town: 'Tanunda', postalCode: '5352' }, 'Tanunda, SA, Australia', 'town'],
    [{ town: 'Hector, NY', postalCode: '94574' }, 'Hector, NY', 'town'],
  ])('places %j', async (address, label, precision) => {
    expect(await geocoder.findAddress(address)).toMatchObject({ label, precision });
  });

  it.each([
    {},
    { address: 'Seneca' },
    { address: '14841 Lake Rd' },
    { address: '3 route de Beaune', town: 'Xyzzy', postalCode: '12060' },
  ])('does not guess at %j', async (address) => {
    expect(await geocoder.findAddress(address)).toBeUndefined();
  });
});

it('names the town at a point', async () => {
  expect(await geocoder.townAt({ lat: 42.5, lng: -76.87 })).toBe('Hector');
  // Osoyoos, over the border in Canada, is nearer.
  expect(await geocoder.townAt({ lat: 48.995, lng: -119.44 })).toBe('Oroville');
  expect(await geocoder.townAt({ lat: 0, lng: -140 })).toBeUndefined();
});

it('finds the zone on either side of a border', () => {
  expect(timezoneAt({ lat: 41.79, lng: -86.74 })).toBe('America/Detroit');
  expect(timezoneAt({ lat: 41.71, lng: -86.89 })).toBe('America/Chicago');
});
