import type { ReactElement } from 'react';
import { WineryFrame } from '@/components/console/WineryFrame';
import { ThreadList } from '@/components/messages/ThreadList';

export default function InboxRoute(): ReactElement {
  return <WineryFrame title="Inbox">{({ id }) => <ThreadList wineryId={id} />}</WineryFrame>;
}
