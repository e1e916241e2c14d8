import { httpClient, type ApiClient } from '@winery-guide/client';
import { makeAdmin } from '../controllers/people';
import { signIn } from '../controllers/sessions';
import { openLog } from '../log';
import { startServer } from '../server';
import { openServices, type Services } from '../services';
import { readSettings, type Environment } from '../settings';
import { freshDatabase } from './database';

export const ADMIN = { email: 'admin@example.org', password: 'a long test password' };

export interface TestGuide {
  /** Without `/api`. */
  url: string;
  services: Services;
  /** Give these to `startGuide` or a command to reach the same database. */
  env: Environment & { DATA_DIR: string };
  /** Every line logged so far. */
  logs: string[];
  client(token?: string): ApiClient;
  /** Makes the administrator `ADMIN` when first called. */
  adminToken(): Promise<string>;
  stop(): Promise<void>;
}

/** A real server in this process, on a free loopback port, with a fresh database unless `env` names one. */
export async function startGuide(settings: Environment = {}): Promise<TestGuide> {
  const database = settings.DATA_DIR ? undefined : await freshDatabase();
  const env = { ...database?.env, PORT: '0', ...settings } as TestGuide['env'];
  const logs: string[] = [];
  try {
    const services = await openServices(
      readSettings(env),
      openLog('info', { write: (line) => logs.push(line) }),
    );
    const { url, stop } = await startServer(services);
    const signInAdmin = async () => {
      await makeAdmin(services, ADMIN.email, ADMIN.password);
      return (await signIn(services, ADMIN)).token;
    };
    let adminToken: Promise<string> | undefined;
    return {
      url,
      services,
      env,
      logs,
      client: (token) => httpClient({ serverUrl: url, token: () => token ?? null }),
      adminToken: () => (adminToken ??= signInAdmin()),
      stop: () => stop().then(database?.drop),
    };
  } catch (error) {
    await database?.drop();
    throw error;
  }
}
