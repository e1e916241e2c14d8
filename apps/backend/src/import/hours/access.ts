import { foldText } from '@winery-guide/rules';
import type { ListField } from '@winery-guide/schemas';

/** Who may come in, from the least strict. A `mixed` room is public at times that the cell does not give. */
export const ACCESSES = ['public', 'mixed', 'appointment', 'none'] as const;
export type Access = (typeof ACCESSES)[number];

/** What a yes and a no mean under each kind of heading. */
const ANSWERS = {
  visits: ['public', 'none'],
  appointment: ['appointment', 'public'],
  walkIns: ['public', 'appointment'],
  noTastings: ['none', 'public'],
} as const satisfies Partial<Record<ListField, [Access, Access]>>;
export type FlagField = keyof typeof ANSWERS;

export const isFlag = (field: ListField): field is FlagField => field in ANSWERS;
export const isYes = (cell: string): boolean => /^(?:y|yes|true|1|1\.0|x|[✓✔☑✅]\ufe0f?)$/iu.test(cell);
export const isNo = (cell: string): boolean => /^(?:n|no|false|0|0\.0|none|never)$/i.test(cell);

const BOOKING = '(?:appointments?|appts?|reservations?|bookings?|rsvp|arrangement|request)';
const whole = (...forms: string[]): RegExp => new RegExp(`^(?:${forms.join('|')})$`);

const NO_VISITS = whole(
  'no (?:public )?(?:tours? (?:or |and )?)?(?:tastings?|tasting room|cellar door|visits|visitors|access)(?: (?:or |and )?tours?)?',
  '(?:not open|closed)(?: to (?:the )?public| permanently| temporarily| until further notice| yet)?',
  '(?:permanently|temporarily) closed|inactive|out of business|(?:coming|opening) soon',
  '(?:\\w+ )?(?:production|grower|storage|events?|online|wholesale|trade|sales) only',
);
const BY_APPOINTMENT = whole(
  `(?:(?:private|all|tastings?|room|tours?|visits?|open|only|by|on|upon|with|prior|advance|requires?|needs?|are|is) )*${BOOKING}(?: is| are)?(?: only| required| reqd?| needed| necessary| essential)?`,
  'private(?: tastings?)?(?: only)?|required|mandatory|essential|no walk ?ins',
);
const PUBLIC = whole(
  '(?:open(?: to (?:the )?public)?|public(?: tastings?| tasting room)?|active|operational)',
  '(?:accepts? |allows? )?(?:walk|drop) ?ins?(?: are)?(?: welcomed?| ok| accepted| allowed| only)?',
  `no ${BOOKING}(?: is| are)?(?: needed| required| necessary)?|(?:${BOOKING} )?not (?:needed|required|necessary)`,
);
const ADVICE = whole(
  `(?:${BOOKING} )?(?:is |are )?(?:highly |strongly )?(?:recommended|encouraged|suggested|preferred|appreciated|advised|optional|accepted|welcome)`,
  `(?:${BOOKING} )?(?:required |needed |recommended |only )*for (?:large )?(?:groups|parties)(?: of| over)?(?: \\d+)?`,
);
/** Says that there is a tasting room, and nothing of who may enter it. */
const HAS_TASTINGS = whole(
  '(?:has (?:a )?|offers? |on ?site |wine )*(?:tastings?|tasting room|cellar door)(?: only| open| offered| available| on ?site)?',
);
const ASIDE = whole('yes|production|events?|tours?|retail|winery|more');

function phrasesOf(cell: string): string[] {
  return cell
    .split(/[,;/&.()\n]| [-–] |\b(?:or|and|but)\b/i)
    .map(foldText)
    .filter((phrase) => phrase && !ASIDE.test(phrase));
}

/** What a cell such as "APPT ONLY" or "No tours or tastings" says, if every word of it is known. */
export function accessInWords(cell: string): Access | undefined {
  if (NO_VISITS.test(foldText(cell))) return 'none';
  const phrases = phrasesOf(cell);
  const kinds = phrases.map((phrase) =>
    [BY_APPOINTMENT, PUBLIC, ADVICE, HAS_TASTINGS].find((kind) => kind.test(phrase)),
  );
  if (kinds.length === 0 || kinds.includes(undefined)) return undefined;
  if (!kinds.includes(BY_APPOINTMENT)) return 'public';
  return kinds.includes(PUBLIC) ? 'mixed' : 'appointment';
}

export function readAccess(field: FlagField, cell: string): Access | undefined {
  const [yes, no] = ANSWERS[field];
  return isYes(cell) ? yes : isNo(cell) ? no : accessInWords(cell);
}

/** The flag that a heading such as "Appt. Req'd?" or "Walk-ins welcome" asks about. */
export function flagAskedBy(heading: string): FlagField | undefined {
  const access = adviceIn(heading) ? undefined : accessInWords(heading);
  if (access === 'public')
    return mentionsBooking(heading) || /walk|drop/i.test(heading) ? 'walkIns' : 'visits';
  if (/tour/i.test(heading) && !/tasting/i.test(heading)) return undefined;
  return access === 'appointment' ? access : access === 'none' ? 'noTastings' : undefined;
}

/** A part of a name, tags or a description that by itself shuts the door, such as "(Closed)". */
export function limitSaidIn(text: string): string | undefined {
  const firm = /only|required|closed|no tasting|not open/i;
  if (!firm.test(text)) return undefined;
  return text
    .split(/[.,;:!|()[\]*\n]| [-–—] /)
    .map((part) =>
      part.trim().replace(/^(?:we are|(?:our|the) (?:tasting room|winery) is)(?: now| currently)? /i, ''),
    )
    .find((part) => firm.test(part) && ['appointment', 'noTastings'].includes(flagAskedBy(part) ?? ''));
}

/** "Reservations recommended" leaves a room public, and is worth passing on. */
export function adviceIn(cell: string): string | undefined {
  if (!phrasesOf(cell).some((phrase) => ADVICE.test(phrase))) return undefined;
  return mentionsBooking(cell) ? cell : `Reservations ${cell.toLowerCase()}`;
}

const MENTIONS_BOOKING = new RegExp(`\\b${BOOKING}\\b`, 'i');
export const mentionsBooking = (text: string): boolean => MENTIONS_BOOKING.test(text);
