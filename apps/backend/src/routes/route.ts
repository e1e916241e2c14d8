import type { OpenAPIHono } from '@hono/zod-openapi';
import { MINUTE_MS } from '@winery-guide/rules';
import type { UserProfile } from '@winery-guide/schemas';
import type { Context } from 'hono';
import type * as z from 'zod';
import type { Caller } from '@winery-guide/rules';
import { admit, type Access } from '../middleware/access';
import { queryReader, readBody, readParams } from '../middleware/input';
import { clientAddress, RateLimit } from '../middleware/rate-limit';
import { jsonReply, reply, shareWithOtherSites } from '../middleware/reply';
import { Turns } from '../middleware/turns';
import type { Services } from '../services';
import { describeRoute } from './describe';

/** Generous, since a tour group shares a tasting room's Wi-Fi. */
export const CALLS_A_MINUTE = 120;

export type Endpoint = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;
type ParamNames<E> = E extends `${string}{${infer Name}}${infer Rest}` ? Name | ParamNames<Rest> : never;

export interface RouteSpec<A = Access, Q = z.ZodObject, B = z.ZodType, R = z.ZodType> {
  summary: string;
  access: A;
  query?: Q;
  body?: B;
  /** Left out, a body may be `LIMITS.requestBytes`. */
  mostBodyBytes?: number;
  /** A schema, or a file's media type. Left out, the route answers 204. */
  returns?: R | `${string}/${string}`;
  creates?: true;
  /** Holds each client address to `CALLS_A_MINUTE`. */
  limited?: true;
  /** One address's public calls to a route take turns, but for those that this finds too cheap to matter. */
  isCheap?(query: z.output<Q>): boolean;
  /** A check of access that depends on the record. Like `access`, it runs before the body is read. */
  guard?: (call: { caller: UserProfile; params: Record<string, string> }) => Promise<unknown>;
}

interface Call<E, A, Q, B> {
  caller: A extends 'open' | 'anyone' ? Caller : UserProfile;
  params: Record<ParamNames<E>, string>;
  query: z.output<Q>;
  body: z.output<B>;
  context: Context;
}

/** A handler may also give JSON that is already bytes, or a whole reply. */
type Answer<R> = z.output<R> | Buffer | Response;

export type Route = <
  E extends Endpoint,
  A extends Access,
  Q extends z.ZodObject,
  B extends z.ZodType,
  R extends z.ZodType = z.ZodVoid,
>(
  endpoint: E,
  spec: RouteSpec<A, Q, B, R>,
  handle: (call: Call<E, A, Q, B>) => NoInfer<Answer<R> | Promise<Answer<R>>>,
) => void;

export type Routes = (route: Route, services: Services) => void;

/**
 * One declaration gives a route its access rule, its validation and its OpenAPI entry. They run as a
 * single handler, which spares the nearby search a chain of middleware.
 */
export function routesOn(app: OpenAPIHono, services: Services, tag: string): Route {
  return (endpoint, spec, handle) => {
    const [method, path] = endpoint.split(' ') as [string, string];
    const readQuery = spec.query && queryReader(spec.query);
    const limit =
      spec.limited && new RateLimit(CALLS_A_MINUTE, MINUTE_MS, 'Too many requests. Try again in a minute.');
    const status = spec.creates ? 201 : spec.returns ? 200 : 204;
    const pattern = `/api${path.replace(/{(\w+)}/g, ':$1')}`;
    app.openAPIRegistry.registerPath(describeRoute(method, path, tag, status, spec));

    const isPublic = spec.access === 'open' || spec.access === 'anyone';
    const onlyReads = method === 'GET' || (spec.query && !spec.body);
    const turns = new Turns();

    app.on(method, pattern, async (context) => {
      if (isPublic && onlyReads) shareWithOtherSites(context);
      const caller = await admit(services, context, spec.access);
      const address = clientAddress(context, services.settings.TRUST_PROXY);
      limit?.count(address);
      const params = readParams(context);
      if (spec.guard) await spec.guard({ caller: caller!, params });
      const query = readQuery?.(context);
      const body = spec.body && (await readBody(context, spec.body, spec.mostBodyBytes));

      const respond = async (): Promise<Response> => {
        const answer = await handle({ caller, params, query, body, context } as Parameters<typeof handle>[0]);
        if (method !== 'GET') services.log.info({ route: `${method} ${pattern}`, status });
        if (answer instanceof Response) return answer;
        return status === 204 ? reply(null, status) : jsonReply(context, answer, status);
      };
      return isPublic && !spec.isCheap?.(query!) ? turns.take(address, respond) : respond();
    });
  };
}

/** For the pair of routes that hide and restore something. */
export const HIDING = [
  { action: 'hide', verb: 'Hide', hidden: true },
  { action: 'unhide', verb: 'Restore', hidden: false },
] as const;
