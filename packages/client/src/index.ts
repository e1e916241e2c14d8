export * from './all-pages';
export * from './api-client';
export * from './api-error';
export * from './http-client';
export type { Connection } from './transport';
