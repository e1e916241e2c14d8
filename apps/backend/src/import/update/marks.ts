import { hash } from 'node:crypto';

/** The parts of a winery that change as one, each with its fields. A list gives a part if it gives the first. */
export const PROFILE_PARTS = {
  name: ['name'],
  description: ['description'],
  tags: ['tags'],
  phone: ['phone'],
  website: ['website'],
  email: ['email'],
  address: ['address'],
  town: ['town'],
  postalCode: ['postalCode'],
  pin: ['lat', 'lng', 'approximate'],
  status: ['status'],
} as const;

export const ROOM_PARTS = {
  room: ['name'],
  hours: ['hours', 'seasons', 'movingSeasons', 'monthlyDays', 'holidays', 'hoursNote'],
  dates: ['closedDates', 'dateHours'],
  fee: ['feeCents', 'currency'],
  feeNote: ['feeNote'],
} as const;

export const PARTS = { ...PROFILE_PARTS, ...ROOM_PARTS };
export type Part = keyof typeof PARTS;
export type Values = { [Field in (typeof PARTS)[Part][number]]?: unknown };

/** A short hash of each part, or "" for a blank one. Databases and exports hold these, so their making is fixed. */
export type Marks = Partial<Record<Part, string>>;
/** What one list last said of a winery, by the id of the winery and of each room. */
export type Baseline = Record<string, Marks>;
/** By list. */
export type Baselines = Record<string, Baseline>;

export const shortHash = (text: string): string => hash('sha1', text, 'base64url').slice(0, 6);

/** Leaves out what a form or a spreadsheet may change unasked: order, spacing, blanks, and decimals past a metre. */
function canonical(value: unknown): string {
  if (typeof value === 'number') return String(Math.round(value * 1e5));
  if (!value) return '';
  if (typeof value !== 'object') return String(value).replace(/[\s\p{Cc}]+/gu, ' ');
  return Array.isArray(value) ? grouped(value.map(canonical)) : fieldsOf(value, Object.keys(value));
}

function fieldsOf(record: object, fields: readonly string[]): string {
  return grouped(
    fields.map((field) => {
      const text = canonical((record as Record<string, unknown>)[field]);
      return text && `${field}:${text}`;
    }),
  );
}

function grouped(texts: string[]): string {
  const filled = texts.filter(Boolean);
  // A closed day is as good as none.
  return filled.every((text) => /^day:\d+$/.test(text)) ? '' : `(${filled.sort().join()})`;
}

export function partOf<T extends Values>(values: T, part: Part): Partial<T> {
  return Object.fromEntries(PARTS[part].map((field) => [field, values[field]])) as Partial<T>;
}

export function markOf(values: Values, part: Part): string {
  const text = part === 'fee' && values.feeCents == null ? '' : fieldsOf(values, PARTS[part]);
  return text && shortHash(text);
}

/** The marks of those parts that are not blank. */
export function marksOf(values: Values, parts: Partial<typeof PARTS>): Marks {
  const marks: Marks = {};
  for (const part of Object.keys(parts) as Part[]) {
    const mark = markOf(values, part);
    if (mark) marks[part] = mark;
  }
  return marks;
}
