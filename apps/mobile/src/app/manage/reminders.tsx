export { RemindersScreen as default } from '@/components/console/RemindersScreen';
