export { TrailScreen as default } from '@/components/trail/TrailScreen';
