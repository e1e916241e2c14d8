import { MONTH } from './dates';
import { AND, anyOf } from './patterns';
import { WEEKDAY } from './weekdays';

// The wording that the reader knows, apart from days, dates and times.

const BOOKING = String.raw`(?:(?:an?|prior|private|advanced?) ){0,2}${anyOf('appointments?, appts?, apt, reservations?, bookings?, arrangement, rsvp')}(?:\.(?= only))?`;
const IS = '(?:is |are )?(?:always |also |strongly |highly )?';
const NEEDED = anyOf('required, needed, necessary, essential');
const BY_BOOKING = `(?:(?:by|on|upon|with|(?:please )?call (?:ahead )?for) ${BOOKING}|(?:by|on|upon) request)`;
const OTHER_TIMES = `(?:(?:all |any )?other (?:times?|days?|hours)(?:${AND}(?:times|days|hours))?|otherwise)`;

export const ONLY_BY_APPOINTMENT = `(?:only ${BY_BOOKING}|(?:by )?${BOOKING} ${IS}(?:only|${NEEDED})|no walk[- ]?ins)`;
export const BY_APPOINTMENT = `(?:${BY_BOOKING}|${anyOf('appointment, appt')})`;
export const OR_BY_APPOINTMENT = anyOf(String.raw`
  (?:\|\| ?"?(?:or )?|or |(?:(?:and|also|plus) |[&+] ?)(?![a-z ]+ only))(?:open |any ?time |[a-z]{3,10}ly )?(?:${BY_BOOKING}|${BOOKING}(?! [a-z]))(?! (?:only )?(?:on |in |during )?(?:the )?(?:${WEEKDAY}|${MONTH}|week|winter|summer))(?: only| ${OTHER_TIMES})?,
  ${OTHER_TIMES}[:,]? (?:are )?(?:open |available )?${BY_APPOINTMENT}(?: only)?,
  ${BY_BOOKING}(?: only)? (?:on |at )?${OTHER_TIMES}`);

export const CLOSED = anyOf('closed, off(?![- ]season), not open');
export const IN_DOUBT = anyOf(`
  (?:please )?(?:call|ring|phone)(?: us)?(?: ahead| first| in advance)?, (?:may )?vary, varies, unknown`);
export const EXCEPT = anyOf('except(?:ing)?, excluding, but not(?! required| necessary)');

export const DAILY = anyOf('daily, every ?day, all week, (?:7|seven) days(?:(?: a | per |/)week)?');
export const ALL_YEAR = anyOf('(?:all )?year[- ]?a?round, all year(?: long)?');
export const REST_OF_YEAR = anyOf(
  '(?:rest|remainder) of (?:the )?year, (?:all )?other months, off[- ]season',
);
export const PUBLIC_HOLIDAYS = anyOf('ph, (?:all )?(?:public|federal|bank|national|statutory) holidays');
export const SOME_HOLIDAYS = anyOf('(?:(?:all|most|some|other|major) )*holidays?');

const ACTIVITIES = anyOf(`
  tours?, office, kitchen, restaurant, bistro, caf[eé], deli, grill, food(?: trucks?| service)?, pizzas?, brunch,
  lunch (?:is )?served, dinner, breakfast, happy hours?, (?:live )?music, concerts?, trivia, yoga, (?:gift )?shop, store, retail,
  sales, pick[- ]?ups?, curbside, delivery, take[- ]?out, growler fills,
  (?:private|group|reserve|library|barrel|vip) (?:tastings?|experiences?)`);
const ROOMS = anyOf(`
  tasting ?rooms?, tap ?rooms?, tap ?house, cellar door, winery, brewery, cidery, (?:wine |tasting )?bar, (?:brew)?pub,
  (?:wine )?tastings?, visits?`);
const WALK_INS = anyOf(`
  (?:accept(?:s|ing)? )?walk[- ]?ins?(?: ${IS}(?:welcomed?|accepted))?, no ${BOOKING} ${IS}${NEEDED}, ${BOOKING} ${IS}not ${NEEDED}`);

/** What the hours are hours of. */
export const THE_ROOM = String.raw`${ACTIVITIES}${AND}${ROOMS}|${ROOMS}(?: ?(?:and|&|/) ?${ACTIVITIES})?|${WALK_INS}(?=:? (?:\d|${WEEKDAY}|week|daily|from|on ))`;

