export * from './describe';
export * from './label';
export * from './opening';
export * from './public-holidays';
export * from './seasons';
export * from './slips';
export { hoursOn, rankedSeasons, seasonOn } from './timetable';
export * from './unsent-hours';
export * from './winery-day';
