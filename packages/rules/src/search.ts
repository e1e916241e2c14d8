import type { WinerySummary } from '@winery-guide/schemas';
import Fuse from 'fuse.js/basic';
import { foldText } from './fold';

export type Searchable = Pick<WinerySummary, 'id' | 'name' | 'town' | 'tags' | 'wineNames'>;

/** A lower cost is a better match: by where the word stands, then by how exactly it was typed. */
const FIELD_COST = { name: 0, town: 1, tag: 1, wine: 2 };
const FIELD_COSTS = Math.max(...Object.values(FIELD_COST)) + 1;
const PREFIX_COST = 0.5;
const TYPO_COST = 4;
const SHORTEST_TYPO = 4;
const MOST_QUERY_WORDS = 6;
const FUZZY = { threshold: 0.3, distance: 20, ignoreFieldNorm: true, includeScore: true, shouldSort: false };

interface Shelf {
  words: string[];
  fuse: Fuse<string>;
}

function wordsOf(texts: string[]): string[] {
  return foldText(texts.join(' ')).split(' ').filter(Boolean);
}

function costsOf({ name, town, tags, wineNames }: Searchable): Map<string, number> {
  const costed = (texts: string[], cost: number): [string, number][] =>
    wordsOf(texts).map((word) => [word, cost]);
  // Later entries win, so the cheapest fields come last.
  return new Map([
    ...costed(wineNames, FIELD_COST.wine),
    ...costed(tags, FIELD_COST.tag),
    ...costed([town], FIELD_COST.town),
    ...costed([name], FIELD_COST.name),
  ]);
}

/**
 * Finds wineries by name, town, tags and wine names, forgiving typos and accents. Fuse compares a typed
 * word with the distinct words, shelved by first letter, which are far fewer than the wines.
 */
export class WinerySearch {
  private readonly ids: string[] = [];
  private readonly numbers = new Map<string, number>();
  /** A winery's number and the cost of its field, packed into one: a map for each word takes several times the room. */
  private readonly mentionsByWord = new Map<string, number[]>();
  private readonly shelves = new Map<string, Shelf>();

  constructor(wineries: Iterable<Searchable> = []) {
    for (const winery of wineries) this.add(winery);
  }

  add(winery: Searchable): void {
    const number = this.numberOf(winery.id);
    for (const [word, cost] of costsOf(winery)) this.mentionsOf(word).push(number * FIELD_COSTS + cost);
  }

  /** Takes the winery as it was added. */
  remove(winery: Searchable): void {
    const number = this.numberOf(winery.id);
    for (const [word, cost] of costsOf(winery)) {
      const mentions = this.mentionsOf(word);
      const index = mentions.indexOf(number * FIELD_COSTS + cost);
      if (index >= 0) mentions.splice(index, 1);
    }
  }

  /** The cost of each winery, by id, that matches every word of the query. */
  find(query: string): Map<string, number> {
    const [first = new Map<string, number>(), ...others] = wordsOf([query])
      .slice(0, MOST_QUERY_WORDS)
      .map((typed) => this.findWord(typed));
    for (const matches of others) {
      for (const [id, cost] of first) {
        const more = matches.get(id);
        if (more === undefined) first.delete(id);
        else first.set(id, cost + more);
      }
    }
    return first;
  }

  private findWord(typed: string): Map<string, number> {
    const matches = new Map<string, number>();
    const collect = (word: string, wordCost: number): void => {
      for (const mention of this.mentionsOf(word)) {
        const id = this.ids[Math.floor(mention / FIELD_COSTS)]!;
        matches.set(id, Math.min(matches.get(id) ?? Infinity, wordCost + (mention % FIELD_COSTS)));
      }
    };
    const collectTypos = ({ fuse }: Shelf): void => {
      for (const { item, score = 0 } of fuse.search(typed)) collect(item, TYPO_COST + score);
    };

    const shelf = this.shelves.get(typed.charAt(0));
    for (const word of shelf?.words ?? []) {
      if (word.startsWith(typed)) collect(word, word === typed ? 0 : PREFIX_COST);
    }
    // A short word is one letter away from too many others to doubt it when it matches as typed.
    const doubtful = typed.length > SHORTEST_TYPO || (typed.length === SHORTEST_TYPO && matches.size === 0);
    if (!doubtful || /\d/.test(typed)) return matches;
    if (shelf) collectTypos(shelf);
    if (matches.size === 0) this.shelves.forEach(collectTypos);
    return matches;
  }

  private numberOf(id: string): number {
    if (!this.numbers.has(id)) this.numbers.set(id, this.ids.push(id) - 1);
    return this.numbers.get(id)!;
  }

  private mentionsOf(word: string): number[] {
    let mentions = this.mentionsByWord.get(word);
    if (mentions) return mentions;
    this.mentionsByWord.set(word, (mentions = []));
    const shelf = this.shelves.get(word.charAt(0)) ?? { words: [], fuse: new Fuse<string>([], FUZZY) };
    this.shelves.set(word.charAt(0), shelf);
    shelf.words.push(word);
    shelf.fuse.add(word);
    return mentions;
  }
}
