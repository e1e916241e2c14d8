export { ResetLinkScreen as default } from '@/components/console/AdminScreens';
