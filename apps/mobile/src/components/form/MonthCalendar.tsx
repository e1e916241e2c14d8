export { default as MonthCalendar } from './MonthGrid';
