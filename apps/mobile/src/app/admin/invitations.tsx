export { InvitationsScreen as default } from '@/components/console/invites/InvitationsScreen';
