export { openGeocoder, type Geocoder, type GeocoderOptions } from './geocoder';
export type { Address, NearestWineryKm } from './locate';
export { timezoneAt } from './timezone';
