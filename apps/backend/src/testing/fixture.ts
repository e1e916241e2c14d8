import type { ApiClient } from '@winery-guide/client';
import { inviteStaff, registerVisitor, type Person } from '@winery-guide/client/testing';
import type { Registration } from '@winery-guide/schemas';
import { sql } from 'kysely';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import type { Environment } from '../settings';
import { startGuide, type TestGuide } from './guide';

export interface CallOptions {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A plain HTTP call such as `GET /wineries`, for what the client does not show. */
export function callAt(url: string, endpoint: string, { token, body, headers }: CallOptions = {}) {
  const [method, path] = endpoint.split(' ');
  return fetch(`${url}/api${path}`, {
    method,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
}

export interface PeopledGuide extends TestGuide {
  guest: ApiClient;
  admin: ApiClient;
  call(endpoint: string, options?: CallOptions): Promise<Response>;
  newVisitor(given?: Partial<Registration>): Promise<Person>;
  newStaff(...wineryIds: string[]): Promise<Person>;
  /** Every row of every table, as text. */
  dump(): Promise<string>;
}

export async function startPeopledGuide(settings?: Environment): Promise<PeopledGuide> {
  const guide = await startGuide(settings);
  const connect = (token: string | null) => guide.client(token ?? undefined);
  const admin = connect(await guide.adminToken());
  const { db } = guide.services;
  return {
    ...guide,
    admin,
    guest: connect(null),
    call: (endpoint, options) => callAt(guide.url, endpoint, options),
    newVisitor: (given) => registerVisitor(connect, given),
    newStaff: (...wineryIds) => inviteStaff(connect, admin, wineryIds),
    async dump() {
      const tables = await db.introspection.getTables();
      const contents = tables.map(
        async ({ name }) => (await sql`select * from ${sql.table(name)}`.execute(db)).rows,
      );
      return JSON.stringify(await Promise.all(contents));
    },
  };
}

/** One guide for all of a file's tests. Its fields are there once the tests run. */
export function guideForFile(
  settings?: Environment | (() => Environment | Promise<Environment>),
): PeopledGuide {
  const guide = {} as PeopledGuide;
  beforeAll(async () => {
    Object.assign(
      guide,
      await startPeopledGuide(typeof settings === 'function' ? await settings() : settings),
    );
  });
  afterAll(() => guide.stop());
  return guide;
}

export async function guideForTest(settings?: Environment): Promise<PeopledGuide> {
  const guide = await startPeopledGuide(settings);
  onTestFinished(guide.stop);
  return guide;
}
