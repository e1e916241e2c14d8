import type { UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '@winery-guide/client';

export type Loadable<T> = Pick<UseQueryResult<T>, 'data' | 'error' | 'dataUpdatedAt' | 'errorUpdatedAt'> & {
  refetch(): unknown;
};

export type LoadStatus = Omit<Loadable<unknown>, 'data' | 'dataUpdatedAt'>;

/** How a request went, for data that is read from somewhere other than its query. */
export function statusOf({ error, errorUpdatedAt, refetch }: LoadStatus): LoadStatus {
  return { error, errorUpdatedAt, refetch };
}

/** Stands for the server's refusal where the device already knows that something has left the guide. */
export const GONE = new ApiError(404, { message: 'Not found' });
