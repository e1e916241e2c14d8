import { LIMITS } from '@winery-guide/schemas';
import { DELETION } from './deletion';
import type { Policy } from './policy';

export const PRIVACY: Policy = {
  title: 'Privacy',
  topics: {
    'In short': [
      'You can use the guide without an account. It has no advertising and no tracking. What it keeps about you is on your device and on the server of whoever runs this guide, and travels between them encrypted.',
    ],
    'Your location': [
      'Your exact position stays on your device. To find wineries, and the drives from where your day starts, the server gets it rounded to about a kilometre, and neither stores nor logs it.',
      'Search words and places that you type go to the server to be looked up.',
      'On a phone, Google draws the map and sees which area you look at. Directions hands the winery’s location to your maps app.',
    ],
    'Your account': [
      `The server keeps your e-mail address, your name if you give one, your date of birth, your favourites, your messages, and whether the account is suspended. The date shows that you are ${LIMITS.minimumAge} or older. Your password is kept only as a hash, which cannot be read back.`,
    ],
    'Messages, photos and reports': [
      'A thread and its photos can be read by you, that winery’s staff and the guide’s administrators. They see the name that you gave, or “Visitor”, and whether either side has blocked the other.',
      'A photo loses its hidden details, such as where it was taken, before it is stored.',
      'A report is kept until it has been dealt with, with nothing of who made it. If a message of yours is reported, administrators see your e-mail address with it.',
    ],
    'If you work at a winery': [
      'Administrators see the winery’s contact address, the address that you were invited at, and the one that you sign in with.',
      'The server keeps which reminders you want, and when it last mailed you each.',
    ],
    'On your device': [
      'The app keeps your last place, your days with where they start, whether you passed the age question, and what you have loaded, so that it works without a signal. The server keeps none of your days.',
      'Signing out removes your profile, favourites, messages and drafts from the device. If you are signed out without choosing to be, your drafts wait there, out of sight, until you or someone else signs in. Only you get them back.',
    ],
    ...DELETION.topics,
    'Data credits': [
      'Towns and postal codes come from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence (CC BY 4.0).',
      'Main roads, lakes and the browser’s map come from Natural Earth (naturalearthdata.com), counties from the US Census Bureau, and wine regions from the UC Davis Library. All are in the public domain.',
      'Public holidays come from date-holidays, under CC BY-SA 4.0.',
      'Time zone boundaries, and any local streets and addresses that this guide has added, are © OpenStreetMap contributors, under the Open Database License.',
    ],
  },
};
