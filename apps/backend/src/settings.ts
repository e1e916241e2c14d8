import { isLoopback } from '@winery-guide/rules';
import { faultsByField } from '@winery-guide/schemas';
import { resolve } from 'node:path';
import * as z from 'zod';
import { BUILT_WEB_DIR } from './paths';

const PORT_RANGE = 'must be a number from 0 to 65535';

const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const environmentSchema = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/guide')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE).default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://guide.example.org'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .union([z.stringbool().transform(Number), z.coerce.number().int().min(0)], {
      error: 'must be true, false or the number of proxies',
    })
    .default(0),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().optional(),
  GEOCODER_URL: address(/^https?$/, 'https://nominatim.example.org'),
  WEB_DIR: z.string().default(BUILT_WEB_DIR),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Environment = Record<string, string | undefined>;
export type Settings = z.output<typeof environmentSchema>;

/** A setting that is empty counts as not set. */
export function readSettings(environment: Environment = process.env): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = Object.entries(faultsByField(error)).map(([name, fault]) => `${name} ${fault}.`);
    throw new Error(faults.join('\n'));
  }
  return {
    ...data,
    DATA_DIR: resolve(data.DATA_DIR),
    WEB_DIR: resolve(data.WEB_DIR),
    PUBLIC_URL: data.PUBLIC_URL?.replace(/\/+$/, ''),
  };
}

/** Throws unless every request that leaves this machine will be encrypted. */
export function checkTransport({ HOST, PUBLIC_URL, TLS_CERT, TLS_KEY, TRUST_PROXY }: Settings): void {
  if (Boolean(TLS_CERT) !== Boolean(TLS_KEY)) throw new Error('Set both TLS_CERT and TLS_KEY, or neither.');
  if (!isLoopback(HOST) && !TLS_CERT && !TRUST_PROXY) {
    throw new Error(
      `Plain HTTP is served on loopback only. To listen on ${HOST}, set TLS_CERT and TLS_KEY, ` +
        'or set TRUST_PROXY if a proxy in front of this server provides TLS.',
    );
  }
  if (!PUBLIC_URL) {
    if (isLoopback(HOST)) return;
    throw new Error(`To listen on ${HOST}, set PUBLIC_URL to the https address that visitors use.`);
  }
  const { protocol, hostname } = new URL(PUBLIC_URL);
  if (protocol !== 'https:' && !(isLoopback(HOST) && isLoopback(hostname))) {
    throw new Error('PUBLIC_URL must start with https, except on loopback.');
  }
}
