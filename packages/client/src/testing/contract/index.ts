import { describe } from 'vitest';
import { accounts } from './accounts';
import { favorites } from './favorites';
import { finding } from './finding';
import { testWithCast, type OpenGuide } from './harness';
import { listing } from './listing';
import { messages } from './messages';
import { hours } from './hours';
import { memberLists } from './member-lists';
import { drives } from './drives';
import { reports } from './reports';
import { guide } from './guide';
import { people } from './people';
import { photos } from './photos';
import { retries } from './retries';
import { sections } from './sections';
import { trails } from './trails';
import { wineries } from './wineries';

const PARTS = {
  accounts,
  people,
  finding,
  listing,
  wineries,
  sections,
  photos,
  trails,
  retries,
  favorites,
  hours,
  memberLists,
  drives,
  reports,
  guide,
  messages,
};

/** What the app relies on. It runs against both the stand-in and the server, so that they cannot drift apart. */
export function describeContract(openGuide: OpenGuide): void {
  const it = testWithCast(openGuide);
  for (const [name, part] of Object.entries(PARTS)) describe(name, { timeout: 30_000 }, () => part(it));
}
