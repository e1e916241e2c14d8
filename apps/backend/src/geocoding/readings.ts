import { foldText } from '@winery-guide/rules';
import { areasNamed, liesIn, type Area } from './areas';

/** One way to understand a typed place. "New York" has two: a town, and a state with no town. */
export interface Reading {
  /** What may be the town, likeliest first. Empty when only an area or a postal code was typed. */
  towns: string[];
  area?: Area;
  postalCode?: string;
  /** What follows the town, and may name a district around it: "Dundee, Yates County". */
  within?: string;
}

/** The words between two commas. */
type Part = string[];

const LONGEST_NAME_WORDS = 6;
const MOST_WORDS = 40;
const IN_BRACKETS = /\([^()]*\)/;
// As folded: 14841, 14841 9617, l0s 1j0, 5050 280.
const POSTAL_CODE_AT_END = /(?:^| )(\d{4,5} \d{3,4}|[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]|\d{4,9})$/;

function withoutLast(parts: Part[], words: number): Part[] {
  return [...parts.slice(0, -1), (parts.at(-1) ?? []).slice(0, -words)].filter((part) => part.length > 0);
}

function narrower(area: Area, within: Area | undefined): boolean {
  return !within || (within.region === undefined && area.region !== undefined && liesIn(area, within));
}

function* townReadings(parts: Part[], known: Omit<Reading, 'towns'>): Generator<Reading> {
  const last = parts.at(-1) ?? [];
  const [town, within] = parts.slice(-2).map((part) => part.join(' '));
  if (town && within && !/\d/.test(town + within)) {
    // "Neustadt (Hessen)" is one name.
    yield { ...known, towns: [`${town} ${within}`] };
    yield { ...known, towns: [town], within };
  }

  const qualified = Boolean(known.area ?? known.postalCode);
  // With a state or postal code to check against, the town may be followed by its county.
  const towns = (qualified ? parts : parts.slice(-1)).map((part) => part.join(' '));
  if (qualified && /^\d/.test(last[0] ?? '')) {
    // A street and a town with no comma between them.
    for (let start = 2; start < last.length; start++) towns.push(last.slice(start).join(' '));
  }
  yield { ...known, towns };

  // Much of Europe writes the postal code first: "21200 Beaune".
  const codeFirst = /^(?:[a-z]{1,2} )?(\d{4,5}(?: \d{3,4})?) (\D+)$/.exec(last.join(' '));
  if (codeFirst?.[2] && !known.postalCode)
    yield { ...known, towns: [codeFirst[2]], postalCode: codeFirst[1] };
}

function* readingsOfParts(parts: Part[], known: Omit<Reading, 'towns'>): Generator<Reading> {
  const last = parts.at(-1) ?? [];
  const code = known.postalCode ? undefined : POSTAL_CODE_AT_END.exec(last.join(' '))?.[1];
  if (code) {
    yield* readingsOfParts(withoutLast(parts, code.split(' ').length), { ...known, postalCode: code });
    return;
  }
  const stripped: Reading[] = [];
  for (let words = Math.min(LONGEST_NAME_WORDS, last.length); words > 0; words--) {
    for (const area of areasNamed(last.slice(-words).join(' '))) {
      if (narrower(area, known.area))
        stripped.push(...readingsOfParts(withoutLast(parts, words), { ...known, area }));
    }
  }
  // Alone or after other words, as in "Port Washington", an area's name is first tried as a town's.
  const isArea = areasNamed(last.join(' ')).some((area) => narrower(area, known.area));
  const previous = parts.at(-2)?.join(' ');
  if (!isArea || (!previous && !known.postalCode)) {
    yield* townReadings(parts, known);
    yield* stripped;
    return;
  }
  yield* stripped;
  // After a street, Oregon may be the town in Ohio. After a town it is the state.
  if (!previous || /^\d+\w* \D/.test(previous)) yield* townReadings(parts, known);
}

function readingsOfText(query: string): Reading[] {
  const parts = query
    .split(/[,;\n()]/)
    .map(foldText)
    .filter(Boolean)
    .map((part) => part.split(' '));
  return parts.flat().length > MOST_WORDS ? [] : [...readingsOfParts(parts, {})];
}

/** The ways to read a town, postal code or whole address, likeliest first. */
export function readingsOf(query: string): Reading[] {
  const [aside] = IN_BRACKETS.exec(query) ?? [];
  if (!aside) return readingsOfText(query);
  // It may be a state or part of the name, but is never the town: "Zell (Mosel)" is not in Mosul.
  const heeded = readingsOfText(query).map((reading) => ({
    ...reading,
    towns: reading.towns.filter((town) => town !== foldText(aside)),
  }));
  return [...heeded, ...readingsOfText(query.replace(aside, ''))];
}
