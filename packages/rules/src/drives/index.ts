export * from './drive';
export * from './line';
export * from './table';
