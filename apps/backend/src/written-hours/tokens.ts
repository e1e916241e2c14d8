export { EVERY_DAY, WEEKDAYS } from './weekdays';
