export * from './better-start';
export * from './on-the-road';
export * from './plan';
export * from './stops';
