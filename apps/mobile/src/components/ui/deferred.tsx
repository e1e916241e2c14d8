import { Suspense, lazy, type ComponentType, type ReactElement } from 'react';
import { Waiting } from './Blank';

/** A component that the browser loads when it is first shown, rather than with the first script. */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Loaded = lazy(load);
  return function Deferred(props: Props): ReactElement {
    return (
      <Suspense fallback={<Waiting />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
