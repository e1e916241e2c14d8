import { quoted } from '../quoted';
import type { Entry } from './entry';
import { hasPlace, withoutCopiedReferences } from './export/copied-rows';
import { isPoBoxAlone } from './identity';
import type { KnownWinery } from './known';
import {
  namesOnePlace,
  pinAt,
  pinFromAddress,
  pinFromCoordinates,
  typedPlaceOf,
  type Atlas,
  type Pin,
} from './pin';
import { nameOf } from './profile';
import type { Progress } from './progress';
import { Roster } from './roster';
import type { Row } from './sheet';
import { nearestKmAmong, straysAmong } from './strays';

export interface Skipped {
  row: Row;
  cause: string;
}

type Named = Pick<Entry, 'row' | 'fault'> & { name: string };

const OVERFLOW = { fault: 'more cells than the header has; put text that holds a separator in quotes' };

/** Gives each row its pin, and gathers the rows into wineries. */
export async function placeRows(
  rows: Row[],
  known: KnownWinery[],
  atlas: Atlas,
  progress: Progress,
): Promise<{ entries: Entry[]; skipped: Skipped[] }> {
  const roster = new Roster(known);
  const knownPins = known.flatMap(({ identities, deleted }) => (deleted ? [] : identities[0]!));
  const skipped: Skipped[] = [];

  let settled = 0;
  const settle = (row: Row, cause: string | undefined): void => {
    if (cause) skipped.push({ row, cause });
    progress('Placing', ++settled, rows.length);
  };
  const accept = ({ row, name, fault }: Named, pin: Pin, lookedUp?: string): void => {
    const identity = { ...pin, name, address: row.cells.address ?? '', lookedUp };
    settle(row, roster.add({ row, furtherRooms: [], pin, identity, fault }));
  };

  const lookUp = async (unplaced: Named[]): Promise<void> => {
    if (unplaced.length === 0) return;
    const nearestWineryKm = nearestKmAmong([...knownPins, ...roster.entries.map(({ pin }) => pin)]);
    for (const named of unplaced) {
      const { cells, reference } = named.row;
      const place = typedPlaceOf(cells);
      const before =
        reference && !hasPlace(named.row)
          ? roster.withId(reference.wineryId)
          : roster.lookedUp(named.name, place);
      const pin = before ? pinAt(before, cells, atlas) : await pinFromAddress(cells, atlas, nearestWineryKm);
      if ('fault' in pin) settle(named.row, named.fault ?? pin.fault);
      else accept(named, pin, place);
    }
  };

  // The surest rows go first, so that they show which Geneva the others mean, and whose PO box it is.
  const [sure, unsure, last]: [Named[], Named[], Named[]] = [[], [], []];
  for (const row of withoutCopiedReferences(rows)) {
    const name = row.overflows ? OVERFLOW : nameOf(row.cells);
    const pin = typeof name === 'string' ? pinFromCoordinates(row, atlas) : undefined;
    if (typeof name !== 'string') settle(row, name.fault);
    else if (pin && !('fault' in pin)) accept({ row, name }, pin);
    else {
      const saysLittle = !hasPlace(row) || isPoBoxAlone(row.cells.address ?? '');
      (saysLittle ? last : namesOnePlace(row.cells, atlas) ? sure : unsure).push({
        row,
        name,
        fault: pin?.fault,
      });
    }
  }
  for (const unplaced of [sure, unsure, last]) await lookUp(unplaced);

  const strays = straysAmong(
    roster.entries.filter((entry) => !entry.known),
    knownPins,
  );
  for (const { row, pin } of strays) {
    const cause = `the only ${quoted(pin.town)} found is in ${pin.country}, far from every other winery`;
    skipped.push({ row, cause: `${cause}; add the state or country` });
  }
  return { entries: roster.entries.filter((entry) => !strays.has(entry)), skipped };
}
