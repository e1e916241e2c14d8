export { EditTrailScreen as default } from '@/components/trail/editor/AdminTrailScreens';
