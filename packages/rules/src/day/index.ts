export * from './shortest-order';
