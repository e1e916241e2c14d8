import type { ListRow } from '@winery-guide/schemas';
import { countryOf } from '../holidays';
import { quoted, shortened } from '../quoted';
import type { Entry } from './entry';
import { datesInWords, hoursInWords } from './hours/in-words';
import { profileOf, type Profile } from './profile';
import { isWorthAdding, roomOf, type Remark, type Room } from './room';
import type { Row } from './sheet';
import { shortHash } from './update/marks';

export interface ListedRoom {
  room: Room;
  row: Row;
  remark: Remark;
}

/** All that a file says of one winery. */
export interface Listing {
  entry: Entry;
  /** Under which the guide remembers what this file said. Each export is a list of its own. */
  list: string;
  profile: Profile;
  rooms: ListedRoom[];
  report: ListRow;
  remark: Remark;
}

const LONGEST_WRITTEN = 500;

export function listingOf(entry: Entry, sheetKey: string, timezone: string): Listing {
  const { row, furtherRooms, pin, identity, fault } = entry;
  const remarks: ListRow['remarks'] = [];
  const remark: Remark = (topic, text) => remarks.push({ topic, text });
  if (fault) remark('cell', `${fault}; placed by its address`);

  const rows = [row, ...furtherRooms];
  const profile = profileOf(identity.name, row, pin, remark);
  if (rows.every(({ hours }) => hours.access === 'none')) profile.status = 'draft';
  const rooms = rows.map((one) => {
    const ofRoom: Remark = (topic, text) =>
      remark(topic, rows.length > 1 && one.cells.room ? `in ${quoted(one.cells.room)}, ${text}` : text);
    return { room: roomOf(one, countryOf(timezone), ofRoom), row: one, remark: ofRoom };
  });

  const hours = rooms
    .filter((listed) => isWorthAdding(listed.room, listed.row))
    .map(({ room, row: { hours: written } }) => ({
      room: room.name,
      written: shortened(written.text, LONGEST_WRITTEN),
      read: [...hoursInWords(room), ...datesInWords(room)],
    }));
  const { line } = row;
  const { town, approximate } = pin;
  return {
    entry,
    list: row.reference
      ? shortHash(
          rows
            .map(({ cells }) => cells.guideReference)
            .sort()
            .join(),
        )
      : sheetKey,
    profile,
    rooms,
    report: { line, name: profile.name, town, outcome: 'added', hours, approximate, remarks },
    remark,
  };
}
