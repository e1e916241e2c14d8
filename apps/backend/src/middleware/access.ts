import type { Context } from 'hono';
import { isAdmin, manages, type Caller } from '@winery-guide/rules';
import { identify } from '../controllers/sessions';
import { notAllowed, signInNeeded } from '../refusal';
import type { Services } from '../services';

/** Who may call a route, in the words that the API reference shows. */
export const ACCESS = {
  open: 'Anyone. A token is ignored.',
  anyone: 'Anyone. A token that is sent must be valid.',
  signedIn: 'Anyone who is signed in.',
  staff: 'Staff and administrators.',
  wineryStaff: "That winery's staff and administrators.",
  admin: 'Administrators.',
};
export type Access = keyof typeof ACCESS;

function mayCall(caller: NonNullable<Caller>, access: Access, context: Context): boolean {
  if (access === 'staff') return caller.role !== 'visitor';
  if (access === 'wineryStaff') return manages(caller, context.req.param('wineryId') ?? '');
  return access !== 'admin' || isAdmin(caller);
}

/** The caller, if they may call the route. A guest costs no database query. */
export async function admit(services: Services, context: Context, access: Access): Promise<Caller> {
  if (access === 'open') return undefined;
  const authorization = context.req.header('authorization');
  if (!authorization) {
    if (access === 'anyone') return undefined;
    throw signInNeeded();
  }
  const caller = await identify(services, authorization);
  if (!mayCall(caller, access, context)) throw notAllowed();
  return caller;
}
