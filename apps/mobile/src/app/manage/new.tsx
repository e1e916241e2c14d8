export { NewWineryScreen as default } from '@/components/console/ProfileScreen';
