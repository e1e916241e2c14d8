export * from './calendar';
export * from './format';
export * from './months';
export * from './time-range';
export * from './yearly-days';
export * from './zone-clock';
