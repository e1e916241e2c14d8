import { activity, club, dish, event, holiday, offer, week, wine, type SampleWinery } from '../shorthand';

export const paperHeron: SampleWinery = {
  name: 'Paper Heron Estate',
  address: '900 Folded Wing Road',
  town: 'Lodi',
  postalCode: '14860',
  lat: 42.5965,
  lng: -76.8425,
  tags: ['restaurant', 'lake view', 'step-free'],
  about:
    'Eighty acres of vines around a long cedar hall, with room for a crowd and the one full kitchen on this stretch of shore.',
  rooms: [
    {
      name: 'Cedar Hall',
      hours: week('10:00-17:30'),
      seasons: [holiday('12-25')],
      feeCents: 1500,
      feeNote: 'Choose five from a list of twelve.',
    },
    {
      name: 'Pond Pavilion',
      hours: week('closed'),
      seasons: [{ from: '05-15', to: '10-15', hours: week('12:00-20:00', { mon: 'closed' }) }],
      hoursNote: 'Outdoors, in the warm months only.',
      feeCents: 1000,
      feeNote: 'Three chilled wines.',
    },
  ],
  wines: [
    wine(
      'Estate Dry Riesling',
      2024,
      'white',
      12.2,
      'dry, grapefruit, flint',
      'A blend of all seven blocks, and the wine we are known for.',
    ),
    wine(
      'First Fold Chardonnay',
      2023,
      'white',
      13,
      'baked apple, hazelnut, fresh',
      'Half in barrel, half in steel.',
    ),
    wine(
      'Rookery Red',
      2022,
      'red',
      13.5,
      'cassis, cedar, full',
      'Merlot and both Cabernets, made only in warm years.',
    ),
    wine(
      'Still Water Ice Wine',
      2023,
      'dessert',
      9.5,
      'sweet, mango, honey',
      'Vidal picked frozen before dawn. Half bottle.',
    ),
  ],
  clubs: [
    club(
      'The Flock',
      4,
      'About $90 a shipment',
      'Four bottles of your choosing',
      '20% off wine and 10% off lunch',
      'Free tastings for two',
    ),
  ],
  events: [
    event(
      'Long Table Supper',
      ['sat', '18:00-21:30', 1],
      '$85 with wine',
      'Four courses from farms within twenty miles. Book by the Wednesday before.',
    ),
  ],
  food: [
    dish('Lunch', 'Lake trout', 24, 'Pan-fried, with brown butter and potatoes.'),
    dish('Lunch', 'Mushroom tart', 17, 'With leeks and a green salad. Vegetarian.'),
    dish('Lunch', 'Vinegar-grilled chicken', 21, 'Half a bird, with slaw.'),
    dish('Dessert', 'Apple cake', 9, 'With maple cream.'),
  ],
  activities: [
    activity('Wagon ride', 'Forty minutes through the vineyard behind a tractor, on dry weekends.'),
    activity('Snowshoe loop', 'A marked mile around the pond. Snowshoes are free to borrow.'),
  ],
  offers: [
    offer('Weekday lunch and flight', 30, 'Any lunch dish and a tasting for $30, Monday to Thursday.'),
  ],
};

export const secondFrost: SampleWinery = {
  name: 'Second Frost Cellars',
  address: '31 Icehouse Lane',
  town: 'Romulus',
  postalCode: '14541',
  lat: 42.7725,
  lng: -76.8905,
  tags: ['dessert wine', 'fireplace'],
  about:
    'The last to pick, every year. Late-harvest and ice wines are poured by the fire in a stone icehouse.',
  rooms: [
    {
      name: 'The Icehouse',
      hours: week('11:00-18:00'),
      seasons: [{ from: '12-01', to: '03-31', hours: week('11:00-16:00', { mon: 'closed' }) }],
      feeCents: 1400,
      feeNote: 'Four wines, one of them an ice wine.',
    },
  ],
  wines: [
    wine(
      'Seventeen Degrees Ice Wine',
      2024,
      'dessert',
      9,
      'sweet, candied lemon, piercing',
      'Riesling, named for the temperature on the night we picked.',
    ),
    wine(
      'Straggler Vignoles',
      2024,
      'dessert',
      10.5,
      'late harvest, pineapple, marmalade',
      'Touched by noble rot. Good with blue cheese.',
    ),
    wine(
      'Thaw Pinot Gris',
      2025,
      'white',
      12.6,
      'dry, pear, almond',
      'Our one dry wine, to clear the palate.',
    ),
  ],
  clubs: [
    club(
      'Night Pickers',
      1,
      '$140 a year',
      'Three half bottles each winter',
      'A 3 AM call to join the ice harvest, if you want it',
    ),
  ],
  events: [
    event('Sweet Wine and Blue Cheese', ['sun', '14:00-15:30'], '$28 a person', 'Four pairs by the fire.'),
  ],
  food: [dish('Sweets', 'Shortbread and blue cheese', 8, 'Made to go with the Vignoles.')],
  activities: [activity('Fire pit', 'Lit from noon on weekends, with blankets and marshmallows.')],
  offers: [offer('Cold snap', 25, '10% off ice wine on any day that stays below freezing.')],
};
