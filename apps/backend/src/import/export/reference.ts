import { markOf, PROFILE_PARTS, ROOM_PARTS, type Marks, type Part, type Values } from '../update/marks';

/** Which winery and room an exported row is, and how its cells stood, so that an edit in the sheet can be told. */
export interface Reference {
  wineryId: string;
  profile: Marks;
  room?: { id: string; marks: Marks };
}

export const REFERENCE_HEADING = 'guideReference';

const ID = /^[\w-]{1,64}$/;

function writeHalf(record: Values & { id: string }, parts: object): string {
  return [record.id, ...(Object.keys(parts) as Part[]).map((part) => markOf(record, part))].join('.');
}

function readHalf(text: string, parts: object): Reference['room'] {
  const [id = '', ...marks] = text.split('.');
  const names = Object.keys(parts);
  if (!ID.test(id) || marks.length !== names.length) return undefined;
  return { id, marks: Object.fromEntries(names.map((part, at) => [part, marks[at]])) };
}

export function writeReference(winery: Values & { id: string }, room?: Values & { id: string }): string {
  return `${writeHalf(winery, PROFILE_PARTS)}~${room ? writeHalf(room, ROOM_PARTS) : ''}`;
}

export function readReference(cell: string | undefined): Reference | undefined {
  if (!cell) return undefined;
  const [first = '', second = ''] = cell.split('~');
  const winery = readHalf(first, PROFILE_PARTS);
  return winery && { wineryId: winery.id, profile: winery.marks, room: readHalf(second, ROOM_PARTS) };
}
