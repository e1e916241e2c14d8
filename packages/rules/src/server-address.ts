const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i;

/** Whether a host is this machine, the only place where plain HTTP is allowed. */
export function isLoopback(host: string): boolean {
  return LOOPBACK.test(host);
}

/** A server's address, however it was given, without `/api` or a last slash. */
export function bareServerUrl(url: string): string {
  return url.replace(/(\/api)?\/*$/, '');
}
