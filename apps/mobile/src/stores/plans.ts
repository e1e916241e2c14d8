export { useDays as usePlans } from './days';
