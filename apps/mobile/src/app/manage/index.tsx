export { WineriesScreen as default } from '@/components/console/WineriesScreen';
