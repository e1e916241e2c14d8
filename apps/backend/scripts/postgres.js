import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './free-port.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, if it is installed. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  return folders.find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))));
}

/** Runs work with the address of a new cluster on loopback, which is then removed. */
export async function withThrowawayCluster(binaries, work, settings) {
  const folder = mkdtempSync(join(tmpdir(), 'winery-guide-postgres-'));
  // PostgreSQL refuses to run as root.
  const postgresId = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid?.() === 0 ? { uid: postgresId('-u'), gid: postgresId('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (name, ...args) =>
    execFileSync(join(binaries, name), ['-D', join(folder, 'data'), ...args], { ...owner, cwd: folder });

  const port = await freePort();
  try {
    run('initdb', '--username=guide', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
    const options = `-p ${port} -h 127.0.0.1 -k '' -c ${['fsync=off', ...settings].join(' -c ')}`;
    run('pg_ctl', 'start', '--wait', '--log=postgres.log', `--options=${options}`);
    try {
      return await work(`postgres://guide@127.0.0.1:${port}/postgres`);
    } finally {
      run('pg_ctl', 'stop', '--mode=immediate');
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
