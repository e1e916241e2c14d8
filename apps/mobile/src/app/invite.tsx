export { InviteScreen as default } from '@/components/console/InviteScreen';
