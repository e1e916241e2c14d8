import type { ReactElement } from 'react';
import { Blank } from '@/components/ui/Blank';
import { Card } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { CallButton } from '@/components/winery/CallButton';
import { useWineriesById } from '@/hooks/wineries';

const MAY_GO_UNANSWERED = 'This winery has no staff in the guide, so a message may go unanswered.';

function CallInstead({ wineryId }: { wineryId: string }): ReactElement | undefined {
  // Asking would leave the winery on the device, as a trace of the thread after signing out.
  const winery = useWineriesById([wineryId], { ask: false }).data?.found.get(wineryId);
  return winery && <CallButton winery={winery} />;
}

/** Before the first message. */
export function UnstaffedBlank({ wineryId }: { wineryId: string }): ReactElement {
  return (
    <Blank icon="message-outline" title="Nobody is here to answer" message={MAY_GO_UNANSWERED}>
      <CallInstead wineryId={wineryId} />
    </Blank>
  );
}

/** Under the last message. */
export function UnstaffedNote({ wineryId }: { wineryId: string }): ReactElement {
  return (
    <Card>
      <Muted>{MAY_GO_UNANSWERED}</Muted>
      <CallInstead wineryId={wineryId} />
    </Card>
  );
}
