export { AdministratorsScreen as default } from '@/components/console/AdminScreens';
