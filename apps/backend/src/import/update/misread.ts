import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { readHours } from '../../written-hours/read-hours';
import { tidy } from '../files/cell-text';
import type { Profile } from '../profile';
import type { Row } from '../sheet';
import { markOf, marksOf, PROFILE_PARTS, type Marks } from './marks';

// What release 0.1.0 made of a row. Where the guide still holds that, nobody has edited it.

/** It took some UTF-8 files for one of these, and stored "ChÃ¢teau". */
export const GARBLINGS = [
  (bytes: Buffer): string => bytes.toString('latin1'),
  (bytes: Buffer): string => legacyHookDecode(bytes, 'windows-1252'),
].map(
  (decode) =>
    (text: string): string =>
      /^[\0-\x7f]*$/.test(text) ? text : tidy(decode(Buffer.from(text))),
);

export function misreadProfiles(profile: Profile): Marks[] {
  const garbled = GARBLINGS.map((garble) =>
    JSON.parse(JSON.stringify(profile), (_, value: unknown) =>
      typeof value === 'string' ? garble(value) : value,
    ),
  );
  const website = profile.email && `https://${profile.email}`;
  return [...garbled, { website }].map((values) => marksOf(values, PROFILE_PARTS));
}

/** It read the hours cell alone, whatever other columns said, or kept it as a note. */
export function misreadRooms({ cells: { hours, fee } }: Row): Marks[] {
  const asNotes = [(text: string): string => text, ...GARBLINGS].map((garble) => ({
    hours: hours && markOf({ hoursNote: garble(hours) }, 'hours'),
    feeNote: fee && markOf({ feeNote: garble(fee) }, 'feeNote'),
  }));
  const alone = readHours(hours ?? '');
  return 'schedule' in alone ? [...asNotes, { hours: markOf(alone.schedule, 'hours') }] : asNotes;
}
