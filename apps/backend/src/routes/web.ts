import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pageHeaders } from '../middleware/page-headers';
import type { Settings } from '../settings';

const BUILD_OUTPUT = /^\/(_expo|assets)\//;
const HASH_IN_NAME = /[.-][\da-f]{16,}[.@][^/]*$/;
/** With these an operator vouches for their phone builds, so that shared links open the app. */
const APP_LINK_FILES = ['apple-app-site-association', 'assetlinks.json'];
const FILE_NAME = /\.\w+$/;

function cachingOf(path: string): string {
  if (HASH_IN_NAME.test(path)) return 'public, max-age=31536000, immutable';
  // The basemap is large, read in ranges and seldom changed; the rest must match the page that names it.
  return path.endsWith('.pmtiles') ? 'public, max-age=86400' : 'no-cache';
}

/** The app's web build. An address that names no file is one of the app's own routes. */
export function webApp({ WEB_DIR: webDir, DATA_DIR }: Settings): Hono {
  const web = new Hono();
  const page = join(webDir, 'index.html');
  const tagged = etag({ weak: true });

  web.use(pageHeaders(), compress(), async (context, next) => {
    const caching = cachingOf(context.req.path);
    await (caching === 'no-cache' ? tagged(context, next) : next());
    context.header('cache-control', context.res.status < 400 ? caching : 'no-store');
  });
  for (const name of APP_LINK_FILES) {
    web.get(`/.well-known/${name}`, async (context) => {
      const json = await readFile(join(DATA_DIR, 'well-known', name), 'utf8').catch(() => undefined);
      return json ? context.body(json, 200, { 'content-type': 'application/json' }) : context.notFound();
    });
  }
  if (existsSync(webDir)) web.get('*', serveStatic({ root: webDir, precompressed: true }));
  web.get('*', async (context, next) => {
    const { path } = context.req;
    if (BUILD_OUTPUT.test(path) || FILE_NAME.test(path)) return next();
    if (!existsSync(page))
      return context.text('The web app is not built. Run "npm run build", then restart.', 404);
    return serveStatic({ path: page, precompressed: true })(context, next);
  });
  return web;
}
