// Metro cannot bundle a worker, so MapLibre's is served from public/ as it comes.
import { copyFile } from 'node:fs/promises';

const WORKER = 'maplibre-gl-worker.mjs';

await copyFile(new URL(import.meta.resolve(`maplibre-gl/dist/${WORKER}`)), `public/${WORKER}`);
