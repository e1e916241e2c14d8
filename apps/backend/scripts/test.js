// Runs the suite on SQLite, then on a throwaway PostgreSQL cluster where PostgreSQL is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findPostgres, withThrowawayCluster } from './postgres.js';

async function passesOn(name, url) {
  console.log(`\nBackend tests on ${name}`);
  const env = { ...process.env, TEST_DATABASE_URL: url };
  const [code] = await once(
    spawn('vitest', ['run', ...process.argv.slice(2)], { stdio: 'inherit', env }),
    'exit',
  );
  return code === 0;
}

async function passesOnPostgres() {
  if (process.env.TEST_DATABASE_URL) return passesOn('PostgreSQL', process.env.TEST_DATABASE_URL);
  const binaries = findPostgres();
  if (binaries) {
    // Ctrl-C reaches Vitest too. This process stays to stop the cluster.
    process.on('SIGINT', () => {});
    return withThrowawayCluster(binaries, (url) => passesOn('PostgreSQL', url), ['max_connections=400']);
  }
  console.log('PostgreSQL is not installed, so the backend tests ran on SQLite only.');
  return true;
}

process.exitCode = (await passesOn('SQLite', '')) && (await passesOnPostgres()) ? 0 : 1;
