export * from './search';
export * from './word-list';
