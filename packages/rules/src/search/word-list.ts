import Fuse from 'fuse.js/basic';

const SHORTEST_SWAP = 3;
const SHORTEST_SLIP = 4;
/** Shorter words rhyme with too many others: pines, vines, wines. */
const SHORTEST_WITH_WRONG_START = 6;
/** From this length, what was typed may be a mistyped beginning of a word. */
const SHORTEST_MISTYPED_START = 7;
/** Fuse's time grows with the square of a word's length. */
const LONGEST_SLIP = 20;
// One wrong, missing or extra letter in four.
const FUZZY = { threshold: 0.27, distance: 100, shouldSort: false };

interface Shelf {
  words: string[];
  fuse?: Fuse<string>;
}

function withLettersSwapped(typed: string): string[] {
  return Array.from(
    { length: typed.length - 1 },
    (_, at) => typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2),
  );
}

/** Distinct folded words, shelved by first letter so that Fuse compares a typed word with few of them. */
export class WordList {
  private readonly words = new Set<string>();
  private readonly shelves = new Map<string, Shelf>();

  add(word: string): void {
    if (this.words.has(word)) return;
    this.words.add(word);
    const shelf = this.shelves.get(word.charAt(0)) ?? { words: [] };
    this.shelves.set(word.charAt(0), shelf);
    shelf.words.push(word);
    shelf.fuse?.add(word);
  }

  startingWith(typed: string): string[] {
    return this.shelves.get(typed.charAt(0))?.words.filter((word) => word.startsWith(typed)) ?? [];
  }

  /** The words that were probably meant, if what was typed has letters swapped, wrong, missing or extra. */
  mistypedAs(typed: string): string[] {
    if (typed.length < SHORTEST_SWAP || typed.length > LONGEST_SLIP || /\d/.test(typed)) return [];
    // Fuse counts a swap as two slips, and a slip in the first letter is on another shelf.
    const swapped = withLettersSwapped(typed).flatMap((start) =>
      typed.length > SHORTEST_SLIP ? this.startingWith(start) : start,
    );
    const respelt = [...swapped, ...this.withAnotherStart(typed)].filter((word) => this.words.has(word));
    return [...new Set([...respelt, ...this.closeTo(typed)])];
  }

  private withAnotherStart(typed: string): string[] {
    if (typed.length < SHORTEST_SLIP) return [];
    const starts = ['', ...this.shelves.keys()];
    const rests = typed.length < SHORTEST_WITH_WRONG_START ? [typed] : [typed, typed.slice(1)];
    return rests.flatMap((rest) => starts.map((start) => start + rest));
  }

  private closeTo(typed: string): string[] {
    const shelf = this.shelves.get(typed.charAt(0));
    if (!shelf || typed.length < SHORTEST_SLIP) return [];
    shelf.fuse ??= new Fuse([...shelf.words], FUZZY);
    return shelf.fuse
      .search(typed)
      .map(({ item }) => item)
      .filter((word) => typed.length >= SHORTEST_MISTYPED_START || endsWithIt(word, typed));
  }
}

/** Fuse also matches a word's beginning alone, as "ross" of "rossi" for "rose". */
function endsWithIt(word: string, typed: string): boolean {
  return word.length <= typed.length || (word.length === typed.length + 1 && word.at(-1) === typed.at(-1));
}
