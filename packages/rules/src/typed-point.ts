import { pointSchema, type Point } from '@winery-guide/schemas';
import { readDecimal } from './typed-input';

const DEGREES =
  /^([nsew]?) ?([-−+]?[\d.,]+) ?(?:[°º] ?(?:([\d.,]+) ?['′’] ?(?:([\d.,]+) ?(?:["″”]|''))?)?)? ?([nsew]?)$/i;
const BETWEEN_HALVES = /; ?|, | (?=-?\d+\.)|(?<=\.\d+),|(?<=\d.?[NS]) /;
// Maps apps copy coordinates inside brackets, or with invisible marks of writing direction.
const WRAPPING = /[()\u200e\u200f\u202a-\u202e]/g;

/** "-76.87", "-76,87", "76.87° W" or 76°52'12"W. */
function readDegrees(typed: string, halves: string): number | undefined {
  const [, before = '', whole = '', minutes = '0', seconds = '0', after = ''] =
    DEGREES.exec(typed.replace('–', '-')) ?? [];
  const half = (before + after).toUpperCase();
  const [degrees = NaN, ...parts] = [whole, minutes, seconds].map((part) => readDecimal(part) ?? NaN);
  if (!halves.includes(half) || parts.some((part) => part >= 60)) return undefined;
  const size = parts.reduce((sum, part, index) => sum + part / 60 ** (index + 1), Math.abs(degrees));
  return /^[-−]/.test(whole) || half === halves[1] ? -size : size;
}

export function readLatLng(lat = '', lng = ''): Point | undefined {
  return pointSchema.safeParse({ lat: readDegrees(lat, 'NS'), lng: readDegrees(lng, 'EW') }).data;
}

/** Latitude, then longitude: "42.38, -76.87", "42.38° N, 76.87° W" or 42°22'48"N 76°52'12"W. */
export function readPoint(typed: string): Point | undefined {
  const pair = typed.replace(WRAPPING, '').replace(/\s+/g, ' ').trim().split(BETWEEN_HALVES, 3);
  return pair.length === 2 ? readLatLng(pair[0], pair[1]) : undefined;
}

/** Five decimals are about a metre. */
export function writePoint({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
