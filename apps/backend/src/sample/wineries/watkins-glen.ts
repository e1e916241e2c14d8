import { activity, club, dish, event, holiday, offer, week, wine, type SampleWinery } from '../shorthand';

export const lanternGorge: SampleWinery = {
  name: 'Lantern Gorge Cellars',
  address: '12 Lamplighter Street',
  town: 'Watkins Glen',
  postalCode: '14891',
  lat: 42.3775,
  lng: -76.8722,
  tags: ['local favourite', 'riesling', 'step-free'],
  about:
    'A brick feed mill turned cellar, five minutes on foot from the gorge. The bar pours Riesling from both shores side by side, which makes it a good first stop.',
  rooms: [
    {
      name: 'Mill Bar',
      hours: week('10:00-18:00', { fri: '10:00-20:00', sat: '10:00-20:00', sun: '11:00-17:00' }),
      seasons: [holiday('12-24', '10:00-14:00'), holiday('12-25')],
      hoursNote: 'Last pour 30 minutes before closing.',
      feeCents: 1200,
      feeNote: 'Five wines. Waived when you buy two bottles.',
    },
    {
      name: 'Library Room',
      hours: week('appointment', { fri: '13:00-17:00', sat: '12:00-17:00' }),
      feeCents: 3500,
      feeNote: 'Seated, about an hour, with older vintages.',
    },
  ],
  wines: [
    wine(
      'East Shore Dry Riesling',
      2024,
      'white',
      12,
      'dry, lime, wet slate',
      'From thin soil over shale. Taut now, and better still in five years.',
    ),
    wine(
      'West Shore Riesling',
      2024,
      'white',
      11,
      'off-dry, white peach, honeysuckle',
      'Morning sun and deeper loam give the rounder of the pair.',
    ),
    wine(
      'Millrace Cabernet Franc',
      2023,
      'red',
      12.8,
      'raspberry, violet, graphite',
      'A year in old barrels. Serve it a little cool.',
    ),
    wine(
      'Wick Brut',
      null,
      'sparkling',
      12,
      'green apple, toast',
      'Chardonnay, two years on its lees in the old grain pit.',
    ),
  ],
  clubs: [
    club(
      'The Lamplighters',
      4,
      'About $85 a shipment',
      'Three bottles each season',
      'Free tastings for four',
      '15% off every bottle',
    ),
  ],
  events: [
    event(
      'East Shore, West Shore',
      ['sat', '14:00-15:30'],
      '$25 a person',
      'Six Rieslings poured blind. Guess which side of the lake each grew on.',
    ),
    event(
      'Cellar by Lantern Light',
      ['fri', '18:30-20:00', 2],
      '$30, members free',
      'The lights go off, and we taste from the barrels by lamplight. Bring a coat.',
    ),
  ],
  food: [
    dish('Boards', 'Three-cheese board', 18, 'Cheddar, tomme and a soft blue, with grape jelly.'),
    dish('Snacks', 'Warm pretzel', 7, 'With Riesling mustard.'),
  ],
  activities: [activity('Mill tour', 'Twenty minutes among the old belts and hoppers, daily at 2 PM.')],
  offers: [
    offer('Hikers taste for half', 40, 'Show a photo from today’s walk up the gorge. One flight a person.'),
  ],
};

export const nightFerry: SampleWinery = {
  name: 'Night Ferry Wine Room',
  address: '3 Purser’s Alley',
  town: 'Watkins Glen',
  postalCode: '14891',
  lat: 42.3808,
  lng: -76.8752,
  tags: ['open late', 'live music'],
  about: 'Twelve stools, a record player and a small winery in the back. It opens as the others close.',
  rooms: [
    {
      name: 'The Saloon Deck',
      hours: week('17:00-23:00', { mon: 'closed', fri: '18:00-02:00', sat: '18:00-02:00' }),
      hoursNote: 'The kitchen closes an hour earlier.',
      feeCents: 1600,
      feeNote: 'Any four from the blackboard.',
    },
  ],
  wines: [
    wine(
      'Last Crossing Pét-Nat',
      2025,
      'sparkling',
      11,
      'cloudy, grapefruit, dry',
      'Bottled while still fermenting. Open it over the sink.',
    ),
    wine(
      'Port Light Gamay',
      2024,
      'red',
      12,
      'sour cherry, pepper, light',
      'Whole bunches, no oak, served chilled.',
    ),
    wine(
      'Foghorn',
      null,
      'dessert',
      18.5,
      'fortified, fig, cocoa',
      'A blend of six harvests, for the end of the night.',
    ),
  ],
  clubs: [
    club(
      'Season Ticket',
      0,
      '$60 a year',
      'A first glass free on weeknights',
      'Reserved stools on music nights',
    ),
  ],
  events: [
    event(
      'Late Jazz Trio',
      ['fri', '22:00-01:00'],
      'No cover',
      'Piano, bass and brushes until one in the morning.',
    ),
  ],
  food: [
    dish('Late plates', 'Grilled cheese', 11, 'Sharp cheddar and onion jam on rye.'),
    dish('Late plates', 'Tinned fish and toast', 14, 'With cold butter and pickles.'),
  ],
  activities: [activity('Bring a record', 'On Wednesdays we play one side of whatever you carry in.')],
  offers: [offer('First sailing', 21, '$3 off a flight in the first hour after opening.')],
};

export const saltBarge: SampleWinery = {
  name: 'Salt Barge Winery',
  address: '410 Brine Well Road',
  town: 'Rock Stream',
  postalCode: '14878',
  lat: 42.4565,
  lng: -76.9305,
  tags: ['dog friendly', 'lake view'],
  about:
    'Easy wines in a boat shed above the old salt works, with a wood stove in winter and the doors rolled back in summer.',
  rooms: [
    {
      name: 'Boat Shed',
      hours: week('11:00-17:00'),
      closedIn: [9, 10, 11],
      hoursNote: 'We close for a few days whenever we bottle.',
      feeCents: 0,
      feeNote: 'Three wines, on the house.',
    },
  ],
  wines: [
    wine(
      'Deckhand White',
      null,
      'white',
      11,
      'semi-sweet, pear, citrus',
      'Cayuga White and Vidal, made for the end of a dock.',
    ),
    wine(
      'Towline Rosé',
      2025,
      'rosé',
      12,
      'dry, watermelon, saline',
      'Cabernet Franc with one night on its skins.',
    ),
    wine(
      'Ballast Red',
      2023,
      'red',
      13,
      'plum, smoke, soft',
      'Marquette and Noiret, at its best beside a grill.',
    ),
  ],
  clubs: [
    club(
      'The Crew',
      2,
      'About $95 a shipment',
      'Six bottles in spring and autumn',
      'A place at the crew picnic',
    ),
  ],
  events: [
    event(
      'Chili Cook-off',
      ['sun', '12:00-15:00', 1],
      '$10 a spoon',
      'Ten pots, one vote each, and Ballast Red by the mug.',
    ),
  ],
  food: [dish('Snacks', 'Salt potatoes', 6, 'Boiled in brine and rolled in butter.')],
  activities: [activity('Dog meadow', 'Two fenced acres, with water bowls at the gate.')],
  offers: [offer('A baker’s case', 60, 'Buy twelve bottles and choose a thirteenth free.')],
};
