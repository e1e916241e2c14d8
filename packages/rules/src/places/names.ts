import { wordsOf } from '../search';

const LONG_WORDS = new Map(
  Object.entries({ st: 'saint', ste: 'sainte', sta: 'santa', mt: 'mount', ft: 'fort' }),
);
/** A shorter name is one letter away from too many others. */
const FORGIVABLE = /^\D{5,30}$/;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** How typed text fits a place's name, best first. */
export const FIT = { exact: 0, firstWords: 1, beginning: 2, laterWords: 3, slip: 4, slipInBeginning: 5 };

export interface Fitting<T> {
  place: T;
  fit: number;
}

interface Spelling {
  key: string;
  laterWordStarts: number[];
  undoubled: string;
}

function fullWordsOf(name: string): string[] {
  return wordsOf(name).map((word) => LONG_WORDS.get(word) ?? word);
}

/** Without spaces, since sources and people disagree on "La Fayette" and "Mc Minnville". */
export function placeKey(name: string): string {
  return fullWordsOf(name).join('');
}

/** Every text that is one wrong, missing, extra or swapped character away. */
export function oneSlipFrom(key: string, characters: string): string[] {
  const slips = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const [before, after] = [key.slice(0, at), key.slice(at + 1)];
    slips.add(before + after).add(before + after.charAt(0) + key.charAt(at) + after.slice(1));
    for (const character of characters) {
      slips.add(before + character + after).add(before + character + key.slice(at));
    }
  }
  slips.delete(key);
  return [...slips];
}

/** The keys of the names that may have been meant instead. */
export function keysMistypedAs(key: string): string[] {
  return FORGIVABLE.test(key) ? oneSlipFrom(key, LETTERS) : [];
}

/** Few people know which letters of Willamette come twice. */
function withoutDoubles(key: string): string {
  return key.replace(/(\D)\1/g, '$1');
}

function spellingOf(name: string): Spelling {
  const words = fullWordsOf(name);
  const laterWordStarts = words.slice(1).map((_, index) => words.slice(0, index + 1).join('').length);
  const key = words.join('');
  return { key, laterWordStarts, undoubled: withoutDoubles(key) };
}

function fitAsTyped(typed: string): (spelling: Spelling) => number | undefined {
  const whole = placeKey(typed);
  // "St" may be on its way to Stanley.
  const begun = wordsOf(typed).join('');
  return ({ key, laterWordStarts }) => {
    if (key === whole) return FIT.exact;
    if (key.startsWith(whole) && laterWordStarts.includes(whole.length)) return FIT.firstWords;
    if (key.startsWith(whole) || key.startsWith(begun)) return FIT.beginning;
    return laterWordStarts.some((start) => key.startsWith(whole, start)) ? FIT.laterWords : undefined;
  };
}

function fitWithSlip(typed: string): (spelling: Spelling) => number | undefined {
  const key = withoutDoubles(placeKey(typed));
  const meant = new Set([key, ...keysMistypedAs(key)]);
  const ends = [key.length - 1, key.length, key.length + 1];
  return ({ undoubled }) => {
    if (meant.has(undoubled)) return FIT.slip;
    return ends.some((end) => meant.has(undoubled.slice(0, end))) ? FIT.slipInBeginning : undefined;
  };
}

/** Finds places by what someone has typed so far. */
export class PlaceNames<T> {
  private readonly spellings: (Spelling & { place: T })[] = [];

  add(place: T, names: string[]): void {
    for (const name of new Set(names)) this.spellings.push({ ...spellingOf(name), place });
  }

  asTyped(typed: string): Fitting<T>[] {
    return placeKey(typed) ? this.fitting(fitAsTyped(typed)) : [];
  }

  /** Forgives a slip when nothing fits as typed. */
  find(typed: string): Fitting<T>[] {
    const found = this.asTyped(typed);
    return found.length > 0 || !placeKey(typed) ? found : this.fitting(fitWithSlip(typed));
  }

  private fitting(fitOf: (spelling: Spelling) => number | undefined): Fitting<T>[] {
    const fits = new Map<T, number>();
    for (const spelling of this.spellings) {
      const fit = fitOf(spelling);
      if (fit !== undefined) fits.set(spelling.place, Math.min(fit, fits.get(spelling.place) ?? fit));
    }
    return [...fits].map(([place, fit]) => ({ place, fit }));
  }
}
