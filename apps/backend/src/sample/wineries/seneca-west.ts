import { activity, club, dish, event, holiday, offer, week, wine, type SampleWinery } from '../shorthand';

export const drowsyTrout: SampleWinery = {
  name: 'Drowsy Trout Vineyards',
  address: '144 Creel Road',
  town: 'Geneva',
  postalCode: '14456',
  lat: 42.7965,
  lng: -76.9965,
  tags: ['local favourite', 'family friendly', 'picnics'],
  about: 'A wide lawn, a pizza oven and unfussy wines. Children get grape juice flights of their own.',
  rooms: [
    {
      name: 'The Tackle Room',
      hours: week('10:00-18:00', { thu: '10:00-20:00' }),
      seasons: [holiday('07-04', '10:00-15:00')],
      feeCents: 1000,
      feeNote: 'Six wines. Drivers taste juice free.',
    },
  ],
  wines: [
    wine(
      'Dry Fly Sauvignon Blanc',
      2025,
      'white',
      12.3,
      'dry, gooseberry, cut grass',
      'Picked in two passes, one for zip and one for fruit.',
    ),
    wine(
      'Rainbow Rosé',
      2025,
      'rosé',
      11.8,
      'off-dry, strawberry, rhubarb',
      'What most of the lawn is drinking.',
    ),
    wine(
      'Tall Tale Concord',
      null,
      'red',
      10.5,
      'sweet, grapey, chilled',
      'Tastes just as the vineyard smells in October.',
    ),
  ],
  clubs: [
    club(
      'Catch of the Season',
      4,
      'About $55 a shipment',
      'Three bottles, sweet or dry',
      'A free pizza with each pickup',
    ),
  ],
  events: [
    event(
      'Quiz and Pizza Night',
      ['thu', '18:00-20:00'],
      '$5 a team',
      'Six rounds, only one of them about wine. The winners take a magnum.',
    ),
  ],
  food: [
    dish('Pizza', 'Margherita', 15, 'Twelve inches, from the wood oven.'),
    dish('Pizza', 'Grape and sausage', 18, 'Roasted grapes, fennel sausage and rosemary.'),
  ],
  activities: [activity('Lawn games', 'Bocce, horseshoes and a sledding hill when there is snow.')],
  offers: [offer('Pizza and a bottle', 35, 'Any pizza with a bottle of Rainbow Rosé for $30.')],
};

export const marmaladeBarn: SampleWinery = {
  name: 'Marmalade Barn Winery',
  address: '67 Preserve Road',
  town: 'Himrod',
  postalCode: '14842',
  lat: 42.6025,
  lng: -76.9525,
  tags: ['aromatic whites', 'art'],
  about:
    'You will see the orange barn before the sign. Aromatic whites are downstairs, and a print studio fills the hayloft.',
  rooms: [
    {
      name: 'The Orange Barn',
      hours: week('11:00-17:30', { sun: '12:00-17:00' }),
      feeCents: 1250,
      feeNote: 'Five wines, and the glass is yours.',
    },
  ],
  wines: [
    wine(
      'Thick Cut Gewürztraminer',
      2024,
      'white',
      13.2,
      'dry, lychee, rose petal',
      'A day on its skins gives weight and a pleasant bitter edge.',
    ),
    wine(
      'Hayloft Traminette',
      2025,
      'white',
      11.5,
      'semi-dry, jasmine, tangerine',
      'Gewürztraminer’s hardier child.',
    ),
    wine(
      'Peel Vermouth',
      null,
      'other',
      17,
      'bittersweet, orange, wormwood',
      'Steeped with herbs from behind the barn. Pour it over ice.',
    ),
  ],
  clubs: [
    club(
      'Limited Edition',
      3,
      'About $75 a shipment',
      'Three bottles and a print of the new label',
      'Free studio afternoons',
    ),
  ],
  events: [
    event(
      'Print Your Own Label',
      ['sat', '13:00-15:00', 4],
      '$35 with a bottle',
      'Cut a lino block, ink it and paste it on. No skill needed.',
    ),
  ],
  food: [dish('Snacks', 'Cheddar scone', 5, 'Warm, with marmalade of course.')],
  activities: [
    activity('Hayloft gallery', 'Prints of the lakes, rehung each season. Up one flight of stairs.'),
  ],
  offers: [offer('Wear something orange', 18, '$2 off your tasting. Socks count.')],
};

export const owlAndLadder: SampleWinery = {
  name: 'Owl & Ladder',
  address: '230 Orchard Rung Road',
  town: 'Dundee',
  postalCode: '14837',
  lat: 42.5215,
  lng: -76.9445,
  tags: ['hidden gem', 'cider', 'open late'],
  about:
    'Half vineyard and half old orchard, at the end of a gravel road. It opens late and stays open until the owls are out.',
  rooms: [
    {
      name: 'Press House',
      hours: week('13:00-20:00', { mon: 'closed', sun: '13:00-18:00' }),
      feeCents: 1100,
      feeNote: 'Three wines and two ciders.',
    },
  ],
  wines: [
    wine(
      'Top Rung Cabernet Franc',
      2023,
      'red',
      12.7,
      'red currant, bay leaf, supple',
      'Unoaked, from vines planted between the apple rows.',
    ),
    wine(
      'Windfall',
      2025,
      'other',
      8.5,
      'dry, russet apple, lightly sparkling',
      'Apples and Riesling fermented together.',
    ),
    wine('Screech Rosé', 2025, 'rosé', 11.9, 'dry, cranberry, sharp', 'Small and loud, like its namesake.'),
  ],
  clubs: [
    club(
      'The Parliament',
      2,
      'About $80 a shipment',
      'Two wines and two ciders',
      'A tree of your own to pick',
    ),
  ],
  events: [
    event(
      'Owl Walk',
      ['fri', '18:00-19:30', 1],
      '$12 with hot cider',
      'A slow, quiet mile through the orchard, listening.',
    ),
  ],
  food: [
    dish('Supper', 'Raclette and potatoes', 16, 'From 5 PM, with pickled onions.'),
    dish('Sweets', 'Cider doughnuts', 5, 'Three to a bag.'),
  ],
  activities: [activity('Orchard path', 'Thirty old apple varieties, each with its name on a tag.')],
  offers: [offer('Last stop of the day', 50, 'Free doughnuts with any tasting after 6 PM.')],
};
