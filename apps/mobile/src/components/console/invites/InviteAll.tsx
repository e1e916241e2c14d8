import { WINERIES_PER_INVITE, type InviteInput, type Uninvited } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { invite } from '@/hooks/invites';
import { notify } from '@/lib/notices';
import { counted } from '@/lib/wording';
import { WriteAction } from '../WriteAction';

/** Someone who is the contact of several wineries gets one invitation for them all. */
function invitationsFor(wineries: Uninvited[]): InviteInput[] {
  const invitations: InviteInput[] = [];
  const latest = new Map<string, string[]>();
  for (const { id, email } of wineries) {
    if (!email) continue;
    let wineryIds = latest.get(email);
    if (!wineryIds || wineryIds.length === WINERIES_PER_INVITE) {
      latest.set(email, (wineryIds = []));
      invitations.push({ email, wineryIds });
    }
    wineryIds.push(id);
  }
  return invitations;
}

/** One call an address, so that a slow mail server times none out. If it is cut short, the rest stay listed. */
export function InviteAll({ wineries }: { wineries: Uninvited[] }): ReactElement | null {
  const [progress, setProgress] = useState<string>();
  const invitations = invitationsFor(wineries);
  if (invitations.length === 0) return null;
  const reached = counted(wineries.filter(({ email }) => email).length, 'winery', 'wineries');

  async function inviteAll(): Promise<void> {
    let unmailed = 0;
    for (const [index, invitation] of invitations.entries()) {
      setProgress(`Inviting ${index + 1} of ${invitations.length}`);
      if (!(await invite(invitation)).mailed) unmailed++;
    }
    notify(
      unmailed > 0
        ? `${counted(unmailed, 'invitation')} could not be mailed. Copy each link and pass it on.`
        : `Mailed ${counted(invitations.length, 'invitation')}`,
    );
  }

  return (
    <WriteAction
      label={progress ?? 'Invite all'}
      icon="send"
      emphasis="filled"
      question={{
        title: `Invite the staff of ${reached}?`,
        message: `A link goes to ${counted(invitations.length, 'address', 'addresses')}. Whoever opens one can edit that winery and read its messages.`,
        action: 'Send invitations',
      }}
      write={() => inviteAll().finally(() => setProgress(undefined))}
    />
  );
}
