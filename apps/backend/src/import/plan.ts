import type { Winery } from '@winery-guide/schemas';
import { timezoneAt } from '../geocoding';
import { importKeyOf, WineryRegister, type Identity } from './identity';
import { namesOnePlace, pinFromAddress, pinFromCoordinates, typedPlaceOf, type Atlas, type Pin } from './pin';
import { nameOf, profileOf, type Profile } from './profile';
import type { Progress } from './progress';
import { quoted } from '../quoted';
import { roomsOf, type Room } from './room';
import type { Cells, Row } from './sheet';
import { nearestKmAmong, straysAmong } from './strays';

export interface PlannedWinery extends Profile, Pick<Winery, 'lat' | 'lng' | 'approximate' | 'timezone'> {
  importKey: string;
  rooms: Room[];
}

export interface Remark {
  line: number;
  /** The row is left out, is in the guide already, or is imported without some of its cells. */
  kind: 'skipped' | 'known' | 'warning';
  cause: string;
}

export interface Plan {
  wineries: PlannedWinery[];
  remarks: Remark[];
}

interface NamedRow extends Row {
  name: string;
  /** What is wrong with its coordinates. */
  fault?: string;
}

interface Accepted extends NamedRow {
  pin: Pin;
  identity: Identity;
}

const IN_THE_GUIDE = 'in the guide';
// What a repeated row may add to the first. Its place would not fit the first one's pin.
const FILLABLE: (keyof Cells)[] = ['phone', 'website', 'tags', 'description', 'fee', 'hours'];

function plannedWineryOf(
  { name, cells, pin, identity, fault }: Accepted,
  warn: (cause: string) => void,
): PlannedWinery {
  if (fault) warn(`${fault}; placed by its address`);
  const { lat, lng, approximate, country } = pin;
  return {
    ...profileOf(name, cells, pin, warn),
    lat,
    lng,
    approximate,
    timezone: timezoneAt(pin),
    importKey: importKeyOf(identity),
    rooms: roomsOf(cells, country, warn),
  };
}

/** Works out what rows would add to a guide that holds the `known` wineries. Nothing is written. */
export async function planImport(
  rows: Row[],
  known: Identity[],
  atlas: Atlas,
  progress: Progress,
): Promise<Plan> {
  const remarks: Remark[] = [];
  const accepted: Accepted[] = [];
  const register = new WineryRegister<Accepted | typeof IN_THE_GUIDE>();
  for (const identity of known) register.add(identity, IN_THE_GUIDE);

  let placed = 0;
  const settle = (line: number, remark?: Omit<Remark, 'line'>): void => {
    if (remark) remarks.push({ line, ...remark });
    progress('Placing', ++placed, rows.length);
  };
  const skip = (line: number, cause: string): void => settle(line, { kind: 'skipped', cause });

  const repeat = ({ line, name, cells }: NamedRow, first: Accepted | typeof IN_THE_GUIDE): void => {
    if (first === IN_THE_GUIDE)
      return settle(line, { kind: 'known', cause: `${quoted(name)} is already in the guide` });
    for (const column of FILLABLE) first.cells[column] ??= cells[column];
    skip(line, `${quoted(name)} repeats line ${first.line}`);
  };

  const accept = (row: NamedRow, pin: Pin, lookedUp?: string): void => {
    const identity = { ...pin, name: row.name, address: row.cells.address ?? '', lookedUp };
    const first = register.find(identity);
    if (first) return repeat(row, first);
    const entry = { ...row, cells: { ...row.cells }, pin, identity };
    register.add(identity, entry);
    accepted.push(entry);
    settle(row.line);
  };

  const lookUp = async (unplaced: NamedRow[]): Promise<void> => {
    if (unplaced.length === 0) return;
    const nearestWineryKm = nearestKmAmong([...known, ...accepted.map(({ pin }) => pin)]);
    for (const row of unplaced) {
      const place = typedPlaceOf(row.cells);
      const first = register.findLookedUp(row.name, place);
      const pin = first ? undefined : await pinFromAddress(row.cells, atlas, nearestWineryKm);
      if (first) repeat(row, first);
      else if (pin && 'fault' in pin) skip(row.line, row.fault ?? pin.fault);
      else if (pin) accept(row, pin, place);
    }
  };

  // The surest rows go first, so that they show which Geneva the others mean.
  const [sure, unsure]: [NamedRow[], NamedRow[]] = [[], []];
  for (const row of rows) {
    const name = row.overflows
      ? { fault: 'more cells than the header has; put text that holds a separator in quotes' }
      : nameOf(row.cells);
    if (typeof name !== 'string') {
      skip(row.line, name.fault);
      continue;
    }
    const pin = pinFromCoordinates(row.cells, atlas);
    if (pin && !('fault' in pin)) accept({ ...row, name }, pin);
    else (namesOnePlace(row.cells, atlas) ? sure : unsure).push({ ...row, name, fault: pin?.fault });
  }
  await lookUp(sure);
  await lookUp(unsure);

  const strays = straysAmong(accepted, known);
  for (const { line, pin } of strays) {
    const cause = `the only ${quoted(pin.town)} found is in ${pin.country}, far from every other winery`;
    remarks.push({ line, kind: 'skipped', cause: `${cause}; add the state or country` });
  }

  const kept = accepted.filter((entry) => !strays.has(entry));
  const wineries = kept.map((entry, index) => {
    progress('Checking', index + 1, kept.length);
    return plannedWineryOf(entry, (cause) => remarks.push({ line: entry.line, kind: 'warning', cause }));
  });
  return { wineries, remarks: remarks.sort((a, b) => a.line - b.line) };
}
