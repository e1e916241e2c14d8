import { serveStatic } from '@hono/node-server/serve-static';
import { UNNAMED_GUIDE } from '@winery-guide/schemas';
import { Hono, type Handler } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { loadGuide } from '../controllers/guide';
import { previewOf } from '../controllers/page-previews';
import { pageHeaders } from '../middleware/page-headers';
import type { Services } from '../services';
import { manifestOf, namedPage } from './web-page';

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

const textOf = (...path: string[]): Promise<string | undefined> =>
  readFile(join(...path), 'utf8').catch(() => undefined);

/** The app's web build. An address that names no file is one of the app's own routes. */
export function webApp(services: Services): Hono {
  const { db } = services;
  const { WEB_DIR: webDir, DATA_DIR } = services.settings;
  const web = new Hono();
  const tagged = etag({ weak: true });

  // With the database down the app must still open, and show what the device holds.
  const guideName = async (): Promise<string> => (await loadGuide(db).catch(() => UNNAMED_GUIDE)).name;
  const page: Handler = async (context) => {
    const [built, name, preview] = await Promise.all([
      textOf(webDir, 'index.html'),
      guideName(),
      previewOf(db, context.req.path).catch(() => undefined),
    ]);
    if (!built) return context.text('The web app is not built. Run "npm run build", then restart.', 404);
    return context.html(namedPage(built, name, services.publicUrl, preview));
  };

  web.use(pageHeaders(), compress(), async (context, next) => {
    const caching = cachingOf(context.req.path);
    await (caching === 'no-cache' ? tagged(context, next) : next());
    context.header('cache-control', context.res.status < 400 ? caching : 'no-store');
  });
  for (const name of APP_LINK_FILES) {
    web.get(`/.well-known/${name}`, async (context) => {
      const json = await textOf(DATA_DIR, 'well-known', name);
      return json ? context.body(json, 200, { 'content-type': 'application/json' }) : context.notFound();
    });
  }
  web.get('/manifest.webmanifest', async (context) =>
    context.json(manifestOf(await guideName()), 200, { 'content-type': 'application/manifest+json' }),
  );
  // The worker keeps a copy of the page, so a new name must make a new worker.
  web.get('/sw.js', async (context) => {
    const worker = (await textOf(webDir, 'sw.js'))?.replace(
      'GUIDE_NAME_HASH',
      hash('sha256', await guideName()),
    );
    return worker ? context.body(worker, 200, { 'content-type': 'text/javascript' }) : context.notFound();
  });
  web.on('GET', ['/', '/index.html'], page);
  if (existsSync(webDir)) web.get('*', serveStatic({ root: webDir, precompressed: true }));
  web.get('*', (context, next) => {
    const { path } = context.req;
    return BUILD_OUTPUT.test(path) || FILE_NAME.test(path) ? next() : page(context, next);
  });
  return web;
}
