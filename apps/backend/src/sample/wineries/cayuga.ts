import { activity, club, dish, event, offer, week, wine, type SampleWinery } from '../shorthand';

export const footnote: SampleWinery = {
  name: 'Errant Footnote Wine Co.',
  address: '27 Ibid Street',
  town: 'Ithaca',
  postalCode: '14850',
  lat: 42.4425,
  lng: -76.5035,
  tags: ['local favourite', 'open late', 'step-free'],
  about:
    'A town winery in a former bindery. It buys odd lots of grapes from around the lake, and cites its sources on every label.',
  rooms: [
    {
      name: 'Reading Room',
      hours: week('11:00-21:00', { fri: '11:00-00:00', sat: '11:00-00:00' }),
      feeCents: 1400,
      feeNote: 'Four wines from the taps.',
    },
  ],
  wines: [
    wine(
      'First Draft Albariño',
      2025,
      'white',
      12.1,
      'dry, nectarine, saline',
      'From a trial row that turned out well.',
    ),
    wine(
      'Second Opinion Zweigelt',
      2024,
      'red',
      12.2,
      'cherry, cinnamon, juicy',
      'A weeknight red that takes a chill.',
    ),
    wine(
      'Erratum',
      2024,
      'other',
      12.5,
      'amber, dried apricot, grippy',
      'Meant to be a white. We forgot to press it.',
    ),
  ],
  clubs: [
    club('Subscribers', 12, '$42 a month', 'Two bottles a month', 'A second-hand book chosen to match'),
  ],
  events: [
    event(
      'Wine from Scratch',
      ['tue', '18:30-20:00'],
      '$20 a person',
      'Acid, tannin and sweetness explained in six glasses, for beginners.',
    ),
  ],
  food: [
    dish('Small plates', 'Hummus and flatbread', 10, 'With pickled carrots. Vegan.'),
    dish('Small plates', 'Pork dumplings', 12, 'Six, with chili oil.'),
  ],
  activities: [activity('Swap shelf', 'Leave a book and take one.')],
  offers: [offer('Quiet hours', 32, '$4 off a flight before 3 PM on weekdays.')],
};

export const inkwellFalls: SampleWinery = {
  name: 'Inkwell Falls Vineyard',
  address: '360 Blotter Creek Road',
  town: 'Trumansburg',
  postalCode: '14886',
  lat: 42.5235,
  lng: -76.6185,
  tags: ['walks', 'reds'],
  about:
    'Vines on both lips of a small, dark gorge. The footbridge between them crosses just above the waterfall.',
  rooms: [
    {
      name: 'Bridge House',
      hours: week('10:30-17:00'),
      seasons: [{ from: '11-15', to: '04-15', hours: week('11:00-16:30', { mon: 'closed', tue: 'closed' }) }],
      feeCents: 1500,
      feeNote: 'Five wines. $5 comes off any bottle.',
    },
  ],
  wines: [
    wine(
      'Blue-Black Syrah',
      2022,
      'red',
      12.9,
      'black olive, pepper, lean',
      'One sheltered acre, buried in straw each winter.',
    ),
    wine(
      'Fine Nib Pinot Noir',
      2023,
      'red',
      12.4,
      'red cherry, rose hip, delicate',
      'From the north lip of the gorge.',
    ),
    wine(
      'Invisible Ink',
      2025,
      'white',
      12.2,
      'dry, white plum, creamy',
      'A white wine pressed from Cabernet Franc.',
    ),
  ],
  clubs: [
    club(
      'Pen Pals',
      2,
      'About $135 a shipment',
      'Four reds and a letter from the cellar',
      'Free tastings all year',
    ),
  ],
  events: [
    event(
      'Gorge Walk and Tasting',
      ['sun', '11:00-13:00', 1],
      '$24 a person',
      'A guided mile to the foot of the falls, then three reds by the stove.',
    ),
  ],
  food: [dish('Boards', 'Venison salami board', 17, 'With aged gouda and sour cherries.')],
  activities: [activity('Waterfall path', 'Fifteen minutes each way. Steep, and icy in winter.')],
  offers: [offer('Last of the vintage', 10, '20% off Blue-Black Syrah while it lasts.')],
};

