import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";

/** For what a browser shows. The token is in `localStorage`, so no script may run but our own files. */
export function pageHeaders(...alsoScripts: string[]): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      scriptSrc: [SELF, ...alsoScripts],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      // A picked photo is read back from its blob or data address.
      connectSrc: [SELF, 'blob:', 'data:'],
      workerSrc: [SELF, 'blob:'],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
    strictTransportSecurity: 'max-age=31536000',
    xFrameOptions: 'DENY',
  });
}
