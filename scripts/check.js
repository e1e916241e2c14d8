// Lints, type-checks and tests what has changed since a commit: HEAD, unless another is given.
import { Buffer } from 'node:buffer';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

const VITEST = ['vitest', 'related', '--run', '--passWithNoTests'];
const TEST_COMMANDS = {
  'packages/schemas': VITEST,
  'packages/rules': VITEST,
  'packages/client': VITEST,
  'apps/backend': VITEST,
  'apps/mobile': ['jest', '--selectProjects=ios', '--passWithNoTests', '--findRelatedTests'],
};

const git = (...args) => execFileSync('git', args, { encoding: 'utf8' }).split('\0');
const changed = [
  ...git('diff', '--name-only', '-z', process.argv[2] ?? 'HEAD'),
  ...git('ls-files', '--others', '--exclude-standard', '-z'),
].filter((file) => /\.m?[jt]sx?$/.test(file) && existsSync(file));

// A screen's tests reach it through the router, which no import shows.
const testsBeside = (file) =>
  readdirSync(dirname(file))
    .filter((name) => /\.test\.tsx$/.test(name))
    .map((name) => join(dirname(file), name));

/** Prints a command's output only if it fails, since they all run at once. */
async function run(cwd, [command, ...args]) {
  const child = spawn('pnpm', ['exec', command, ...args], { cwd, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  if (code !== 0) process.exitCode = 1;
  console.log(
    code === 0 ? `Passed: ${command} in ${cwd}` : `${Buffer.concat(output)}\nFailed: ${command} in ${cwd}`,
  );
}

await Promise.all([
  changed.length > 0 && run('.', ['eslint', '--max-warnings=0', '--no-warn-ignored', ...changed]),
  ...[...Object.keys(TEST_COMMANDS), 'bench'].map((folder) => run(folder, ['tsc'])),
  ...Object.entries(TEST_COMMANDS).map(([folder, command]) => {
    const own = changed.filter((file) => file.startsWith(`${folder}/src/`));
    const files = new Set([...own, ...own.flatMap(testsBeside)].map((file) => relative(folder, file)));
    return files.size > 0 && run(folder, [...command, ...files]);
  }),
]);
