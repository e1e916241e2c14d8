export { openGeocoder, type Geocoder } from './geocoder';
export { placeAt } from './labels';
export { loadGazetteer } from './load';
export { locateAddress, type Address, type NearestWineryKm } from './locate';
export { timezoneAt } from './timezone';
