export { TermsScreen as default } from '@/components/account/policies/PolicyScreens';
