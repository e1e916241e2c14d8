import type { ErrorBody } from '@winery-guide/schemas';

/** The status of a call that got no answer: no network, or a timeout. */
export const NO_ANSWER = 0;

export class ApiError extends Error {
  readonly status: number;
  readonly fields: Record<string, string>;
  /** How long the server asked the caller to wait. */
  readonly waitMs: number | undefined;

  constructor(status: number, { message, fields = {} }: ErrorBody, waitMs?: number) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.fields = fields;
    this.waitMs = waitMs;
  }

  static noAnswer(): ApiError {
    return new ApiError(NO_ANSWER, { message: 'The guide could not be reached. Check your connection.' });
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** True when the server could not answer, as opposed to answering with a refusal. */
export function isUnreachable(error: unknown): boolean {
  return hasStatus(error, NO_ANSWER, 502, 503, 504);
}
