import { wordsOf } from '../search';
import { lengthMistypedAs, mayBeMistyped, withoutDoubles } from './slips';

const LONG_WORDS = new Map(
  Object.entries({ st: 'saint', ste: 'sainte', sta: 'santa', mt: 'mount', ft: 'fort' }),
);
/** Most of the gazetteer's quarter of a million names have nothing to fold or spell out. */
const PLAIN_NAME = new RegExp(`^(?!.*\\b(?:${[...LONG_WORDS.keys()].join('|')})\\b)[a-z -]*$`, 'i');

/** How typed text fits a place's name, best first. */
export const FIT = { exact: 0, firstWords: 1, beginning: 2, laterWords: 3, slip: 4, slipInBeginning: 5 };

export interface Fitting<T> {
  place: T;
  fit: number;
}

/** A name from one of its words on. */
interface Tail<T> {
  place: T;
  key: string;
  /** Where words end in it, if it is the whole name. */
  wordEnds: number[] | undefined;
}

function fullWordsOf(name: string): string[] {
  return wordsOf(name).map((word) => LONG_WORDS.get(word) ?? word);
}

/** Without spaces, since sources and people disagree on "La Fayette" and "Mc Minnville". */
export function placeKey(name: string): string {
  return PLAIN_NAME.test(name) ? name.toLowerCase().replace(/[ -]/g, '') : fullWordsOf(name).join('');
}

/** Finds places by what someone has typed so far. */
export class PlaceNames<T> {
  private readonly tailsByInitial = new Map<string, Tail<T>[]>();
  private readonly wholes: { place: T; key: string; undoubled: string }[] = [];

  add(place: T, names: string[]): void {
    for (const words of [...new Set(names)].map(fullWordsOf)) {
      const wordEnds = words.map((_, index) => words.slice(0, index + 1).join('').length);
      words.forEach((word, index) => {
        const tail = {
          place,
          key: words.slice(index).join(''),
          wordEnds: index === 0 ? wordEnds : undefined,
        };
        if (!this.tailsByInitial.get(word[0]!)?.push(tail)) this.tailsByInitial.set(word[0]!, [tail]);
      });
      this.wholes.push({ place, key: words.join(''), undoubled: withoutDoubles(words.join('')) });
    }
  }

  asTyped(typed: string): Fitting<T>[] {
    const whole = placeKey(typed);
    // "St" may be on its way to Stanley.
    const begun = wordsOf(typed).join('');
    return bestFits(this.tailsByInitial.get(whole.charAt(0)) ?? [], ({ key, wordEnds }) => {
      if (!key.startsWith(whole)) return wordEnds && key.startsWith(begun) ? FIT.beginning : undefined;
      if (!wordEnds) return FIT.laterWords;
      return key === whole ? FIT.exact : wordEnds.includes(whole.length) ? FIT.firstWords : FIT.beginning;
    });
  }

  mistyped(typed: string): Fitting<T>[] {
    const fitOf = fitWithSlip(placeKey(typed));
    const undoubledFitOf = fitWithSlip(withoutDoubles(placeKey(typed)));
    return bestFits(this.wholes, ({ key, undoubled }) => fitOf(key) ?? undoubledFitOf(undoubled));
  }
}

function fitWithSlip(typed: string): (key: string) => number | undefined {
  if (!mayBeMistyped(typed)) return (key) => (key === typed ? FIT.slip : undefined);
  return (key) => {
    const length = lengthMistypedAs(typed, key);
    return length === 0 ? undefined : length === key.length ? FIT.slip : FIT.slipInBeginning;
  };
}

function bestFits<Name extends { place: unknown }>(
  names: Name[],
  fitOf: (name: Name) => number | undefined,
): Fitting<Name['place']>[] {
  const fits = new Map<Name['place'], number>();
  for (const name of names) {
    const fit = fitOf(name);
    if (fit !== undefined) fits.set(name.place, Math.min(fit, fits.get(name.place) ?? fit));
  }
  return [...fits].map(([place, fit]) => ({ place, fit }));
}
