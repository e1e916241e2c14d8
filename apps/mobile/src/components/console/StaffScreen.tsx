import type { IssuedLink, Winery } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { Heading, Muted } from '@/components/ui/Words';
import { invite, useContact, usePendingInvites } from '@/hooks/invites';
import { removeStaff, useStaff } from '@/hooks/people';
import { notify } from '@/lib/notices';
import { useNextInRound } from './attention/round';
import { EmailForm } from './EmailForm';
import { useIsAdmin } from './Hiding';
import { ContactRow } from './invites/ContactRow';
import { PendingRow } from './invites/PendingRow';
import { LinkCard } from './LinkCard';
import { FullWidth, Members } from './Members';
import { WineryFrame } from './WineryFrame';

function Invited({ wineryId }: { wineryId: string }): ReactElement | null {
  const pending = usePendingInvites().data?.filter(({ wineries }) =>
    wineries.some(({ id }) => id === wineryId),
  );
  if (!pending?.length) return null;
  return (
    <>
      <Heading>Invited</Heading>
      <FullWidth>
        {pending.map((each) => (
          <PendingRow key={each.id} pending={each} />
        ))}
      </FullWidth>
    </>
  );
}

function Staff({ winery: { id, name } }: { winery: Winery }): ReactElement {
  const [contact, staff, next] = [useContact(id), useStaff(id), useNextInRound()];
  // A link that was not mailed must stay in view.
  function leadOn({ mailed }: IssuedLink): void {
    if (!mailed || !next) return;
    notify('Invitation mailed');
    void next();
  }
  return (
    <Loaded query={contact}>
      {({ email: suggested }) => (
        <EmailForm
          intro={
            <Muted variant="bodyLarge">{`Staff keep ${name} up to date and answer its messages.`}</Muted>
          }
          label="E-mail to invite"
          submitLabel="Invite"
          suggested={next && suggested}
          save={(email) => invite({ email, wineryIds: [id] })}
          outcome={(issued, email) => <LinkCard issued={issued} email={email} />}
          onSaved={leadOn}
        >
          <Members
            title="On the staff"
            query={staff}
            afterRemoval={`They keep their account, but can no longer edit ${name} or read its messages.`}
            remove={(userId) => removeStaff(id, userId)}
          />
          <Invited wineryId={id} />
          <FullWidth>
            <ContactRow wineryId={id} title="Contact address" email={suggested} />
          </FullWidth>
        </EmailForm>
      )}
    </Loaded>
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
