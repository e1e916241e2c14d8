import { foldText } from '../fold';

const SHORT_WORDS = /\b(?:st|ste|sta|mt|ft)\b/g;
const LONG_WORDS: Record<string, string> = {
  st: 'saint',
  ste: 'sainte',
  sta: 'santa',
  mt: 'mount',
  ft: 'fort',
};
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
}

function wordsOf(name: string): string[] {
  return foldText(name)
    .replace(SHORT_WORDS, (word) => LONG_WORDS[word] ?? word)
    .split(' ');
}

/** Without spaces, since sources and people disagree on "La Fayette" and "Mc Minnville". */
export function placeKey(name: string): string {
  return wordsOf(name).join('');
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
export function keysMistypedAs(typed: string): string[] {
  const key = placeKey(typed);
  return FORGIVABLE.test(key) ? oneSlipFrom(key, LETTERS) : [];
}

function spellingOf(name: string): Spelling {
  const words = wordsOf(name);
  const laterWordStarts = words.slice(1).map((_, index) => words.slice(0, index + 1).join('').length);
  return { key: words.join(''), laterWordStarts };
}

function fitTo(typed: string): (spelling: Spelling) => number {
  const whole = placeKey(typed);
  // "St" may be on its way to Stanley.
  const begun = foldText(typed).replaceAll(' ', '');
  const slips = new Set(keysMistypedAs(typed));
  const slipLengths = slips.size > 0 ? [whole.length - 1, whole.length, whole.length + 1] : [];
  return ({ key, laterWordStarts }) => {
    if (key === whole) return FIT.exact;
    if (key.startsWith(whole) && laterWordStarts.includes(whole.length)) return FIT.firstWords;
    if (key.startsWith(whole) || key.startsWith(begun)) return FIT.beginning;
    if (laterWordStarts.some((start) => key.startsWith(whole, start))) return FIT.laterWords;
    if (slips.has(key)) return FIT.slip;
    return slipLengths.some((length) => slips.has(key.slice(0, length))) ? FIT.slipInBeginning : Infinity;
  };
}

/** Finds places by what someone has typed so far, forgiving a slip. */
export class PlaceNames<T> {
  private readonly spellings: (Spelling & { place: T })[] = [];

  add(place: T, names: string[]): void {
    for (const name of new Set(names)) this.spellings.push({ ...spellingOf(name), place });
  }

  /** In the order added. Slips count only when nothing fits as typed. */
  find(typed: string): Fitting<T>[] {
    if (!placeKey(typed)) return [];
    const fitOf = fitTo(typed);
    const fits = new Map<T, number>();
    for (const spelling of this.spellings) {
      const fit = fitOf(spelling);
      if (fit < Infinity) fits.set(spelling.place, Math.min(fit, fits.get(spelling.place) ?? fit));
    }
    const found = [...fits].map(([place, fit]) => ({ place, fit }));
    const asTyped = found.filter(({ fit }) => fit < FIT.slip);
    return asTyped.length > 0 ? asTyped : found;
  }
}
