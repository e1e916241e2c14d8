import type { ReactElement } from 'react';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { Screen } from '@/components/ui/Screen';
import { ThreadList } from './ThreadList';

export function MessagesScreen(): ReactElement {
  return (
    <Screen tab title="Messages">
      <SignedInOnly title="Sign in to see your messages">
        <ThreadList />
      </SignedInOnly>
    </Screen>
  );
}
