export { PrivacyScreen as default } from '@/components/account/policies/PolicyScreens';
