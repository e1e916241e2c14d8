export { TrailsScreen as default } from '@/components/trail/TrailsScreen';
