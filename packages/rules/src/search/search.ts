import { queriesOf, type Query, type TypedWord } from './query';
import { ANYWHERE, exactPhrase, IN_NAME, isWord, loosePhrase, termsOf, type Searchable } from './terms';
import { WordList } from './word-list';

export type { Searchable };

/** Matches are listed by rank, the lowest first, and within a rank by distance or name. */
export const SEARCH_RANK = {
  exactName: 0,
  nameButForItsEnding: 1,
  wholeTownTagOrType: 2,
  inName: 3,
  anywhere: 4,
  mistypedInName: 5,
  mistypedAnywhere: 6,
} as const;

const WHERE_BITS = 3;

/** For each winery's number, where it has a word: as typed in the low bits, and allowing slips in the high. */
type Sightings = Uint8Array;

const lettersOf = (word: string): string => [...word].sort().join('');
const keepsLetters = (word: string, typed: string): boolean =>
  word.length > typed.length || lettersOf(word) === lettersOf(typed);

function rankOf(
  number: number,
  within: number,
  needed: Sightings[],
  endings: Sightings[],
): number | undefined {
  let [shared, asTyped] = [~0, true];
  for (const sightings of needed) {
    const where = sightings[number]!;
    if (!((where >> WHERE_BITS) & within)) return undefined;
    shared &= where;
    asTyped &&= (where & within) > 0;
  }
  if (shared & IN_NAME) return SEARCH_RANK.inName;
  const hasEndings = endings.every((sightings) => sightings[number]);
  if (asTyped && hasEndings) return SEARCH_RANK.anywhere;
  if ((shared >> WHERE_BITS) & IN_NAME) return SEARCH_RANK.mistypedInName;
  return hasEndings ? SEARCH_RANK.mistypedAnywhere : undefined;
}

/**
 * Finds wineries by name, town, postal code, tags and wines. Whether one matches, and its rank, never depends
 * on the others, so a device that holds a few wineries agrees with the server that holds them all.
 */
export class WinerySearch {
  private readonly ids: string[] = [];
  private readonly numbers = new Map<string, number>();
  /** A winery's number and where it has the term, packed into one: a map for each term takes several times the room. */
  private readonly mentions = new Map<string, number[]>();
  private readonly words = new WordList();

  constructor(wineries: Iterable<Searchable> = []) {
    for (const winery of wineries) this.add(winery);
  }

  add(winery: Searchable): void {
    const number = this.numberOf(winery.id);
    for (const [term, where] of termsOf(winery)) {
      const mention = (number << WHERE_BITS) | where;
      if (this.mentions.get(term)?.push(mention)) continue;
      this.mentions.set(term, [mention]);
      if (isWord(term)) this.words.add(term);
    }
  }

  /** Takes the winery as it was added. */
  remove(winery: Searchable): void {
    const number = this.numberOf(winery.id);
    for (const [term, where] of termsOf(winery)) {
      const mentions = this.mentions.get(term) ?? [];
      const index = mentions.indexOf((number << WHERE_BITS) | where);
      if (index >= 0) mentions.splice(index, 1);
    }
  }

  /** The rank of each winery that matches, by id. */
  find(text: string): Map<string, number> {
    const ranks = new Map<string, number>();
    const found = (number: number, rank: number | undefined): void => {
      const id = this.ids[number]!;
      if (rank !== undefined && rank < (ranks.get(id) ?? Infinity)) ranks.set(id, rank);
    };
    for (const query of queriesOf(text)) {
      this.findPhrases(query, found);
      const [needed = [], endings = []] = [query.needed, query.endings].map((words) =>
        words.map((word) => this.sightingsOf(word)),
      );
      for (let number = 0; number < this.ids.length; number++) {
        found(number, rankOf(number, query.within, needed, endings));
      }
    }
    return ranks;
  }

  private findPhrases(
    { words, within, endings }: Query,
    found: (number: number, rank: number) => void,
  ): void {
    for (const mention of this.mentions.get(exactPhrase(words)) ?? []) {
      if (mention & within) found(mention >> WHERE_BITS, SEARCH_RANK.exactName);
    }
    for (const mention of this.mentions.get(loosePhrase(words)) ?? []) {
      if (mention & within & IN_NAME) found(mention >> WHERE_BITS, SEARCH_RANK.nameButForItsEnding);
      else if (mention & within && endings.length === 0)
        found(mention >> WHERE_BITS, SEARCH_RANK.wholeTownTagOrType);
    }
  }

  private sightingsOf({ text, unfinished, forgives }: TypedWord): Sightings {
    const sightings = new Uint8Array(this.ids.length);
    const mark = (words: string[], asTyped: boolean): void => {
      for (const word of words) {
        for (const mention of this.mentions.get(word) ?? []) {
          const where = mention & ANYWHERE;
          sightings[mention >> WHERE_BITS]! |= (where << WHERE_BITS) | (asTyped ? where : 0);
        }
      }
    };
    mark(unfinished ? this.words.startingWith(text) : [text], true);
    const meant = forgives === 'nothing' ? [] : this.words.mistypedAs(text);
    mark(
      forgives === 'swaps and omissions' ? meant.filter((word) => keepsLetters(word, text)) : meant,
      false,
    );
    return sightings;
  }

  private numberOf(id: string): number {
    if (!this.numbers.has(id)) this.numbers.set(id, this.ids.push(id) - 1);
    return this.numbers.get(id)!;
  }
}
