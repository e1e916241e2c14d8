import type { Credentials, UserProfile } from '@winery-guide/schemas';
import { randomBytes } from 'node:crypto';
import { register, replacePassword, userWithEmail } from '../controllers/accounts';
import { acceptInvite, invite } from '../controllers/invites';
import { makeAdmin } from '../controllers/people';
import type { Services } from '../services';
import { STAFFED_WINERY } from './guide';

function newSignIn(role: UserProfile['role']): Credentials {
  return { email: `${role}@example.com`, password: randomBytes(8).toString('hex') };
}

/** Registers the account, or gives it the new password if an earlier run did. Returns its id. */
async function ensureAccount(services: Services, signIn: Credentials, displayName: string): Promise<string> {
  const user = await userWithEmail(services.db, signIn.email);
  if (!user) return (await register(services, { ...signIn, displayName, birthDate: '1980-01-01' })).user.id;
  await replacePassword(services, signIn.password, async () => user.id);
  return user.id;
}

export async function sampleAdmin(
  services: Services,
): Promise<{ signIn: Credentials; profile: UserProfile }> {
  const signIn = newSignIn('admin');
  return { signIn, profile: await makeAdmin(services, signIn.email, signIn.password) };
}

export async function sampleStaff(services: Services): Promise<Credentials> {
  const signIn = newSignIn('staff');
  const userId = await ensureAccount(services, signIn, 'Sample staff');
  const winery = await services.db
    .selectFrom('wineries')
    .select('id')
    .where('name', '=', STAFFED_WINERY.name)
    .executeTakeFirst();
  if (winery) {
    const { token } = await invite(services, { email: signIn.email, wineryIds: [winery.id] });
    await acceptInvite(services, userId, token);
  }
  return signIn;
}

export async function sampleVisitor(services: Services): Promise<Credentials> {
  const signIn = newSignIn('visitor');
  await ensureAccount(services, signIn, 'Sample visitor');
  return signIn;
}
