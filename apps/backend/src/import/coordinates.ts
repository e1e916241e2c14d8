import { readDecimal } from '@winery-guide/rules';
import { pointSchema, type Point } from '@winery-guide/schemas';
import type { Cells } from './sheet';

const DEGREES =
  /^([nsew]?) ?([-−+]?[\d.,]+) ?(?:[°º] ?(?:([\d.,]+) ?['′’] ?(?:([\d.,]+) ?(?:["″”]|''))?)?)? ?([nsew]?)$/i;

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

/** A row's coordinates: undefined when it gives none, null when they cannot be read. */
export function readCoordinates({ lat, lng, coordinates }: Cells): Point | null | undefined {
  const pair =
    lat || lng ? [lat, lng] : coordinates?.split(/; ?|, | (?=-?\d+\.)|(?<=\.\d+),|(?<=\d.?[NS]) /, 3);
  if (!pair) return undefined;
  const point = { lat: readDegrees(pair[0] ?? '', 'NS'), lng: readDegrees(pair[1] ?? '', 'EW') };
  // Geocoding tools write 0, 0 for an address that they could not find.
  if (point.lat === 0 && point.lng === 0) return undefined;
  return (pair.length === 2 && pointSchema.safeParse(point).data) || null;
}
