import { serveStatic } from '@hono/node-server/serve-static';
import type { OpenAPIHono } from '@hono/zod-openapi';
import { Scalar } from '@scalar/hono-api-reference';
import type { MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { createHash } from 'node:crypto';
import { version } from '../../../../package.json';
import { jsonReply } from '../middleware/reply';
import { pageHeaders } from '../middleware/page-headers';
import { API_REFERENCE_SCRIPT } from '../paths';

const DOCUMENT = '/api/openapi.json';
const SCRIPT = '/api/docs/api-reference.js';
const TITLE = 'Winery Guide API';

/** Scalar starts from one inline script. The policy admits that one, by its hash. */
const admitInlineScript: MiddlewareHandler = async (context, next) => {
  await next();
  const [, script = ''] =
    /<script type="text\/javascript">(.*?)<\/script>/s.exec(await context.res.clone().text()) ?? [];
  const hash = createHash('sha256').update(script).digest('base64');
  await pageHeaders(`'sha256-${hash}'`)(context, async () => {});
};

/** The OpenAPI document, and a page that shows it with no outside request. */
export function addReference(app: OpenAPIHono): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  let document: Buffer | undefined;
  app.get(DOCUMENT, (context) => {
    document ??= Buffer.from(
      JSON.stringify(app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: TITLE, version } })),
    );
    return jsonReply(context, document);
  });

  const hostedFeatures = {
    agent: { disabled: true },
    mcp: { disabled: true },
    showDeveloperTools: 'never' as const,
    hideClientButton: true,
  };
  const page = Scalar({
    url: DOCUMENT,
    cdn: SCRIPT,
    pageTitle: TITLE,
    withDefaultFonts: false,
    telemetry: false,
    ...hostedFeatures,
  });
  app.get('/api/docs', admitInlineScript, page);
  app.get(SCRIPT, pageHeaders(), compress(), serveStatic({ path: API_REFERENCE_SCRIPT }));
}
