import type { RouteConfig } from '@hono/zod-openapi';
import { errorSchema } from '@winery-guide/schemas';
import * as z from 'zod';
import { ACCESS } from '../middleware/access';
import type { RouteSpec } from './route';

const json = (schema: z.ZodType): Record<string, { schema: z.ZodType }> => ({
  'application/json': { schema },
});

/** A route as the OpenAPI document lists it. */
export function describeRoute(
  method: string,
  path: string,
  tag: string,
  status: number,
  spec: RouteSpec,
): RouteConfig {
  const { summary, access, query, body, returns } = spec;
  const params = Array.from(path.matchAll(/{(\w+)}/g), ([, name]) => [name, z.string()]);
  const content = typeof returns === 'string' ? { [returns]: { schema: {} } } : returns && json(returns);
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: `/api${path}`,
    tags: [tag],
    summary,
    description: `Who may call it: ${ACCESS[access]}`,
    security: access === 'open' ? [] : access === 'anyone' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    request: {
      params: z.object(Object.fromEntries(params)),
      query,
      body: body && { required: true, content: json(body) },
    },
    responses: {
      [status]: { description: 'Done', content },
      default: { description: 'Refused or failed', content: json(errorSchema) },
    },
  };
}
