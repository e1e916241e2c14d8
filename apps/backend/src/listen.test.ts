import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { guideForTest } from './testing/fixture';
import { startGuide } from './testing/guide';

it('serves over TLS, and then not in plain HTTP', async () => {
  const cwd = mkdtempSync(join(tmpdir(), 'winery-guide-tls-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', request.split(' '), { cwd, stdio: 'pipe' });
  const TLS_CERT = join(cwd, 'cert.pem');
  const { url } = await guideForTest({ TLS_CERT, TLS_KEY: join(cwd, 'key.pem') });

  const [response] = await once(get(`${url}/api/health`, { ca: readFileSync(TLS_CERT) }), 'response');
  expect(response.socket.authorized).toBe(true);
  expect(await json(response)).toEqual({ status: 'ok' });
  await expect(fetch(`${url.replace('https', 'http')}/api/health`)).rejects.toThrow();
});

it('names a certificate that it cannot read, and a port that is taken', async () => {
  await expect(startGuide({ TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' })).rejects.toThrow(
    /Cannot use TLS_CERT.*missing.pem/,
  );
  const { url } = await guideForTest();
  await expect(startGuide({ PORT: new URL(url).port })).rejects.toThrow(/another program is using it/);
});