export const quinceAndCompass: SampleWinery = {
  name: 'Quince & Compass',
  address: '74 Bearing Road',
  town: 'Interlaken',
  postalCode: '14847',
  lat: 42.6215,
  lng: -76.7045,
  tags: ['hidden gem', 'cheese', 'family friendly'],
  about: 'A goat dairy that planted a vineyard. Every wine is poured with the cheese it was made for.',
  rooms: [
    {
      name: 'The Creamery',
      hours: week('10:00-16:00', { sat: '10:00-17:00' }),
      hoursNote: 'We close promptly, for milking.',
      feeCents: 1700,
      feeNote: 'Four wines with four cheeses.',
    },
  ],
  wines: [
    wine('True North Seyval', 2025, 'white', 11.6, 'dry, lemon, nettle', 'For the fresh chèvre.'),
    wine('Dead Reckoning Chambourcin', 2023, 'red', 12.8, 'damson, herbs, smooth', 'For the aged tomme.'),
    wine(
      'Quince Ratafia',
      null,
      'dessert',
      16.5,
      'sweet, quince, vanilla',
      'For the blue, or for afterwards.',
    ),
  ],
  clubs: [
    club(
      'Curds and Corks',
      4,
      'About $78 a box',
      'Two bottles and two cheeses',
      'First visit to the spring kids',
    ),
  ],
  events: [
    event(
      'Make Fresh Cheese',
      ['sat', '10:30-12:30', 5],
      '$38 a person',
      'From warm milk to a round that you take home.',
    ),
  ],
  food: [
    dish('Lunch', 'Goat cheese toastie', 11, 'With quince paste.'),
    dish('Sweets', 'Goat milk caramels', 4, 'A bag of six.'),
  ],
  activities: [activity('Visit the goats', 'The barn is open whenever we are. Mind your scarf.')],
  offers: [offer('A round with your bottles', 38, 'A fresh chèvre free with any three bottles.')],
};

export const snowGoosePost: SampleWinery = {
  name: 'Snow Goose Post',
  address: '1 Old Mail Road',
  town: 'Ovid',
  postalCode: '14521',
  lat: 42.6925,
  lng: -76.7605,
  tags: ['lake view', 'birdwatching'],
  about:
    'A one-room post office moved to a hillside above the flyway. Wines are sorted into the old brass boxes, driest on the left.',
  rooms: [
    {
      name: 'The Counter',
      hours: week('closed', { fri: '12:00-18:00', sat: '11:00-18:00', sun: '11:00-17:00' }),
      seasons: [{ from: '04-01', to: '11-30', hours: week('11:00-18:00') }],
      feeCents: 700,
      feeNote: 'Five wines and a stamped postcard.',
    },
  ],
  wines: [
    wine(
      'Airmail Cayuga White',
      2025,
      'white',
      10.8,
      'semi-dry, green apple, light',
      'The grape that was named for this lake.',
    ),
    wine(
      'First Class Riesling',
      2024,
      'white',
      11.9,
      'dry, lime blossom, stony',
      'From the rows nearest the water.',
    ),
    wine('Return to Sender Rosé', 2025, 'rosé', 12, 'dry, raspberry, brisk', 'Nobody has yet.'),
  ],
  clubs: [
    club(
      'General Delivery',
      2,
      'About $70 a shipment',
      'Four bottles at each migration',
      'A brass box with your name on it',
    ),
  ],
  events: [
    event(
      'Geese at Dusk',
      ['sat', '16:00-18:00', 3],
      'Free',
      'Spotting scopes on the deck as the flocks come in to roost.',
    ),
  ],
  activities: [activity('Lake blind', 'A sheltered bench and a logbook of sightings.')],
  offers: [offer('Bring our postcard back', 80, 'Whoever you send it to tastes free.')],
};

export const longTuesday: SampleWinery = {
  name: 'Long Tuesday Wines',
  address: '490 Someday Road',
  town: 'King Ferry',
  postalCode: '13081',
  lat: 42.6365,
  lng: -76.6045,
  tags: ['hidden gem', 'new'],
  about:
    'Two vintages old and still building its tasting room. There are no set hours yet, so call before you drive out.',
  rooms: [],
  wines: [
    wine(
      'Day Job Riesling',
      2025,
      'white',
      11.7,
      'dry, tart apple, mineral',
      'Made on evenings and weekends.',
    ),
    wine('Overtime Red', 2024, 'red', 12.5, 'cherry, fresh, unoaked', 'Our first red. Ninety cases.'),
  ],
};
