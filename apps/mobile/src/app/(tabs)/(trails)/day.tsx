export { DayLinkScreen as default } from '@/components/day/DayLinkScreen';
