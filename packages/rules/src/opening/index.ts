export * from './label';
export * from './opening';
export * from './seasons';
export * from './slips';
