import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Fact, Muted } from '@/components/ui/Words';
import { addAdministrator, issueResetLink, removeAdministrator, useAdministrators } from '@/hooks/people';
import { EmailForm } from './EmailForm';
import { LinkCard } from './LinkCard';
import { Members } from './Members';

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
            'They will be able to change everything, and read every message. Addresses are not verified, so make sure that the account is theirs.',
          action: 'Confirm',
        })}
        save={addAdministrator}
        outcome={({ email }) => <Fact icon="check">{`${email} is now an administrator.`}</Fact>}
      >
        <Members
          title="Who they are"
          query={useAdministrators()}
          afterRemoval="They keep their account, and only the wineries whose staff they are on."
          remove={removeAdministrator}
        />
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
        save={issueResetLink}
        outcome={(issued, email) => <LinkCard issued={issued} email={email} />}
      />
    </Screen>
  );
}
