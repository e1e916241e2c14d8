import type { UseQueryResult } from '@tanstack/react-query';

export type Loadable<T> = Pick<UseQueryResult<T>, 'data' | 'error' | 'dataUpdatedAt' | 'errorUpdatedAt'> & {
  refetch(): unknown;
};
