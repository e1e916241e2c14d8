import type { WinerySummary } from '@winery-guide/schemas';
import { isTelling, otherFormOf, phraseOf, wordsOf } from './words';

export type Searchable = Pick<
  WinerySummary,
  'id' | 'name' | 'town' | 'postalCode' | 'tags' | 'wineNames' | 'wineTypes'
>;

/** Where a winery has a word or a whole phrase, as bits. */
export const IN_NAME = 1;
export const IN_PLACE = 2;
export const IN_OFFERING = 4;
export const ANYWHERE = IN_NAME | IN_PLACE | IN_OFFERING;

// Phrases share the index with words, under marks that no word has.
export const exactPhrase = (words: string[]): string => `=${phraseOf(words)}`;
export const loosePhrase = (words: string[]): string => `~${phraseOf(words.filter(isTelling))}`;
export const isWord = (term: string): boolean => !/^[=~]/.test(term);

/** Each word and phrase by which a winery is found, and where it stands. */
export function termsOf(winery: Searchable): Map<string, number> {
  const terms = new Map<string, number>();
  const note = (term: string | undefined, where: number): void => {
    if (term) terms.set(term, (terms.get(term) ?? 0) | where);
  };
  const noteWords = (words: string[], where: number): void => {
    for (const word of words) {
      note(word, where);
      note(otherFormOf(word), where);
    }
  };
  const notePhrase = (words: string[], where: number): void => {
    noteWords(words, where);
    if (words.some(isTelling)) note(loosePhrase(words), where);
  };

  const name = wordsOf(winery.name);
  notePhrase(name, IN_NAME);
  note(exactPhrase(name), IN_NAME);
  notePhrase(wordsOf(winery.town), IN_PLACE);
  notePhrase(wordsOf(winery.postalCode), IN_PLACE);
  for (const offered of [...winery.tags, ...winery.wineTypes.filter((type) => type !== 'other')]) {
    notePhrase(wordsOf(offered), IN_OFFERING);
  }
  noteWords(wordsOf(winery.wineNames.join(' ')), IN_OFFERING);
  return terms;
}
