export { SuspensionsScreen as default } from '@/components/console/Suspensions';
