import { Suspense, lazy, type ComponentProps, type ReactElement } from 'react';
import { Waiting } from '@/components/ui/Blank';

// Dragging needs the gesture and animation libraries, which no visitor should have to load.
const TrailEditor = lazy(() => import('./TrailEditor'));

export function DeferredEditor(props: ComponentProps<typeof TrailEditor>): ReactElement {
  return (
    <Suspense fallback={<Waiting />}>
      <TrailEditor {...props} />
    </Suspense>
  );
}
