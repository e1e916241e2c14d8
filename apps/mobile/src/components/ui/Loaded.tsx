import { hasStatus, isUnreachable } from '@winery-guide/client';
import type { ReactElement, ReactNode } from 'react';
import type { Loadable } from '@/lib/loadable';
import { failureText } from '@/lib/notices';
import { useOnline } from '@/stores/connectivity';
import { Action } from './Action';
import { Blank, Waiting } from './Blank';
import { OfflineBanner } from './OfflineBanner';

interface Props<T> {
  query: Loadable<T>;
  /** What is being loaded, as in "This winery is not in the guide". */
  noun?: string;
  children(data: T): ReactNode;
}

/** The one place that shows loading, failure, and cached data under the offline banner. */
export function Loaded<T>({ query, noun = 'page', children }: Props<T>): ReactElement {
  const { data, error, dataUpdatedAt, errorUpdatedAt } = query;
  const online = useOnline();
  // A new try clears the error, but not its time.
  const failed = error !== null || errorUpdatedAt > dataUpdatedAt;

  // A refusal outranks the cache: what was hidden or deleted must not live on.
  if (hasStatus(error, 404)) {
    return (
      <Blank
        icon="map-marker-question-outline"
        title="Not found"
        message={`This ${noun} is not in the guide, or no longer is.`}
      />
    );
  }
  if (hasStatus(error, 403)) return <Blank icon="lock-outline" title={failureText(error)} />;
  if (data !== undefined) {
    return (
      <>
        {(failed || !online) && <OfflineBanner updatedAt={dataUpdatedAt} />}
        {children(data)}
      </>
    );
  }
  if (!error) return <Waiting />;
  const offline = isUnreachable(error);
  return (
    <Blank
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={offline ? 'No connection' : 'Could not load'}
      message={
        offline
          ? `This ${noun} is not saved on your device. It will load when the signal returns.`
          : failureText(error)
      }
    >
      <Action label="Try again" emphasis="tonal" onPress={() => void query.refetch()} />
    </Blank>
  );
}
