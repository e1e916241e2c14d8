import { cp } from 'node:fs/promises';
import { defineConfig } from 'tsup';
import root from '../../package.json';
import backend from './package.json';

const outDir = '../../dist/server';
const installed = Object.keys(root.dependencies);

// An installed copy has only the root package's dependencies beside it, so all others are bundled.
export default defineConfig({
  entry: {
    main: 'src/main.ts',
    'member-list-job': 'src/import/job.ts',
    'roads-worker': 'src/roads/worker.ts',
    'tiles-worker': 'src/tiles/worker.ts',
  },
  outDir,
  format: 'esm',
  target: 'node20',
  clean: true,
  removeNodeProtocol: false,
  external: [...installed, 'pg-native'],
  noExternal: Object.keys(backend.dependencies)
    .filter((name) => !installed.includes(name))
    .map((name) => new RegExp(`^${name}(/|$)`)),
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  async onSuccess() {
    await cp('data', `${outDir}/data`, { recursive: true });
    await cp('node_modules/@scalar/api-reference/dist/browser/standalone.js', `${outDir}/api-reference.js`);
  },
});
