import { readTime } from '@winery-guide/rules';
import { EMAIL } from '../contact';
import { accessInWords, isNo, isYes } from '../hours/access';
import { isDayWord, isJoiningWord, mentionsDays, mentionsSeason, wordsOf } from '../hours/day-words';

const LONGEST_JUDGED = 300;
const TIME_RANGE =
  /(?:(?<![\d/:-])\d{1,2}(?:[:.]\d\d)? ?(?:[ap]\.?m?\.?)?|noon) ?(?:[-–—]|to|till?|until) ?(?:\d{1,2}(?![\d/-])|noon|midnight)/i;

function namesOnlyDays(cell: string): boolean {
  const words = wordsOf(cell);
  return (
    words.every((word) => isDayWord(word) || isJoiningWord(word)) &&
    (words.length > 1 || cell.length > 2) &&
    words.some((word) => isDayWord(word) || word.startsWith('day'))
  );
}

/** Tried in this order. */
const KINDS = {
  email: (cell) => EMAIL.test(cell),
  website: (cell) => /^(?:https?:\/\/\S+|(?:[\w-]+\.)+[a-z]{2,}(?:\/\S*)?)$/i.test(cell),
  phone: (cell) => /^\+?(?:[ ().-]{0,2}\d){7,15}$/.test(cell),
  yesNo: (cell) => isYes(cell) || isNo(cell),
  access: (cell) => accessInWords(cell) !== undefined,
  days: namesOnlyDays,
  time: (cell) => readTime(cell.replace(/(?<=:\d\d):00/, '')) !== undefined,
  hours: (cell) => TIME_RANGE.test(cell) && !/^[$€£]/.test(cell),
} satisfies Record<string, (cell: string) => boolean>;
export type Content = keyof typeof KINDS;

export function kindOf(cell: string): Content | undefined {
  if (cell.length > LONGEST_JUDGED) return undefined;
  return (Object.keys(KINDS) as Content[]).find((kind) => KINDS[kind](cell));
}

/** What most of a column's cells are. */
export function contentOf(cells: string[]): Content | undefined {
  const kinds = cells.map(kindOf);
  const count = (...wanted: Content[]): number =>
    kinds.filter((kind) => kind && wanted.includes(kind)).length;
  const most = (...wanted: Content[]): boolean => count(...wanted) > 0.7 * cells.length;
  // "By appointment" and "No" turn up among days and hours, but not the other way round.
  const [timing] = (['hours', 'days', 'time'] as const).toSorted((a, b) => count(b) - count(a));
  const isTiming = count(timing!) > 0.2 * cells.length && most('hours', 'days', 'time', 'access', 'yesNo');
  if (isTiming) return timing;
  if (most('access', 'yesNo')) return count('access') > 0 ? 'access' : 'yesNo';
  return (['email', 'website', 'phone'] as const).find((kind) => most(kind));
}

const LIMITING_WORDS =
  /\b(?:appointments?|appts?|reservations?|rsvp|bookings? (?:required|essential)|closed|closes|shut|renovat\w+|seasonal(?:ly)?|hours|only|opening|(?:call|phone|ring|book) (?:ahead|first|before)|not open|no (?:public|tastings?|visit\w*|walk)|\d\d?\/\d\d?(?:\/\d+)? ?(?:[-–]|to) ?\d\d?\/\d\d?|reopen\w*|temporar\w+|private$)\b/i;

/** Whether a cell that nobody has mapped might mean that a room is shut during its listed hours. */
export function mightLimitHours(cell: string): boolean {
  if (!cell) return false;
  const kind = kindOf(cell);
  if (kind === 'email' || kind === 'website') return false;
  if (kind === 'access') return accessInWords(cell) !== 'public';
  if (kind === 'days' || (kind === 'hours' && /\d ?[ap]\.?m|:\d\d/i.test(cell))) return true;
  return LIMITING_WORDS.test(cell) || mentionsDays(cell) || mentionsSeason(cell);
}
