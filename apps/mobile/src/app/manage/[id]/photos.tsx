export { PhotosScreen as default } from '@/components/console/PhotosScreen';
