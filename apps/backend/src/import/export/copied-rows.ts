import type { Row } from '../sheet';
import { markOf } from '../update/marks';

/** Of the rows that name one record, that which still has its name, or else the first. */
function originals(
  rows: Row[],
  idOf: (row: Row) => string | undefined,
  unrenamed: (row: Row) => boolean,
): Map<string, Row> {
  const found = new Map<string, Row>();
  for (const row of rows) {
    const id = idOf(row);
    const first = id ? found.get(id) : undefined;
    if (id && (!first || (!unrenamed(first) && unrenamed(row)))) found.set(id, row);
  }
  return found;
}

/** An export's rows for a winery's further rooms hold no place. */
export const hasPlace = ({ cells }: Row): boolean =>
  Boolean(cells.lat || cells.coordinates || cells.address || cells.town || cells.postalCode);

/** People add a winery or a room to an export by copying a row. The copy must not stand for the original. */
export function withoutCopiedReferences(rows: Row[]): Row[] {
  const wineries = originals(
    rows.filter(hasPlace),
    ({ reference }) => reference?.wineryId,
    ({ cells, reference }) => markOf(cells, 'name') === reference?.profile.name,
  );
  const ofOwnWinery = rows.map((row) => {
    const original = wineries.get(row.reference?.wineryId ?? '');
    const isCopy = original && hasPlace(row) && row.cells.name !== original.cells.name;
    return isCopy ? { ...row, reference: undefined } : row;
  });
  const rooms = originals(
    ofOwnWinery,
    ({ reference }) => reference?.room?.id,
    ({ cells, reference }) => markOf({ name: cells.room }, 'room') === reference?.room?.marks.room,
  );
  return ofOwnWinery.map((row) => {
    const { reference } = row;
    const isCopy = reference?.room && rooms.get(reference.room.id) !== row;
    return isCopy ? { ...row, reference: { ...reference, room: undefined } } : row;
  });
}
