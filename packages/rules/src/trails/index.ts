export * from './stops';
