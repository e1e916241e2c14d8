import { bareServerUrl, isLoopback } from '@winery-guide/rules';
import { errorSchema } from '@winery-guide/schemas';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError } from './api-error';

const READ_TIMEOUT_MS = 10_000;
// Long enough for a photo on one bar of signal.
const WRITE_TIMEOUT_MS = 45_000;
/** Escaping leaves an id of "", "." or ".." as it is, and the path would then name another resource. */
const COLLAPSING_SEGMENT = /\/\.{0,2}(\/|$)/;

export interface Connection {
  /** The server's address, without `/api`. */
  serverUrl: string;
  token(): string | null;
  /** Told how each call ended, and which token it carried. */
  onSettled?(error: ApiError | null, token: string | null): void;
  timeoutMs?: number;
}

export type Send = <T>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  options?: Pick<AxiosRequestConfig, 'data' | 'params' | 'timeout'>,
) => Promise<T>;

export function apiRoot(serverUrl: string): string {
  const { protocol, hostname } = new URL(serverUrl);
  if (protocol !== 'https:' && !(protocol === 'http:' && isLoopback(hostname))) {
    throw new Error(`The API address must use https, but it is ${serverUrl}`);
  }
  return `${bareServerUrl(serverUrl)}/api`;
}

export function bearerHeaders(token: string | null): Record<string, string> | undefined {
  return token ? { Authorization: `Bearer ${token}` } : undefined;
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response || error.response.status < 400) return ApiError.noAnswer();
  const { status, data, headers } = error.response;
  return new ApiError(
    status,
    errorSchema.safeParse(data).data ?? { message: `The server answered ${status}.` },
    Number(headers['retry-after']) * 1000 || undefined,
  );
}

export function openTransport(connection: Connection): Send {
  // Strict parsing, so that a Wi-Fi sign-in page counts as no answer and never replaces cached data.
  const http = create({
    baseURL: apiRoot(connection.serverUrl),
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  http.interceptors.response.use((response) =>
    response.status === 204 || typeof response.data === 'object'
      ? response
      : Promise.reject(ApiError.noAnswer()),
  );

  return async (method, url, options) => {
    if (COLLAPSING_SEGMENT.test(url)) throw new ApiError(404, { message: 'Not found' });
    const token = connection.token();
    const timeout =
      connection.timeoutMs ?? options?.timeout ?? (method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
    const response = await http
      .request({ ...options, method, url, timeout, headers: bearerHeaders(token) })
      .catch((cause: unknown) => {
        const error = toApiError(cause);
        connection.onSettled?.(error, token);
        throw error;
      });
    connection.onSettled?.(null, token);
    return response.status === 204 ? undefined : response.data;
  };
}
