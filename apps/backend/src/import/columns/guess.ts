import type { ListColumn, ListField } from '@winery-guide/schemas';
import { accessInWords, isFlag, isNo, readAccess } from '../hours/access';
import { wordsOf } from '../hours/day-words';
import { contentOf, mightLimitHours, type Content } from './contents';
import { meaningOf, type Meaning } from './headings';

export type Guess = Meaning & Pick<ListColumn, 'basis'>;

const CONTENT_RANK = 1000;

/** Headings that mean another field where their cells say so. */
const CORRECTIONS: Partial<Record<ListField, Partial<Record<Content, ListField>>>> = {
  open: { days: 'days', hours: 'hours', yesNo: 'visits' },
  closedDays: { time: 'close', yesNo: 'noTastings' },
  close: { days: 'closedDays' },
  days: { hours: 'hours' },
  visits: { days: 'days', hours: 'hours' },
};

/** A heading of only these does not say that its days or times are of something else, such as an office's. */
const NEUTRAL_WORD =
  /^(?:when|schedule|times?|timings?|hours?|hrs|days?|open\w*|operat\w+|availab\w+|business|tastings?|room|cellar|door|visit\w*|public|winery|regular|usual|weekly|week|we|are|were|our|is|it|of|for|to|the|and|on|info\w*|details|col|column|field|custom|[a-z]|\d+)$/;
const OF_SOMETHING_ELSE =
  /\b(?:tours?|groups?|bus\w*|limos?|restaurant|kitchen|food|lodging|events?|weddings?|picnics?|office|dues|membership|owner\w*|licen[cs]e)\b/;
const NOT_ITS_WEBSITE =
  /facebook|instagram|twitter|yelp|tripadvisor|youtube|google|\bmaps?\b|image|photo|logo|source|book|reserv|\.(?:jpe?g|png|gif|webp|svg|pdf)\b/i;
const ABOUT_VISITS = /^(?:\w+ )?tasting room(?: open)?$/;

function fieldByContent(
  heading: string,
  cells: string[],
  content: Content | undefined,
): ListField | undefined {
  const words = wordsOf(heading);
  const phrase = words.join(' ');
  switch (content) {
    case 'email':
      return 'email';
    case 'website': {
      // Links that all lead to one site are to the association's own pages.
      const sites = new Set(cells.map((cell) => cell.replace(/^\w+:\/\//, '').split('/')[0]));
      const own = cells.filter((cell) => !NOT_ITS_WEBSITE.test(`${phrase} ${cell}`));
      return own.length > cells.length / 2 && (sites.size > 1 || cells.length < 5) ? 'website' : undefined;
    }
    case 'days':
    case 'hours':
      return words.every((word) => NEUTRAL_WORD.test(word)) ? content : undefined;
    case 'access': {
      if (ABOUT_VISITS.test(phrase)) return 'visits';
      // What a bare "No" denies only a known heading can tell.
      const limits =
        !cells.some(isNo) && cells.some((cell) => (accessInWords(cell) ?? 'public') !== 'public');
      return limits && (!OF_SOMETHING_ELSE.test(phrase) || phrase.includes('tasting')) ? 'visits' : undefined;
    }
    case 'yesNo':
      return ABOUT_VISITS.test(phrase) ? 'visits' : undefined;
    default:
      return undefined;
  }
}

/** Whether the cells rule out what the heading says, as links do under "Reservations". */
function belies(field: ListField, cells: string[], content: Content | undefined): boolean {
  if (field === 'status') return !cells.every((cell) => /^(?:draft|published|hidden)$/i.test(cell));
  if (/.(?:Open|Close)$|periodHours/.test(field))
    return content === 'yesNo' && !cells.every((cell) => cell === '0');
  if (field === 'name') return content === 'yesNo' || content === 'access' || content === 'hours';
  return (
    isFlag(field) &&
    cells.length > 0 &&
    content !== 'days' &&
    content !== 'hours' &&
    !cells.some((cell) => readAccess(field, cell))
  );
}

/** What a column holds, by its heading and some of its filled cells. */
export function guessField(heading: string, cells: string[]): Guess | undefined {
  const content = contentOf(cells);
  const meaning = meaningOf(heading);
  if (meaning && (/name/i.test(heading) || !belies(meaning.field, cells, content))) {
    const corrected = content && CORRECTIONS[meaning.field]?.[content];
    if (corrected) return { field: corrected, rank: CONTENT_RANK, basis: 'content' };
    return { ...meaning, basis: 'heading' };
  }
  const field = fieldByContent(heading, cells, content);
  return field && { field, rank: CONTENT_RANK, basis: 'content' };
}

const LIMITING_HEADING =
  /\b(?:hours?|days?|open|opens|clos(?:e[ds]?|ing|ures?)|season\w*|year round|months|appointments?|appts?|reserv\w+|bookings?|rsvp|walk ?ins?|public|private|visit\w*|availability|restrict\w+|access$|active|operating|only)\b|^(?:(?:\w+ )?status|dates|from|until|start|end)$/;
const HARMLESS_HEADING =
  /\b(?:recommended|encouraged|suggested|wheelchair|disabled|ada|handicap\w*|geocod\w+|dues|payment|membership|since|founded)\b/;

/** Whether a heading that is not understood might limit every row's hours, whatever its cells say. */
export function headingMightLimitHours(heading: string, cells: string[]): boolean {
  const phrase = wordsOf(heading).join(' ');
  const content = contentOf(cells);
  const speaksForItself = ['website', 'email', 'phone'].includes(content ?? '') || cells.every(accessInWords);
  const asksOfTastings = content === 'yesNo' && /tasting/.test(phrase) && !/free|fee|outdoor/.test(phrase);
  const limiting = LIMITING_HEADING.test(phrase) || asksOfTastings || mightLimitHours(phrase);
  return limiting && !HARMLESS_HEADING.test(phrase) && !speaksForItself;
}
