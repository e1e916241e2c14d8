export { AdminHome as default } from '@/components/console/AdminHome';
