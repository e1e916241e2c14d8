export { GuideScreen as default } from '@/components/console/GuideScreen';
