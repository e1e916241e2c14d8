import { activity, club, dish, event, holiday, offer, week, wine, type SampleWinery } from '../shorthand';

export const propellerHill: SampleWinery = {
  name: 'Propeller Hill Cellars',
  address: '19 Biplane Way',
  town: 'Hammondsport',
  postalCode: '14840',
  lat: 42.4015,
  lng: -77.2345,
  tags: ['historic', 'sparkling', 'tours'],
  about:
    'Stone vaults dug into the hill at the head of the lake, with a wooden flying boat hung above the bar.',
  rooms: [
    {
      name: 'The Hangar',
      hours: week('09:30-17:00'),
      seasons: [holiday('12-25'), holiday('01-01')],
      feeCents: 1500,
      feeNote: 'Five wines and the vault tour.',
    },
  ],
  wines: [
    wine(
      'Maiden Flight Brut',
      2021,
      'sparkling',
      12,
      'brut, yellow apple, biscuit',
      'Chardonnay and Pinot Noir, aged in the deepest vault.',
    ),
    wine(
      'Tailwind Sparkling Catawba',
      null,
      'sparkling',
      11,
      'semi-sweet, pink, musky',
      'The grape that first made this valley’s name.',
    ),
    wine(
      'Hangar Solera',
      null,
      'dessert',
      18,
      'walnut, toffee, raisin',
      'Drawn from barrels that summer on the roof.',
    ),
  ],
  clubs: [
    club('Ground Crew', 3, 'About $90 a shipment', 'Three bottles a shipment', 'Free tours for your guests'),
  ],
  events: [
    event(
      'Music in the Vaults',
      ['sun', '15:00-16:30', 1],
      '$22 with a glass',
      'A string quartet, forty feet underground.',
    ),
  ],
  food: [dish('Snacks', 'Brown-butter popcorn', 4, 'Better with Brut than it has any right to be.')],
  activities: [activity('Vault tour', 'Thirty minutes, on the hour. It is 52°F down there all year.')],
  offers: [offer('Early takeoff', 28, 'Two tastings for the price of one before 11 AM.')],
};

export const wishboneBluff: SampleWinery = {
  name: 'Wishbone Bluff Vineyard',
  address: '702 Merrythought Road',
  town: 'Hammondsport',
  postalCode: '14840',
  lat: 42.4615,
  lng: -77.2045,
  tags: ['local favourite', 'riesling', 'lake view'],
  about:
    'Steep old vines high above the water, looking up the lake to where it forks. Each block is bottled alone.',
  rooms: [
    {
      name: 'The Overlook',
      hours: week('10:00-17:00', { sun: '12:00-17:00' }),
      hoursNote: 'The last seating is at 4:15 PM.',
      feeCents: 2200,
      feeNote: 'Five single-block wines, seated.',
    },
  ],
  wines: [
    wine(
      'Long Half Riesling',
      2023,
      'white',
      12.4,
      'bone dry, lemon pith, smoke',
      'From the oldest vines, raised in one large cask.',
    ),
    wine(
      'Short Half Riesling',
      2024,
      'white',
      8.5,
      'medium sweet, peach, racy',
      'Picked early and stopped early. Light as air.',
    ),
    wine(
      'Rkatsiteli',
      2024,
      'white',
      12,
      'dry, quince, herbs',
      'An ancient grape, thoroughly at home on this slope.',
    ),
  ],
  clubs: [
    club(
      'Make a Wish',
      2,
      'About $170 a shipment',
      'Six single-block wines',
      'Access to the library',
      'The window table, when you call ahead',
    ),
  ],
  events: [
    event(
      'Riesling at Ten Years',
      ['sat', '11:00-12:30', 2],
      '$50 a person',
      'Three blocks, each tasted young and a decade old.',
    ),
  ],
  food: [dish('Boards', 'Ham and alpine cheese', 19, 'For two, with seeded bread.')],
  activities: [
    activity('The 212 steps', 'Down through the vines to a bench with the best view, and back up.'),
  ],
  offers: [offer('The whole wishbone', 42, 'Both Rieslings together for $48.')],
};

