export { StaffScreen as default } from '@/components/console/StaffScreen';
