import { DAY_FIELDS, type ListField } from '@winery-guide/schemas';

type Labels = Partial<Record<ListField, string>>;

function forEachDay(suffix: string, words: string): Labels {
  return Object.fromEntries(
    DAY_FIELDS.map((day) => [day + suffix, `${day[0]!.toUpperCase()}${day.slice(1)} ${words}`]),
  );
}

/** What a column may hold, as it is offered. */
export const FIELD_GROUPS: Record<string, Labels> = {
  Winery: {
    name: 'Name',
    description: 'Description',
    tags: 'Tags',
    phone: 'Phone',
    website: 'Website',
    email: 'Contact e-mail (private)',
  },
  Place: {
    address: 'Address',
    address2: 'Second address line',
    town: 'Town',
    state: 'State',
    postalCode: 'Postal code',
    country: 'Country',
    lat: 'Latitude',
    lng: 'Longitude',
    coordinates: 'Both coordinates',
  },
  Hours: {
    hours: 'Hours',
    days: 'Open days',
    closedDays: 'Closed days',
    season: 'Months open',
    open: 'Opening time',
    close: 'Closing time',
    periodHours: 'Hours for the heading’s days or season',
    hoursNote: 'Note on hours',
  },
  'Who may visit': {
    visits: 'Public, appointment or none',
    appointment: 'Appointment needed',
    walkIns: 'Walk-ins welcome',
    noTastings: 'No tastings',
  },
  'Tasting room': { room: 'Room name', fee: 'Fee', currency: 'Currency', feeNote: 'Note on the fee' },
  'One day’s hours': forEachDay('', 'hours'),
  'One day’s opening time': forEachDay('Open', 'opens'),
  'One day’s closing time': forEachDay('Close', 'closes'),
  'In a download': {
    approximate: 'Pin is approximate',
    status: 'Draft, published or hidden',
    exactHours: 'Exact hours',
    guideReference: 'The guide’s reference',
  },
};

export const FIELD_LABELS: Record<ListField, string> = Object.assign(
  { ignore: 'Left out' },
  ...Object.values(FIELD_GROUPS),
);
