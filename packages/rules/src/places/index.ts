export * from './groups';
export * from './names';
export * from './pin-placement';
export * from './slipped-point';
export { mayBeMistyped, oneSlipFrom } from './slips';
export * from './suggestions';
