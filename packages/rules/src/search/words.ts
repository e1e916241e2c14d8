import { foldText } from '../fold';

const setOf = (words: string): Set<string> => new Set(words.split(' '));

const JOINING_WORDS = setOf('the and n of at in near llc inc ltd');
/** True of every winery, whatever its name. */
const TRADE_WORDS = setOf('wine wines winery wineries tasting room rooms');
/** How names end, which people seldom remember. */
export const NAME_ENDINGS = new Set([
  ...TRADE_WORDS,
  ...setOf('vineyard vineyards cellar cellars estate estates vintners company co family'),
]);

const SHORT_FORMS = (
  'saint:st sainte:ste mount:mt mountain:mtn fort:ft brothers:bros doctor:dr company:co favourite:favorite ' +
  'one:1 two:2 three:3 four:4 five:5 six:6 seven:7 eight:8 nine:9 ten:10'
)
  .split(' ')
  .map((pair) => pair.split(':') as [long: string, short: string]);
const SHORTENED = new Map(SHORT_FORMS);
const OTHER_FORM = new Map([...SHORT_FORMS, ...SHORT_FORMS.map(([long, short]) => [short, long] as const)]);

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };
const ZIP_PLUS_FOUR = /\b(\d{5})-\d{1,4}\b/;

export function wordsOf(text: string): string[] {
  return foldText(text.replace(ZIP_PLUS_FOUR, '$1'))
    .replace(/[ßæœøłđ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(' ')
    .filter(Boolean);
}

export function goesWithoutSaying(word: string): boolean {
  return JOINING_WORDS.has(word) || TRADE_WORDS.has(word);
}

export function isTelling(word: string): boolean {
  return !JOINING_WORDS.has(word) && !NAME_ENDINGS.has(word);
}

/** "st" for "saint", and "saint" for "st". */
export function otherFormOf(word: string): string | undefined {
  return OTHER_FORM.get(word);
}

/** The same for "The Owl & Ladder" and "owl and ladder", and for "St. Clair" and "Saintclair". */
export function phraseOf(words: string[]): string {
  return words.map((word) => (JOINING_WORDS.has(word) ? '' : (SHORTENED.get(word) ?? word))).join('');
}
