import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { Fact, Muted } from '@/components/ui/Words';
import { useAdministrators } from '@/hooks/console';
import { api } from '@/stores/api';
import { EmailForm } from './EmailForm';
import { LinkCard } from './LinkCard';
import { Members } from './Members';
import { MenuRow } from '@/components/ui/MenuRow';

export function AdminHome(): ReactElement {
  return (
    <Screen title="Admin console">
      <ScrollView>
        <MenuRow
          icon="store-outline"
          label="Wineries"
          detail="Create, publish and hide them, and invite their staff"
          to="/manage"
        />
        <MenuRow
          icon="map-marker-path"
          label="Trails"
          detail="Build them from published wineries"
          to="/admin/trails"
        />
        <MenuRow
          icon="shield-account-outline"
          label="Administrators"
          detail="See them, and name another"
          to="/admin/administrators"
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

export function AdministratorsScreen(): ReactElement {
  return (
    <Screen title="Administrators">
      <EmailForm
        intro={
          <Muted variant="bodyLarge">
            To name another administrator, give the address that they registered with.
          </Muted>
        }
        label="Their e-mail"
        submitLabel="Make administrator"
        question={(email) => ({
          title: `Make ${email} an administrator?`,
          message:
            'They will be able to change everything, and you cannot take it back. Addresses are not verified, so make sure that the account is theirs.',
          action: 'Confirm',
        })}
        save={(email) => api().people.addAdmin(email)}
        outcome={({ email }) => <Fact icon="check">{`${email} is now an administrator.`}</Fact>}
      >
        <Members title="Who they are" query={useAdministrators()} />
      </EmailForm>
    </Screen>
  );
}

export function ResetLinkScreen(): ReactElement {
  return (
    <Screen title="Password reset">
      <EmailForm
        intro={
          <Muted variant="bodyLarge">
            Where the server sends no mail, issue a link here. It opens the account, so pass it only to its
            owner.
          </Muted>
        }
        label="Their e-mail"
        submitLabel="Issue link"
        save={(email) => api().people.issueReset(email)}
        outcome={(issued, email) => <LinkCard issued={issued} email={email} />}
      />
    </Screen>
  );
}
