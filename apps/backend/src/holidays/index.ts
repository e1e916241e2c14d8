export { countryOf, majorHolidays, namedHolidays, publicHolidays } from './countries';
