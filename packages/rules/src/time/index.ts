export * from './calendar';
export * from './format';
export * from './months';
export * from './zone-clock';
