export { AdminHome as default } from '@/components/console/AdminScreens';
