import type { Winery } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Blank } from '@/components/ui/Blank';
import { Muted } from '@/components/ui/Words';
import { useStaff } from '@/hooks/console';
import { api } from '@/stores/api';
import { EmailForm } from './EmailForm';
import { useIsAdmin } from './Hiding';
import { LinkCard } from './LinkCard';
import { Members } from './Members';
import { WineryFrame } from './WineryFrame';
import { WriteAction } from './WriteAction';

function Staff({ winery: { id, name } }: { winery: Winery }): ReactElement {
  return (
    <EmailForm
      intro={<Muted variant="bodyLarge">{`Staff keep ${name} up to date and answer its messages.`}</Muted>}
      label="E-mail to invite"
      submitLabel="Invite"
      save={(email) => api().people.invite({ email, wineryIds: [id] })}
      outcome={(issued, email) => <LinkCard issued={issued} email={email} />}
    >
      <Members
        title="On the staff"
        query={useStaff(id)}
        action={({ id: userId, email }) => (
          <WriteAction
            label="Remove"
            spokenAs={`Remove ${email}`}
            emphasis="danger"
            question={{
              title: `Remove ${email}?`,
              message: `They keep their account, but can no longer edit ${name} or read its messages.`,
              action: 'Remove',
              destructive: true,
            }}
            write={() => api().people.removeStaff(id, userId)}
          />
        )}
      />
    </EmailForm>
  );
}

export function StaffScreen(): ReactElement {
  const admin = useIsAdmin();
  return (
    <WineryFrame holdsForm title="Staff">
      {(winery) =>
        admin ? (
          <Staff winery={winery} />
        ) : (
          <Blank
            icon="lock-outline"
            title="Not allowed"
            message="An administrator invites and removes staff."
          />
        )
      }
    </WineryFrame>
  );
}
