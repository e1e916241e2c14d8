export { EventScreen as default } from '@/components/event/EventScreen';
