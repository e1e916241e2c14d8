import type { IssuedLink } from '@winery-guide/schemas';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { Card } from '@/components/ui/Layout';
import { formatMoment } from '@/components/ui/OfflineBanner';
import { Fact, Muted } from '@/components/ui/Words';
import { notify } from '@/lib/notices';
import { useNow, useReader } from '@/stores/clock';

export function CopyLink({ link, spokenAs }: { link: string; spokenAs?: string }): ReactElement {
  async function copy(): Promise<void> {
    notify((await setStringAsync(link)) ? 'Link copied' : 'The link could not be copied.');
  }
  return <Action label="Copy link" spokenAs={spokenAs} icon="content-copy" emphasis="tonal" onPress={copy} />;
}

/** A single-use link. The server keeps no copy, so this is the only time that it is shown. */
export function LinkCard({ issued, email }: { issued: IssuedLink; email: string }): ReactElement {
  const until = formatMoment(Date.parse(issued.expiresAt), useNow(), useReader());
  return (
    <Card role="status">
      <Fact icon={issued.mailed ? 'email-check-outline' : 'email-off-outline'}>
        {issued.mailed ? `Mailed to ${email}.` : `No mail was sent. Pass this link to ${email} yourself.`}
      </Fact>
      <Text selectable variant="bodyMedium">
        {issued.link}
      </Text>
      <Muted variant="bodySmall">{`It works once, until ${until}, for whoever opens it.`}</Muted>
      <CopyLink link={issued.link} />
    </Card>
  );
}