export const mittenAndMoss: SampleWinery = {
  name: 'Mitten & Moss',
  address: '8 Lost Glove Lane',
  town: 'Pulteney',
  postalCode: '14874',
  lat: 42.5345,
  lng: -77.1795,
  tags: ['hidden gem', 'natural wine'],
  about: 'Six hundred cases a year from a sugar shack in the woods. Sheep do the mowing.',
  rooms: [
    {
      name: 'Sugar Shack',
      hours: week('appointment', { fri: '12:00-17:00', sat: '11:00-17:00', sun: '12:00-16:00' }),
      hoursNote: 'On other days, call. We are usually within earshot.',
      feeCents: 1000,
      feeNote: 'Whatever is open, usually five.',
    },
  ],
  wines: [
    wine(
      'Woolgatherer',
      2025,
      'sparkling',
      10.5,
      'pét-nat, melon, hazy',
      'Delaware grapes from a rescued vineyard.',
    ),
    wine(
      'North Side Field Blend',
      2024,
      'red',
      11.5,
      'bramble, earthy, light',
      'Seven hybrids, picked on one day and trodden together.',
    ),
  ],
  clubs: [club('The Other Mitten', 1, '$160 a year', 'One of everything we make', 'A pint of maple syrup')],
  events: [
    event('Pruning Lesson', ['sat', '09:00-11:00', 6], 'Free', 'Learn on our vines, and stay for pancakes.'),
  ],
  activities: [activity('Meet the sheep', 'They work the rows in summer and loaf by the shack in winter.')],
  offers: [offer('Fill a jug', 75, 'A litre of the field blend for $16 in one of our returnable jugs.')],
};

export const threeUmbrellas: SampleWinery = {
  name: 'Three Umbrellas Winery',
  address: '55 Drizzle Hill Road',
  town: 'Branchport',
  postalCode: '14418',
  lat: 42.6085,
  lng: -77.1605,
  tags: ['rosé', 'dog friendly', 'picnics'],
  about:
    'A rosé house at the tip of the west branch, with a glass-roofed porch that is at its best in the rain.',
  rooms: [
    {
      name: 'Glass Porch',
      hours: week('11:00-18:00', { tue: 'closed' }),
      closedIn: [20],
      feeCents: 1200,
      feeNote: 'Three rosés and one wine of your choice.',
    },
  ],
  wines: [
    wine(
      'Sunshower Rosé',
      2025,
      'rosé',
      12,
      'dry, white cherry, pale',
      'Pinot Noir, pressed straight from the picking bins.',
    ),
    wine(
      'Cloudburst Rosé',
      2025,
      'rosé',
      12.8,
      'dry, pomegranate, savoury',
      'Dark enough to pass for a light red.',
    ),
    wine(
      'Puddle Jumper',
      null,
      'white',
      10,
      'semi-sweet, spritzy, pear',
      'Diamond grapes with a little fizz left in.',
    ),
  ],
  clubs: [
    club('Rain or Shine', 3, 'About $65 a shipment', 'Three bottles a shipment', 'A very good umbrella'),
  ],
  events: [
    event('Porch Brunch', ['sun', '11:00-13:30'], '$26 with a glass', 'Waffles, eggs and the new rosé.'),
  ],
  food: [
    dish('Picnics', 'Basket for two', 32, 'Baguette, cheese, salami and fruit, with a blanket on loan.'),
  ],
  activities: [activity('Marsh boardwalk', 'Ten minutes to the inlet. Binoculars hang by the door.')],
  offers: [offer('Wet weather rate', 55, 'Tastings are half price while it rains or snows.')],
};

export const buttonbushLanding: SampleWinery = {
  name: 'Buttonbush Landing',
  address: '1180 Steamer Dock Road',
  town: 'Penn Yan',
  postalCode: '14527',
  lat: 42.6415,
  lng: -77.0475,
  tags: ['live music', 'restaurant', 'step-free'],
  about:
    'A packing house from the days when grapes left by steamboat, now a winery with a supper counter and a small stage.',
  rooms: [
    {
      name: 'Packing House',
      hours: week('12:00-19:00', { fri: '12:00-22:00', sat: '12:00-22:00' }),
      feeCents: 900,
      feeNote: 'Four wines. Free with supper.',
    },
  ],
  wines: [
    wine(
      'Paddlewheel Chardonnay',
      2024,
      'white',
      12.6,
      'unoaked, apple, crisp',
      'Made for the Friday fish fry.',
    ),
    wine(
      'Boiler Room Baco Noir',
      2023,
      'red',
      13,
      'black cherry, smoky, tangy',
      'Dark and rustic, from fifty-year-old vines.',
    ),
    wine(
      'Pony Basket Niagara',
      null,
      'white',
      11,
      'sweet, floral, grapey',
      'Named for the little baskets once packed here.',
    ),
  ],
  clubs: [
    club(
      'Passenger List',
      4,
      'About $60 a shipment',
      'Three bottles each season',
      'Front tables on music nights',
    ),
  ],
  events: [
    event(
      'Fiddles on the Landing',
      ['sat', '19:00-22:00'],
      '$8 at the door',
      'A string band, and a caller for those who dance.',
    ),
  ],
  food: [
    dish('Supper', 'Fish fry', 19, 'Perch, chips and slaw.'),
    dish('Supper', 'Buckwheat crêpe', 14, 'Ham, egg and cheese. Gluten free.'),
  ],
  activities: [
    activity('Bicycles to borrow', 'Free for two hours, with helmets and a map of the outlet path.'),
  ],
  offers: [offer('Supper for two', 20, 'Two suppers and a carafe for $45, Sunday to Thursday.')],
};
