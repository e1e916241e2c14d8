import { foldText } from './fold';

export interface Street {
  /** Such as "9749" or "12a"; empty where the address has none. */
  number: string;
  /** The same however the street is written: "route 414", "county 8", "w lake rd". Empty for no street. */
  key: string;
}

const PO_BOX =
  /\b(?:(?:g?p\.? ?o\.?|post office) ?(?:box|b\b\.?|drawer)|box|private bag|postfach)[ #]*(?:no\.? ?)?(?:\d+[a-z]?|[a-z])\b/gi;
const UNIT = /(?:\b(?:suite|ste|unit|bldg|building|apt)\b\.? ?#?|#) ?(?:\w*\d[\w-]*|[a-z])\b/gi;
const LEADING_NUMBER = /^(\d+[a-z]?)(?: \d+[a-z]?)* (.+)$/;
const TRAILING_NUMBER = /^(.+?) (\d+(?: ?[a-z])?)(?: \d+[a-z]?)?$/;
const ROUTE =
  /^(?:[nsew] )?((?:(?:state|county|route|rte|hwy|new york|nys|u s|i|[a-z]{2})(?![a-z]) ?){1,4})(\d{1,4}[a-z]?)(?: [nsew])?$/;

const SHORT_FORMS = new Map(
  `north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw, street st, saint st,
  road rd, avenue ave, av ave, drive dr, lane ln, boulevard blvd, court ct, place pl, trail trl, highway hwy,
  parkway pkwy, turnpike tpke, circle cir, terrace ter, square sq, mount mt, fort ft, strasse str, straße str`
    .split(/,\s+/)
    .map((pair) => pair.split(' ') as [string, string]),
);
const COMMON_WORDS = new Set([...SHORT_FORMS.values(), 'route', 'county', 'the']);

/** A PO box tells where letters go, and nothing of where the door is. */
export function withoutPoBox(address: string): string {
  const rest = address.replace(PO_BOX, '');
  if (rest === address) return address;
  return rest.replace(/\(\s*\)|,\s*(?=,)/g, '').replace(/^[\s,;/-]+|[\s,;/-]+$/g, '');
}

function shortened(line: string): string {
  return foldText(line)
    .replace(/(?<=\p{L})(?:strasse|straße|str)(?= |$)/gu, ' str')
    .replace(/\S+/g, (word) => SHORT_FORMS.get(word) ?? word);
}

function keyOf(street: string): string {
  const [, kind = '', number] = ROUTE.exec(street) ?? [];
  if (!number) return street;
  return `${/^(county|co r|cr)/.test(kind) ? 'county' : 'route'} ${number}`;
}

/** The house number and street of an address, of a street's bare name, or of a road's number. */
export function readStreet(address: string): Street {
  const lines = withoutPoBox(address).replace(UNIT, '').split(/[,\n]/).map(shortened).filter(Boolean);
  // The street may follow the name of an estate, or a number with a comma of its own.
  if (/^\d+[a-z]?$/.test(lines[0] ?? '')) lines.splice(0, 2, lines.slice(0, 2).join(' '));
  const line = lines.slice(0, 2).find((text) => /^\d{1,5}[a-z]? \S+ \S/.test(text)) ?? lines[0] ?? '';
  const leading = LEADING_NUMBER.exec(line);
  if (leading) return { number: leading[1]!, key: keyOf(leading[2]!) };
  const trailing = ROUTE.test(line) ? null : TRAILING_NUMBER.exec(line);
  return trailing
    ? { number: trailing[2]!.replace(' ', ''), key: trailing[1]! }
    : { number: '', key: keyOf(line) };
}

/** Whether two addresses are surely not one door. People leave out "North" and "Road", and the number too. */
export function streetsDiffer(one: Street, other: Street): boolean {
  const nameOf = ({ key }: Street): string => key.split(' ').find((word) => !COMMON_WORDS.has(word)) ?? '';
  const differ = (a: string, b: string): boolean => a !== '' && b !== '' && a !== b;
  return differ(one.number, other.number) || differ(nameOf(one), nameOf(other));
}
