// Starts the thread when the server runs from source. The build has worker.ts itself under this name.
import { register } from 'tsx/esm/api';

register();
await import('./worker.ts');
