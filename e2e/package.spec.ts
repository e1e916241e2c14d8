import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  realpathSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startGuide } from './testing/server';

const ROOT = join(import.meta.dirname, '..');
const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
// As in a user's shell, with nothing from the npm command that runs these tests.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_PATH)/i.test(name)),
);
const run = (cwd: string, command: string, ...args: string[]) =>
  execFileSync(command, args, { cwd, env, stdio: 'pipe', maxBuffer: 1e8 });

/** Packs what is already built. A copy is packed, since npm would build the checkout again under the other tests. */
function packBuilt(folder: string) {
  const copy = join(folder, 'source');
  mkdirSync(copy);
  run(ROOT, 'cp', '-R', 'bin', 'dist', copy);
  const { scripts, ...manifest } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  writeFileSync(join(copy, 'package.json'), JSON.stringify(manifest));
  run(copy, 'npm', 'pack', '--pack-destination', folder);
}

const tarballIn = (folder: string) =>
  join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.tgz')),
  );

function installGlobally(folder: string, source: string) {
  run(folder, 'npm', 'install', '--global', '--prefix', folder, source);
  return join(folder, 'bin/winery-guide');
}

const unpacked = {
  'unpacked beside only its declared dependencies'(folder: string) {
    packBuilt(folder);
    run(folder, 'tar', 'xzf', tarballIn(folder));
    mkdirSync(join(folder, 'node_modules'));
    for (const name of Object.keys(dependencies)) {
      symlinkSync(realpathSync(join(ROOT, 'node_modules', name)), join(folder, 'node_modules', name));
    }
    return join(folder, 'package/bin/winery-guide');
  },
};

// These build the last commit and compile SQLite again, so only `npm run test:install` runs them.
const installed = {
  'installed from npm pack'(folder: string) {
    run(folder, 'git', 'clone', ROOT, 'clone');
    run(join(folder, 'clone'), 'npm', 'pack', '--pack-destination', folder);
    return installGlobally(folder, tarballIn(folder));
  },
  'installed from a git URL'(folder: string) {
    writeFileSync(join(folder, 'package.json'), '{}');
    run(
      folder,
      'npm',
      'install',
      `git+file://${ROOT}#${run(ROOT, 'git', 'rev-parse', 'HEAD').toString().trim()}`,
    );
    return join(folder, 'node_modules/.bin/winery-guide');
  },
};

for (const [how, install] of Object.entries(process.env.FULL_INSTALL ? installed : unpacked)) {
  test(`${how}, winery-guide imports a file and serves the API and the app`, async () => {
    test.setTimeout(30 * 60_000);
    const folder = mkdtempSync(join(tmpdir(), 'winery-guide-package-'));
    const guide = await startGuide(install(folder));
    try {
      writeFileSync(
        join(folder, 'list.csv'),
        'name,postalCode,hours\nPacked Cellars,14891,Mon-Fri 10am-5pm\n',
      );
      await guide.run(['import', join(folder, 'list.csv'), '--publish']);
      await expect
        .poll(async () => (await guide.connect(null).wineries.list()).items)
        .toMatchObject([{ name: 'Packed Cellars', town: 'Watkins Glen', timezone: 'America/New_York' }]);

      const worker = await (await fetch(`${guide.url}/sw.js`)).text();
      const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
      expect(files.filter((path) => path.endsWith('.ttf'))).toHaveLength(4);
      for (const path of [...files, 'api/docs'])
        expect((await fetch(`${guide.url}/${path}`)).status, path).toBe(200);
    } finally {
      await guide.stop();
      rmSync(folder, { recursive: true, force: true });
    }
  });
}
