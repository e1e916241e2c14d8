import { expect, it } from 'vitest';
import { checkTransport, readSettings } from './settings';

const PUBLIC_URL = 'https://guide.example.org';
const certificate = { TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' };
const check = (env) => () => checkTransport(readSettings(env));

it.for([
  {},
  { HOST: '::1' },
  { HOST: 'localhost', PUBLIC_URL: 'http://localhost:3000' },
  { HOST: '', PORT: '' },
  { HOST: '0.0.0.0', PUBLIC_URL, ...certificate },
  { HOST: '::', PUBLIC_URL, TRUST_PROXY: '2' },
])('starts with %j', (env) => expect(check(env)).not.toThrow());

it.for([
  [{ HOST: '0.0.0.0', PUBLIC_URL }, /loopback only/],
  [{ HOST: '127.0.0.1.example.org', PUBLIC_URL }, /loopback only/],
  [{ HOST: '0.0.0.0', PUBLIC_URL, TRUST_PROXY: 'false' }, /loopback only/],
  [{ HOST: '0.0.0.0', PUBLIC_URL, TRUST_PROXY: '0' }, /loopback only/],
  [{ HOST: '0.0.0.0', TRUST_PROXY: '1' }, /set PUBLIC_URL/],
  [{ HOST: '0.0.0.0', ...certificate }, /set PUBLIC_URL/],
  [{ PUBLIC_URL: 'http://guide.example.org' }, /must start with https/],
  [{ TLS_CERT: 'cert.pem' }, /both TLS_CERT and TLS_KEY/],
  [{ PORT: 'eighty' }, /^PORT must be a number/],
  [{ TRUST_PROXY: 'nginx' }, /^TRUST_PROXY must be true, false or/],
  [{ DATABASE_URL: 'mysql://guide' }, /^DATABASE_URL must be/],
  [{ SMTP_URL: 'mail.example.org' }, /^SMTP_URL must be/],
])('refuses %j', ([env, cause]) => expect(check(env)).toThrow(cause));
