import { accounts } from './accounts';
import { drives } from './drives';
import { hours } from './hours';
import { memberLists } from './member-lists';
import { messages } from './messages';
import { people } from './people';
import { places } from './places';
import { reads } from './reads';
import { tiles } from './tiles';
import { trails } from './trails';
import { wineries } from './wineries';

const PARTS = [
  accounts,
  drives,
  hours,
  memberLists,
  messages,
  people,
  places,
  reads,
  tiles,
  trails,
  wineries,
];

/** Who may call each route, and a request that succeeds for them. */
export const accessTable = (guide) => Object.assign({}, ...PARTS.map((part) => part(guide)));
