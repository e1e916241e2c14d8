import { quoted } from '../quoted';
import { leavesHoursAlone } from './harmless';
import { isProse, phrasesOf, type Phrase } from './phrases';
import { GAP, isA, isDay, isWhat, isWhen, wordingOf, type Token } from './token';
import { refuse } from './unreadable';
import { RESTRICTING } from './vocabulary';

/** In "Daily 10-5 with live music" the remark starts after the hours. In "Saturday tours 1-2" it is all. */
function startOfRemark(words: Token[]): number {
  const prose = words.findIndex(isProse);
  if (prose < 0) return words.length;
  const before = words.slice(0, prose);
  return before.some(isA('times'))
    ? before.findLastIndex((word) => isWhen(word) || isA('times', 'until')(word)) + 1
    : 0;
}

/** "Restaurant:" or "Kitchen hours", under which all is about that subject. */
function isHeading(words: Token[], text: string): boolean {
  const [first, second] = words.filter((word) => !isA('filler', 'open', 'unknown')(word));
  if (first?.kind !== 'subject' || RESTRICTING.test(wordingOf(words, text))) return false;
  return second
    ? wordingOf([second], text) === ':' && second === words.at(-1)
    : /hours$/i.test(wordingOf(words, text));
}

/** Whether the next phrase may still be about a remark's subject, as after "Tours Sat 1-2," or "Live music -". */
function mayGoOn({ words, mark }: Phrase, text: string): boolean {
  if (!mark || !words.some(isA('subject')) || wordingOf([mark], text) === ')') return false;
  const saidItsPiece =
    mark.kind === 'gap' &&
    (mark.strength === GAP.stop || words.some(isWhat) || /\d/.test(wordingOf(words, text)));
  return words.some(isDay) || !saidItsPiece;
}

/** With "Taproom Fri 4-9. Brewery Mon-Fri 9-5", visitors may be welcome at only one. */
function checkOneRoom(phrases: Phrase[], text: string): void {
  const [first = '', ...others] = phrases
    .filter(({ words }) => !words.some(isProse) && !words.some(isA('appointment', 'closed')))
    .flatMap(({ words }) => words.filter(isA('room')).slice(0, 1))
    .map((room) => wordingOf([room], text).toLowerCase());
  const second = others.find((name) => name.slice(0, 3) !== first.slice(0, 3));
  if (second) refuse(`they are for both ${quoted(first)} and ${quoted(second)}`);
}

const pairBrackets = (wording: string): string =>
  wording.replace(/^([^(]*)\)/, '$1').replace(/\([^)]*$/, '$&)');

/** Parts the tokens that give the room's hours from the remarks beside them. */
export function setRemarksAside(tokens: Token[], text: string): { hours: Token[]; note: string } {
  const hours: Token[] = [];
  const remarks: Token[][] = [];
  let speakingOf: 'the room' | 'a heading' | 'either' = 'the room';
  const phrases = phrasesOf(tokens);
  checkOneRoom(phrases, text);

  for (const { words, mark } of phrases) {
    const wording = wordingOf(words, text);
    if (words.some(isA('room')) || (speakingOf === 'either' && words[0]?.kind === 'open'))
      speakingOf = 'the room';
    if (isHeading(words, text)) speakingOf = 'a heading';

    // "Restaurant open daily, 12-4" ends with its times.
    if (
      speakingOf === 'either' &&
      words.length > 0 &&
      words.every(isA('times')) &&
      !remarks.at(-1)?.some(isA('times')) &&
      hours.some(isA('times'))
    ) {
      remarks.at(-1)?.push(...words);
      continue;
    }

    const start = speakingOf === 'a heading' ? 0 : startOfRemark(words);
    const [own, remark] = [words.slice(0, start), words.slice(start)];
    // With no mark before a remark, nothing shows where it ends and more hours begin.
    const runsOn = own.length > 0 && remark.some(isA('times')) && !/^with /i.test(wordingOf(remark, text));
    const understood =
      speakingOf === 'a heading'
        ? !RESTRICTING.test(wording) && !words.some(isA('closed'))
        : remark.length === 0 || (!runsOn && leavesHoursAlone(remark, text));
    if (!understood) refuse(`${quoted(wordingOf(remark, text))} is not understood`);
    if (speakingOf === 'either' && own.some(isA('times', 'days')))
      refuse(
        `${quoted(wording)} may belong to ${quoted(wordingOf(remarks.findLast(({ length }) => length > 0) ?? [], text))}`,
      );

    if (speakingOf === 'the room' && mayGoOn({ words: remark, mark }, text)) speakingOf = 'either';
    // Remarks that follow one another keep the writer's marks between them.
    if (own.length > 0 || remarks.length === 0) remarks.push([]);
    remarks.at(-1)!.push(...remark);
    hours.push(...own, ...(mark ? [mark] : []));
  }
  const wordings = remarks.map((remark) => pairBrackets(wordingOf(remark, text)));
  return { hours, note: wordings.filter(Boolean).join('; ') };
}
