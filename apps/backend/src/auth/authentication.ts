import { DAY_MS } from '@winery-guide/rules';
import { betterAuth, type Auth, type BetterAuthOptions } from 'better-auth';
import { bearer } from 'better-auth/plugins/bearer';
import type { Engine } from '../migrations/columns';
import { passwords } from './passwords';
import type { Database } from '../database/tables';

const SESSION_SECONDS = (90 * DAY_MS) / 1000;

const OPTIONS = {
  // Better Auth's own routes are not mounted, so it builds no links from this.
  baseURL: 'http://localhost',
  emailAndPassword: { enabled: true, password: passwords },
  session: { expiresIn: SESSION_SECONDS },
  user: { additionalFields: { birthDate: { type: 'string', required: false } } },
  advanced: { ipAddress: { disableIpTracking: true } },
  // Its messages quote e-mail addresses.
  logger: { disabled: true },
  telemetry: { enabled: false },
} satisfies BetterAuthOptions;

export type Authentication = Auth<typeof OPTIONS>;

export async function openAuthentication(db: Database, engine: Engine): Promise<Authentication> {
  const { authSecret } = await db.selectFrom('guide').select('authSecret').executeTakeFirstOrThrow();
  return betterAuth<typeof OPTIONS & BetterAuthOptions>({
    ...OPTIONS,
    secret: authSecret,
    database: { db, type: engine },
    plugins: [bearer({ requireSignature: true })],
  }) as unknown as Authentication;
}
