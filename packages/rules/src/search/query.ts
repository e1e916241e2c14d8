import { ANYWHERE, IN_NAME, IN_PLACE } from './terms';
import { WordList } from './word-list';
import { goesWithoutSaying, isTelling, NAME_ENDINGS, wordsOf } from './words';

// Together these keep the costliest query near the cost of an ordinary typo.
const MOST_WORDS = 6;
const MOST_MISTYPED_LETTERS = 24;

const SHORTEST_ABBREVIATION = 3;
const SHORTEST_LONE_SLIP = 5;
const SHORTEST_MISTYPED_ENDING = 5;

const STATE_AT_END = new RegExp(
  ` (?:${
    'a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|' +
    'w[aivy]|bc|ns|on|qc|alabama|alaska|arizona|arkansas|california|colorado|connecticut|delaware|florida|georgia|' +
    'hawaii|idaho|illinois|indiana|iowa|kansas|kentucky|louisiana|maine|maryland|massachusetts|michigan|' +
    'minnesota|mississippi|missouri|montana|nebraska|nevada|new (?:hampshire|jersey|mexico|york)|' +
    '(?:north|south) (?:carolina|dakota)|ohio|oklahoma|oregon|pennsylvania|rhode island|tennessee|texas|utah|' +
    'vermont|(?:west )?virginia|washington|wisconsin|wyoming|british columbia|nova scotia|ontario|quebec'
  })(?: \\d+)?(?: usa?)?$`,
);

const endings = new WordList();
NAME_ENDINGS.forEach((word) => endings.add(word));

export interface TypedWord {
  text: string;
  /** It may be only the beginning of a word. */
  unfinished: boolean;
  forgives: 'any slip' | 'swaps and omissions' | 'nothing';
}

/** One way to take what was typed. */
export interface Query {
  /** All that was typed, for comparing with whole names. */
  words: string[];
  /** The words that a winery must have, and where. */
  needed: TypedWord[];
  within: number;
  /** Such as "cellars". A winery that lacks one must have the needed words in its name. */
  endings: TypedWord[];
}

function mayBeAnEnding({ text, unfinished }: TypedWord): boolean {
  const mistyped = (ending: string): boolean =>
    ending.length > SHORTEST_MISTYPED_ENDING && ending[0] === text[0];
  return (unfinished && endings.startingWith(text).length > 0) || endings.mistypedAs(text).some(mistyped);
}

function queryOf(words: string[], within: number): Query {
  let letters = 0;
  const said = words.filter((word) => !goesWithoutSaying(word));
  const typed = [...new Set(said.length > 0 ? said : words)].slice(0, MOST_WORDS).map((text): TypedWord => ({
    text,
    unfinished: text.length >= SHORTEST_ABBREVIATION || words.indexOf(text) === words.length - 1,
    forgives: isTelling(text) && (letters += text.length) <= MOST_MISTYPED_LETTERS ? 'any slip' : 'nothing',
  }));
  const telling = typed.filter(
    (word, index) =>
      isTelling(word.text) && !(index > 0 && word.text === words.at(-1) && mayBeAnEnding(word)),
  );
  const needed = telling.length > 0 ? telling : typed;
  // A short word on its own is one letter away from too many others: rose, ross, rise, nose.
  const [first] = telling;
  if (first && telling.length === 1 && first.text.length < SHORTEST_LONE_SLIP)
    first.forgives = 'swaps and omissions';
  return { words, needed, within, endings: typed.filter((word) => !needed.includes(word)) };
}

/** The text as it stands and, as wineries are not listed by state, also without the "NY" of "Lodi, NY". */
export function queriesOf(text: string): Query[] {
  const [beforeComma = '', afterComma] = text.split(',');
  const folded = wordsOf(text).join(' ');
  const queries = [queryOf(wordsOf(text), ANYWHERE)];
  if (afterComma?.trim()) queries.push(queryOf(wordsOf(beforeComma), IN_NAME | IN_PLACE));
  else if (STATE_AT_END.test(folded))
    queries.push(queryOf(wordsOf(folded.replace(STATE_AT_END, '')), IN_PLACE));
  return queries.filter(({ needed }) => needed.length > 0);
}
