export { AdminTrailsScreen as default } from '@/components/trail/editor/AdminTrailScreens';
