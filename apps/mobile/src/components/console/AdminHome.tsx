import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useGuide } from '@/hooks/guide';
import { useManagedCounts } from '@/hooks/managed-wineries';
import { counted, dotted } from '@/lib/wording';
import { ReportsRow } from './reports/ReportsRow';

export function AdminHome(): ReactElement {
  const inNeed = useManagedCounts().data?.needs.any;
  const { name, contactEmail } = useGuide();
  return (
    <Screen title="Admin console">
      <ScrollView>
        <MenuRow
          icon="alert-circle-outline"
          label="Needs attention"
          detail={inNeed === undefined ? 'Hours, pins and staff' : counted(inNeed, 'winery', 'wineries')}
          to="/manage?needs=any"
        />
        <MenuRow icon="store-outline" label="Wineries" detail="Create, publish and hide them" to="/manage" />
        <MenuRow
          icon="file-upload-outline"
          label="Member list"
          detail="Upload or download a sheet of wineries"
          to="/admin/member-list"
        />
        <MenuRow
          icon="email-outline"
          label="Invitations"
          detail="Invite staff, and see who has yet to accept"
          to="/admin/invitations"
        />
        <ReportsRow />
        <MenuRow
          icon="map-marker-path"
          label="Trails"
          detail="Build them from published wineries"
          to="/admin/trails"
        />
        <MenuRow
          icon="information-outline"
          label="Name and contact"
          detail={dotted(name, contactEmail ?? 'No contact address')}
          to="/admin/guide"
        />
        <MenuRow
          icon="shield-account-outline"
          label="Administrators"
          detail="Name and remove them"
          to="/admin/administrators"
        />
        <MenuRow
          icon="account-cancel-outline"
          label="Suspended accounts"
          detail="Suspend and reinstate them"
          to="/admin/suspensions"
        />
        <MenuRow
          icon="lock-reset"
          label="Password reset"
          detail="Issue a link for someone who is locked out"
          to="/admin/password-reset"
        />
      </ScrollView>
    </Screen>
  );
}
