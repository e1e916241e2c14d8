export { RecordScreen as default } from '@/components/console/RecordScreen';
