import { deferred } from '@/components/ui/deferred';

// Dragging needs the gesture and animation libraries, which no visitor should have to load.
export const DeferredEditor = deferred(() => import('./TrailEditor'));