/** Things that have times and rules of their own, which are not the room's. */
export const ANOTHER_SUBJECT = String.raw`${ACTIVITIES}|${anyOf(`
  (?:large|larger|big) (?:groups?|parties), groups?, parties(?= (?:of|over|larger)), buse?s, limos?`)}`;

/** Things to say of a visit that have no bearing on when it can be made. */
export const AMENITY = String.raw`[$€£] ?\d+(?:\.\d\d)?|(?:18|21) ?(?:\+|(?:and|&) (?:over|up|older))|${anyOf(`
  (?:last|final) (?:wine |beer )?(?:pours?|call|tastings?|seating|flights?|entry|orders?)(?: [^,;.]{1,40} (?:before|prior to) clos(?:e|ing))?,
  dogs?, pets?, kids?, child(?:ren)?, family[- ]friendly, families, adults?, minors, picnics?, parking, wheelchairs?, wi-?fi, smoking,
  outside (?:food|alcohol), fees?, waived, complimentary, free, cash, credit cards?, seating, views?`)}`;

export const ADVICE = String.raw`${WALK_INS}|${anyOf(String.raw`
  ${BOOKING} ${IS}(?:recommended|encouraged|suggested|appreciated|preferred|advised|accepted|welcomed?|available|optional),
  not ${NEEDED}, subject to change, all (?:are |ages )?welcome,
  (?:please )?(?:call|see|visit|check|email)(?: \w+){0,2} for (?:more |special |upcoming )?(?:details|info|information|directions|events?)`)}`;

const STREET = anyOf(
  'st, street, ave, avenue, rd, road, dr, drive, ln, lane, way, hwy, highway, route, blvd, place, trail, broadway',
);
const STATE = anyOf(
  'a[klrz], c[aot], de, fl, ga, hi, i[adl], k[sy], la, m[adeinst], n[cdehjmvy], o[hk], pa, ri, s[cd], t[nx], ut, v[at], w[aivy], bc',
);

/** A street address with its town, a phone number, a website or an e-mail address. */
export const CONTACT = [
  String.raw`\d+(?:-?[a-d])? (?![ap]\.?m\b|to |${WEEKDAY}|${MONTH})(?:[\w']+\.? ){0,3}${STREET}(?:[^,;\n]{0,20}(?:, suite \w+)?, (?:[a-z.']+,? ){1,3}${STATE}(?: \d{5})?)?`,
  String.raw`(?:call )?(?:\(\d{3}\) ?|\d{3}[-. ])\d{3}[-.]\d{4}`,
  String.raw`(?:https?://)?[\w.@-]{1,80}\.(?:com|net|org|wine|beer|ca)\b(?:/[^\s,;]*)?`,
].join('|');

export const FILLER = `"|${anyOf(`
  we(?:'re| are| will be|(?= (?!off|closed|to|thr|and|by|from|noon)[a-z]{2})), to (?:the )?public,
  (?:opening |extended |regular |normal |current |business |operating )?(?:hours|hrs)(?: of operation)?, from, on, in, at, for, of, the, our, is,
  are, every(?! other| day), each, during, also, then, now, public, (?:morning|afternoon|evening|night)s?, [ecmp][sd]t`)}`;

/** Words that make a remark more than a remark, whatever it is about. */
export const RESTRICTING = new RegExp(
  `\\b${anyOf(`
  weather, permitting, break, rain, snow, season(?:al|ally)?, harvest, temporar(?:y|ily), permanently, notice, members?,
  club, trade, invitation, ticket(?:s|ed)?, some(?:times)?, occasional(?:ly)?, chance, early, renovations?, reopen(?:s|ing)?,
  moved, today, (?:this|next) \\w+, sold, soon, unless, suspended, cancell?ed, shut, everyone, individuals?, up to, (?:any|all) sizes?, all (?:groups|guests|visitors)`)}`,
  'i',
);

/** Words that may take back an offer of appointments, or say that visitors can also come without one. */
export const NO_VISITS = new RegExp(
  `${RESTRICTING.source}|\\b${anyOf('not?, never, longer, walk[- ]?ins?, drop[- ]?ins?')}|n't`,
  'i',
);
