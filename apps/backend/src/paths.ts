import { fileURLToPath } from 'node:url';

const fromSource = import.meta.url.endsWith('.ts');
const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// The bundle runs from dist/server.
export const BUILT_WEB_DIR = beside(fromSource ? '../../../dist/web' : '../web');
export const API_REFERENCE_SCRIPT = beside(
  fromSource ? '../node_modules/@scalar/api-reference/dist/browser/standalone.js' : './api-reference.js',
);
/** Map data that ships with the server. */
export const BUNDLED_DATA_DIR = beside(fromSource ? '../data' : './data');
export const MEMBER_LIST_JOB = beside(fromSource ? './import/job.ts' : './member-list-job.js');
