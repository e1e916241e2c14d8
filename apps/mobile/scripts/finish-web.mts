// Turns Expo's web export into what the server serves: able to open with no network, and compressed ahead.
import { cp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const EXPORTED = 'dist/web';
const SERVED = '../../dist/web';

await generateSW({
  globDirectory: EXPORTED,
  globPatterns: ['**/*.{html,js,mjs,css,ico,ttf}', 'assets/**/.pnpm/**/*.ttf'],
  // Fonts are exported under node_modules/.pnpm, which Workbox skips by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  // The server writes the guide's name into the page, and a hash of that name in place of this mark.
  manifestTransforms: [
    (entries) => ({
      manifest: entries.map((entry) =>
        entry.url === 'index.html' ? { ...entry, revision: `${entry.revision}-GUIDE_NAME_HASH` } : entry,
      ),
    }),
  ],
  swDest: `${EXPORTED}/sw.js`,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//, /^\/\.well-known\//],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
  mode: 'production',
});

const files = await readdir(EXPORTED, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(m?js|css|ttf)$/.test(file) && file !== 'sw.js')
    .map(async (file) => {
      const path = `${EXPORTED}/${file}`;
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(
        `${path}.br`,
        await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
    }),
);

await rm(SERVED, { recursive: true, force: true });
await cp(EXPORTED, SERVED, { recursive: true });
