import { isA, isSeason, isWhat, isWhen, wordingOf, type Token } from './token';
import { RESTRICTING } from './vocabulary';

// A remark is harmless only when we know what it is about. Anything else might restrict the hours.

const isTopic = isA('subject', 'amenity', 'advice');
const isVerdict = isA('closed', 'appointment', 'doubt');

/** "Kitchen closed Monday" and "booking required for groups", but not "closed for lunch" or "sales only". */
function keepsToItsSubject(remark: Token[], text: string): boolean {
  const subject = remark.findIndex(isA('subject'));
  const [first, ...later] = remark.filter(
    (word) => isWhen(word) || isWhat(word) || /\d:|\d ?[ap]/i.test(wordingOf([word], text)),
  );
  if (later.some(isA('closed')) || (first && remark.some(isA('room')))) return false;
  if (first && isVerdict(first) && remark.indexOf(first) < subject) {
    return first.kind !== 'closed' && /\bfor\b/i.test(wordingOf(remark.slice(0, subject), text));
  }
  // A subject of which nothing is said, as in "Mon-Fri 8-5 (office)", tells whose hours those were.
  return (
    !remark.some(isA('only')) &&
    (first !== undefined ||
      /\d|^with |availab|offer|welcome|music|truck|group/i.test(wordingOf(remark, text)))
  );
}

export function leavesHoursAlone(remark: Token[], text: string): boolean {
  const wording = wordingOf(remark, text);
  if (!remark.some(isTopic) || RESTRICTING.test(wording)) return false;
  if (remark.some(isA('subject'))) return keepsToItsSubject(remark, text);
  if (remark.some((word) => isWhat(word) || isSeason(word))) return false;
  const rest = remark
    .filter((word) => !isTopic(word))
    .map((word) => wordingOf([word], text))
    .join(' ');
  if (/\b(?:clos|book|reserv|appoint)/i.test(rest)) return false;
  // "No dogs" and "cash only" say nothing of the hours; "no tastings" and "walk-ins only if" do.
  const ofAmenityAlone = !remark.some(isA('advice', 'room'));
  return ofAmenityAlone || !/\b(?:no|not|only|if|when|as|except|limited)\b|n't/i.test(rest);
}
