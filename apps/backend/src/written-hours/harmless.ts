import { isA, isSeason, isWhat, isWhen, wordingOf, type Token } from './token';
import { RESTRICTING } from './vocabulary';

// A remark is harmless only when we know what it is about. Anything else might restrict the hours.

const A_TIME = /\d:|\d ?[ap]/i;
const SAYS_SOMETHING = /^(?:with|no) |at \d|availab|offer|welcome|music|truck|need|requir|must|please|\bmax/i;
const CLOSING_OR_BOOKING = /\b(?:clos|book|reserv|appoint)/i;
const A_VENUE = /^at(?: the)?(?: \p{Lu}[\p{L}']*)+$/u;
const A_CONDITION = /\b(?:no|not|only|if|when|as|except|limited|hours|dates|check|confirm)\b|n't/i;

const isTopic = isA('subject', 'amenity', 'advice');
const isVerdict = isA('closed', 'appointment', 'doubt');

/** "Kitchen closed Monday" and "booking required for groups", but not "closed for lunch" or "sales only". */
function keepsToItsSubject(remark: Token[], text: string): boolean {
  const subject = remark.findIndex(isA('subject'));
  const [first, ...later] = remark.filter(
    (word) => isWhen(word) || isWhat(word) || A_TIME.test(wordingOf([word], text)),
  );
  if (later.some(isA('closed')) || (first && remark.some(isA('room')))) return false;
  if (first && isVerdict(first) && remark.indexOf(first) < subject) {
    return first.kind !== 'closed' && /\bfor\b/i.test(wordingOf(remark.slice(0, subject), text));
  }
  // A subject of which nothing is said, as in "Mon-Fri 8-5 (office)", tells whose hours those were.
  return !remark.some(isA('only')) && (first !== undefined || SAYS_SOMETHING.test(wordingOf(remark, text)));
}

export function leavesHoursAlone(remark: Token[], text: string): boolean {
  if (RESTRICTING.test(wordingOf(remark, text))) return false;
  if (A_VENUE.test(wordingOf(remark, text))) return remark.every(isA('unknown', 'filler', 'room'));
  if (!remark.some(isTopic)) return false;
  const rest = remark.flatMap((word) => (isTopic(word) ? [] : wordingOf([word], text))).join(' ');
  // "No dogs" and "cash only" say nothing of the hours; "no tastings" and "walk-ins only if" do.
  if (remark.some(isA('advice', 'room')) && (A_CONDITION.test(rest) || CLOSING_OR_BOOKING.test(rest)))
    return false;
  if (remark.some(isA('subject'))) return keepsToItsSubject(remark, text);
  return !remark.some((word) => isWhat(word) || isSeason(word)) && !CLOSING_OR_BOOKING.test(rest);
}
