import { pageOf, type Credentials, type SectionInput } from '@winery-guide/schemas';
import { addDays, localDate, HOUR_MS } from '@winery-guide/rules';
import { expect, test } from 'vitest';
import type * as z from 'zod';
import type { ApiClient } from '../../api-client';
import { ApiError } from '../../api-error';
import { inviteStaff, registerVisitor, signIn, TEST_PASSWORD, type Connect, type Person } from '../people';
import { everyDay, publishWinery } from '../wineries';

export const ADMIN = { email: 'admin@example.com', password: TEST_PASSWORD };
export const ZONE = 'America/New_York';

/** Opens an empty guide that has one administrator, and whose geocoder knows Watkins Glen. */
export type OpenGuide = (admin: Credentials) => Promise<{ connect: Connect; close?(): Promise<void> }>;

interface Cast {
  connect: Connect;
  guest: ApiClient;
  admin: ApiClient;
  /** The id of a published winery named Home Cellars, which `staff` keeps. */
  home: string;
  staff: Person;
  visitor: Person;
}

/** `test`, with a guide of its own and whichever of the cast it names. */
export function testWithCast(openGuide: OpenGuide) {
  return test.extend<Cast>({
    connect: async ({}, provide) => {
      const guide = await openGuide(ADMIN);
      await provide(guide.connect);
      await guide.close?.();
    },
    guest: ({ connect }, provide) => provide(connect(null)),
    admin: async ({ connect }, provide) => provide((await signIn(connect, ADMIN)).api),
    home: async ({ admin }, provide) => provide((await publishWinery(admin, { name: 'Home Cellars' })).id),
    staff: async ({ connect, admin, home }, provide) => provide(await inviteStaff(connect, admin, [home])),
    visitor: async ({ connect }, provide) =>
      provide(await registerVisitor(connect, { displayName: 'A Visitor' })),
  });
}
export type It = ReturnType<typeof testWithCast>;

/** A reply that holds all that its schema asks for, and nothing else. */
export async function shaped<T extends z.ZodType>(schema: T, reply: Promise<unknown>): Promise<z.output<T>> {
  const parsed = schema.parse(await reply);
  expect(await reply).toEqual(parsed);
  return parsed;
}

export async function itemsOf<T extends z.ZodType>(
  schema: T,
  reply: Promise<unknown>,
): Promise<z.output<T>[]> {
  return (await shaped(pageOf(schema), reply)).items;
}

/** Expects a refusal with this status and, where named, with errors on exactly these fields. */
export async function refused(
  call: Promise<unknown>,
  status: number,
  ...fields: string[]
): Promise<ApiError> {
  const outcome = await call.catch((error: unknown) => error);
  expect(outcome).toBeInstanceOf(ApiError);
  const error = outcome as ApiError;
  expect(error.status, error.message).toBe(status);
  if (fields.length > 0) expect(Object.keys(error.fields).sort()).toEqual(fields.sort());
  return error;
}

export const names = (items: { name: string }[]) => items.map(({ name }) => name);
export const inDays = (days: number) => addDays(localDate(ZONE, Date.now()), days);
export const inHours = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

export const ROOM = { name: 'Main Room', hours: everyDay('10:00', '17:00'), feeCents: 1500 };
export const WINE: SectionInput<'wines'> = { name: 'Dry Riesling', type: 'white', abv: 12.5, vintage: 2024 };

export function eventBetween(title: string, fromHours: number, toHours: number): SectionInput<'events'> {
  return { title, startsAt: inHours(fromHours), endsAt: inHours(toHours), timezone: ZONE };
}

export function offerBetween(title: string, fromDays: number, toDays: number): SectionInput<'offers'> {
  return { title, validFrom: inDays(fromDays), validTo: inDays(toDays) };
}
