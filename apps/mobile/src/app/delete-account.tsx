export { DeletionScreen as default } from '@/components/account/policies/PolicyScreens';
