import { GAP, isA, isDay, isSeason, isWhat, isWhen, type Token } from './token';
import { refuse } from './unreadable';

// People put the days before the times or after them. So each "what" heads a group, and the "when"s between
// two heads are parted at the firmest mark among them.

/** A token, with how firmly it is parted from the one before. */
export type Word = Token & { gap: number; only?: boolean; except?: Word[] };

export interface Group {
  before: Word[];
  head: Word[];
  after: Word[];
}

function wordsOf(tokens: Token[]): Word[] {
  const words: Word[] = [];
  let marks: number[] = [];
  for (const [index, token] of tokens.entries()) {
    const last = words.at(-1);
    if (token.kind === 'gap') marks.push(token.strength);
    else if (token.kind === 'otherwise') marks.push(GAP.comma);
    else if (token.kind === 'open' && isDay(tokens[index + 1])) marks.push(GAP.line);
    else if (token.kind === 'only' && last) last.only = true;
    else if (isWhen(token) || isWhat(token) || token.kind === 'except') {
      words.push({
        gap: marks[0] === GAP.colon && !marks.includes(GAP.stop) ? GAP.colon : Math.max(GAP.none, ...marks),
        ...token,
      });
      marks = [];
    }
  }
  return words;
}

/** The days that follow "except". None in "Daily 10-5 except Sun 12-5", where Sunday has hours of its own. */
function exceptedBy(words: Word[], except: number): Word[] {
  let end = except + 1;
  while (isWhen(words[end]) && words[end]!.gap < GAP.line) end++;
  const listed = words.slice(except + 1, end);
  const timesFollow = isWhat(words[end]) && words[end]!.gap < GAP.comma;
  const timesGiven = isWhat(words[except - 1]) || (except === 2 && isWhat(words[0]));
  if (!timesFollow || !timesGiven) return listed;
  return listed.slice(
    0,
    Math.max(
      0,
      listed.findLastIndex(({ gap }) => gap === GAP.comma),
    ),
  );
}

/** Hangs each list of exceptions on the word before it. */
function foldExceptions(words: Word[]): Word[] {
  const folded: Word[] = [];
  for (let index = 0; index < words.length; index++) {
    const word = words[index]!;
    if (word.kind === 'except') {
      const [last, except] = [folded.at(-1) ?? refuse('"except" follows nothing'), exceptedBy(words, index)];
      if (!isWhen(words[index + 1]) && words[index + 1]?.kind !== 'closed') refuse('"except" names no days');
      last.except = [...(last.except ?? []), ...except];
      index += except.length;
    } else folded.push(word);
  }
  return folded;
}

/** How many of the words between two heads belong to the earlier. */
function shareOf({ before, after }: Group, between: Word[], next: Word, seasonsLead: boolean): number {
  const hasDays = [...before, ...after].some(isDay);
  if (before.some(isSeason) && (hasDays || !isDay(between[0]))) return 0;
  if (hasDays && seasonsLead) return 0;
  const firstDay = between.findIndex(isDay);
  const gaps = [...between, next]
    // In "closed Mon & Tue Wed 4-9" the bare space parts the days more than the "&".
    .map(({ gap }, index) =>
      gap === GAP.none && isDay(between[index]) && isDay(between[index - 1]) ? GAP.comma : gap,
    )
    .slice(0, hasDays && firstDay >= 0 ? firstDay + 1 : undefined);
  const firmest = Math.max(...gaps);
  const [first, last] = [gaps.indexOf(firmest), gaps.lastIndexOf(firmest)];
  if (first === last || (before.length > 0 && firmest === GAP.line)) return first;
  return !hasDays && last === between.length ? last : refuse('it is unclear which days go with which times');
}

/** "10-4 by appointment" and "by appointment 10-4" are one head. */
function extendsHead({ head }: Group, word: Word): boolean {
  const both = [...head, word];
  return (
    word.gap < GAP.comma &&
    word.gap !== GAP.and &&
    head.length === 1 &&
    both.some(isA('times')) &&
    both.some(isA('appointment'))
  );
}

/** In "1-4, Sat-Sun. Closed August" the dot may end a sentence, and then the times are not for every day. */
function checkDaysAreSure(groups: Group[]): void {
  const lacksDays = ({ before, head, after }: Group): boolean =>
    head.some(isA('times')) && ![...before, ...after].some(isDay);
  const takesBothSides = (group: Group | undefined): boolean =>
    isDay(group?.before[0]) && group!.after.length > 0 && !group!.head.some(isA('times', 'until'));
  if (groups.some((group, index) => lacksDays(group) && takesBothSides(groups[index + 1])))
    refuse('it is unclear which days go with which times');
}

export function groupsOf(tokens: Token[]): Group[] {
  const groups: Group[] = [];
  let between: Word[] = [];
  let seasonsLead = false;
  const words = foldExceptions(wordsOf(tokens));
  for (const [index, word] of words.entries()) {
    const last = groups.at(-1);
    if (isWhen(word)) {
      between.push(word);
      continue;
    }
    if (last) last.after.push(...between.splice(0, shareOf(last, between, word, seasonsLead)));
    if (last && between.length === 0 && extendsHead(last, word)) {
      // "11-5 Sat by appointment Mon" may need one on either day.
      const runsOn = last.after.length > 0 && isWhen(words[index + 1]) && words[index + 1]!.gap < GAP.comma;
      if (runsOn) refuse('it is unclear which days need an appointment');
      last.head.push(word);
    } else {
      seasonsLead ||= between.some(isSeason);
      groups.push({ before: between, head: [word], after: [] });
      between = [];
    }
  }
  const last = groups.at(-1) ?? refuse('they give no times');
  if ([...last.before, ...last.after].some(isDay) && between.some(isA('days', 'monthly', 'dates')))
    refuse('some days have no times');
  last.after.push(...between);
  checkDaysAreSure(groups);
  return groups;
}
