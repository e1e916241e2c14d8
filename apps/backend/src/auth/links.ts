import type { IssuedLink } from '@winery-guide/schemas';
import { createHash, randomBytes } from 'node:crypto';
import type { Services } from '../services';

/** Only this is stored, so a copy of the database holds no working link. */
export function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function newLink({ publicUrl }: Services, page: string, lifeMs: number): Omit<IssuedLink, 'mailed'> {
  const token = randomBytes(24).toString('base64url');
  const expiresAt = new Date(Date.now() + lifeMs).toISOString();
  return { token, link: `${publicUrl}/${page}?token=${token}`, expiresAt };
}
