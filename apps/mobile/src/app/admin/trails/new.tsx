export { NewTrailScreen as default } from '@/components/trail/editor/AdminTrailScreens';
