export { ProfileScreen as default } from '@/components/console/ProfileScreen';
