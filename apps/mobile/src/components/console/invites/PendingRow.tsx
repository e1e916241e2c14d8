import type { PendingInvite } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, Row } from '@/components/ui/Layout';
import { formatMoment } from '@/components/ui/OfflineBanner';
import { Fact, Muted } from '@/components/ui/Words';
import { invite, linkOf, withdrawInvite } from '@/hooks/invites';
import { notify } from '@/lib/notices';
import { dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import { CopyLink } from '../LinkCard';
import { WriteAction } from '../WriteAction';

export function PendingRow({ pending }: { pending: PendingInvite }): ReactElement {
  const { id, email, wineries, mailed } = pending;
  const until = formatMoment(Date.parse(pending.expiresAt), useNow(), useReader());
  const link = linkOf(pending);

  async function resend(): Promise<void> {
    const issued = await invite({ email, wineryIds: wineries.map((winery) => winery.id) });
    notify(
      issued.mailed ? `Mailed to ${email} again` : 'No mail was sent. Copy the new link and pass it on.',
    );
  }

  return (
    <Row>
      <Text variant="titleMedium">{wineries.map(({ name }) => name).join(', ')}</Text>
      <Muted>{email}</Muted>
      <Fact icon={mailed ? 'email-check-outline' : 'email-off-outline'}>
        {dotted(mailed ? 'Mailed' : 'Not mailed', `works until ${until}`)}
      </Fact>
      <View style={layout.wrap}>
        {link && !mailed && <CopyLink link={link} spokenAs={`Copy link for ${email}`} />}
        <WriteAction label="Resend" spokenAs={`Resend to ${email}`} write={resend} />
        <WriteAction
          label="Withdraw"
          spokenAs={`Withdraw ${email}`}
          emphasis="danger"
          question={{
            title: `Withdraw the invitation to ${email}?`,
            message: 'Its link stops working at once.',
            action: 'Withdraw',
            destructive: true,
          }}
          write={() => withdrawInvite(id)}
        />
      </View>
    </Row>
  );
}
