export { HoursRedirect as default } from '@/components/console/attention/HoursRedirect';
