export { MemberListScreen as default } from '@/components/member-list/MemberListScreen';
