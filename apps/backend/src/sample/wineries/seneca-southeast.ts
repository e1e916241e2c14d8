import { activity, club, dish, event, holiday, offer, week, wine, type SampleWinery } from '../shorthand';

export const tinKettle: SampleWinery = {
  name: 'Tin Kettle Vineyard',
  address: '88 Tinsmith Hill Road',
  town: 'Burdett',
  postalCode: '14818',
  lat: 42.4345,
  lng: -76.8515,
  tags: ['hidden gem', 'family run'],
  about: 'Nine acres and a farmhouse kitchen. Whoever pruned the vines pours the wine, and stops for lunch.',
  rooms: [
    {
      name: 'Farmhouse Kitchen',
      hours: week('10:00-12:30,13:30-17:00', { tue: 'closed', sun: '12:00-16:00' }),
      feeCents: 800,
      feeNote: 'Four wines and a slice of the day’s loaf.',
    },
  ],
  wines: [
    wine(
      'Whistle Grüner Veltliner',
      2025,
      'white',
      12,
      'dry, snap pea, white pepper',
      'From the coolest corner of the farm.',
    ),
    wine(
      'Back Porch Riesling',
      2024,
      'white',
      10.5,
      'off-dry, apricot, ginger',
      'Just sweet enough for a hot curry.',
    ),
    wine(
      'Stovetop Lemberger',
      2023,
      'red',
      12.9,
      'blackberry, clove, bright',
      'Four barrels made, and usually gone by harvest.',
    ),
  ],
  clubs: [
    club('Kitchen Table', 2, '$130 a year', 'Three bottles twice a year', 'A seat at the harvest supper'),
  ],
  events: [
    event(
      'Bread and Barrel Morning',
      ['sat', '10:00-12:00', 1],
      '$20, eight places',
      'Shape a loaf, then taste the young wines while it bakes.',
    ),
  ],
  food: [
    dish('From the stove', 'Soup and bread', 9, 'One pot a day, always vegetarian.'),
    dish('From the stove', 'Grape pie', 6, 'By the slice, while it lasts.'),
  ],
  activities: [activity('Walk the rows', 'A mown half-mile loop. Borrow boots from the porch.')],
  offers: [offer('Bring back the bottles', 90, '$1 off for each of our empties that you return, up to six.')],
};

export const slowComet: SampleWinery = {
  name: 'Slow Comet Wines',
  address: '2061 Stargazer Lane',
  town: 'Hector',
  postalCode: '14841',
  lat: 42.4815,
  lng: -76.8605,
  tags: ['local favourite', 'sparkling', 'lake view'],
  about:
    'Bottle-fermented sparkling wine, none of it released in under three years. The terrace faces west, down the whole slope to the water.',
  rooms: [
    {
      name: 'The Observatory',
      hours: week('11:00-17:00'),
      seasons: [
        {
          from: '05-01',
          to: '10-31',
          hours: week('10:00-19:00', { fri: '10:00-21:00', sat: '10:00-21:00' }),
        },
        holiday('01-01'),
      ],
      feeCents: 2000,
      feeNote: 'Four sparkling wines, seated.',
    },
  ],
  wines: [
    wine(
      'Perihelion Blanc de Blancs',
      2020,
      'sparkling',
      12.2,
      'brut, lemon curd, brioche',
      'Chardonnay, five years on its lees and riddled by hand.',
    ),
    wine(
      'Long Tail Brut Rosé',
      2021,
      'sparkling',
      12,
      'brut, wild strawberry, chalk',
      'Pinot Noir from the top of the slope.',
    ),
    wine(
      'Stardust Riesling Sekt',
      2022,
      'sparkling',
      11.5,
      'extra dry, quince, blossom',
      'The lake’s own grape, with a fine bead.',
    ),
  ],
  clubs: [
    club(
      'Orbit',
      3,
      'About $110 a shipment',
      'Three bottles a shipment',
      'A glass on the terrace at every visit',
    ),
    club(
      'Outer Orbit',
      3,
      'About $240 a shipment',
      'Six bottles, one of them late-disgorged',
      'A magnum in December',
      'Two tickets to each star night',
    ),
  ],
  events: [
    event(
      'Star Night',
      ['sat', '19:00-22:00'],
      '$18 with a glass',
      'Telescopes on the terrace and blankets to borrow. Under cloud, we move into the cellar.',
    ),
    event(
      'Disgorging Day',
      ['sun', '13:00-14:30', 5],
      '$45 with your bottle',
      'Disgorge, dose and cork a bottle to take home.',
    ),
  ],
  food: [
    dish('Small plates', 'Smoked trout dip', 13, 'With rye crisps and dill.'),
    dish('Small plates', 'Gougères', 8, 'Six warm cheese puffs.'),
  ],
  activities: [activity('Riddling cellar tour', 'Half an hour underground, on weekends at noon and 3 PM.')],
  offers: [
    offer(
      'Something to celebrate',
      45,
      'A free glass of Stardust in the week of your birthday or anniversary.',
    ),
  ],
};

export const shaleAndThimble: SampleWinery = {
  name: 'Shale & Thimble',
  address: '5 Seamstress Road',
  town: 'Hector',
  postalCode: '14841',
  lat: 42.5215,
  lng: -76.8595,
  tags: ['hidden gem', 'reds', 'organic'],
  about:
    'Small lots of cool-climate reds from the warmest bank of the lake, fermented wild and bottled unfiltered.',
  rooms: [
    {
      name: 'Barrel Loft',
      hours: week('12:00-17:00', { mon: 'appointment', tue: 'appointment', sat: '11:00-18:00' }),
      hoursNote: 'Groups of more than six, please call ahead.',
      feeCents: 1800,
      feeNote: 'Waived with any bottle.',
    },
  ],
  wines: [
    wine(
      'Running Stitch Pinot Noir',
      2023,
      'red',
      12.5,
      'cranberry, forest floor, silky',
      'Pale, scented and a third whole-bunch.',
    ),
    wine(
      'Selvage Saperavi',
      2022,
      'red',
      13.4,
      'black plum, inky, firm',
      'A Georgian grape that shrugs off our winters. Decant it.',
    ),
    wine(
      'Loose Thread',
      2024,
      'other',
      12.1,
      'skin contact, tea, orange peel',
      'Pinot Gris left three weeks on its skins.',
    ),
  ],
  clubs: [
    club(
      'The Sewing Circle',
      2,
      'About $150 a shipment',
      'First call on single-barrel wines',
      'A barrel tasting for two each spring',
    ),
  ],
  events: [
    event(
      'Five Years of Saperavi',
      ['sun', '14:00-16:00', 2],
      '$40 a person',
      'Every vintage we have made, oldest first.',
    ),
  ],
  activities: [
    activity(
      'Blend your own',
      'Three barrels, a measuring glass and a half bottle to fill. Book a day ahead.',
    ),
  ],
  offers: [offer('Three reds', 14, '10% off any three bottles of red.')],
};
