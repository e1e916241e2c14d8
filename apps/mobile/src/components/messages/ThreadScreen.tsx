import { isBlocked, isBlocking, SENDER_BLOCKED } from '@winery-guide/rules';
import type { Conversation, Thread } from '@winery-guide/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { Blank } from '@/components/ui/Blank';
import { layout } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Muted } from '@/components/ui/Words';
import { correspondent, useConversation } from '@/hooks/threads';
import { useUser } from '@/stores/session';
import { BlockButton, Unblock } from './Blocking';
import { Composer } from './Composer';
import { Transcript } from './Transcript';
import { UnstaffedBlank } from './Unstaffed';

const VISITOR_GONE = 'This visitor has deleted their account, so an answer would reach nobody.';

function Reading({ conversation }: { conversation: Conversation }): ReactElement {
  if (conversation.items.length > 0) return <Transcript conversation={conversation} />;
  if (conversation.unstaffed) return <UnstaffedBlank wineryId={conversation.thread.wineryId} />;
  return (
    <Blank
      icon="message-outline"
      title="Say hello"
      message="Ask about a visit, a wine or an event. The answer will come here."
    />
  );
}

function Writing({ thread }: { thread: Thread }): ReactElement {
  if (isBlocking(thread)) return <Unblock thread={thread} />;
  const obstacle = thread.userId === null ? VISITOR_GONE : isBlocked(thread) && SENDER_BLOCKED;
  if (obstacle) return <Muted style={[layout.padded, layout.centered]}>{obstacle}</Muted>;
  return <Composer threadId={thread.id} />;
}

function OpenThread({ id }: { id: string }): ReactElement {
  const query = useConversation(id);
  const { thread, items = [] } = query.data ?? {};
  const mayBlock = thread && items.length > 0 && thread.userId !== null && !isBlocking(thread);
  return (
    <Screen
      title={thread ? correspondent(thread) : 'Messages'}
      actions={mayBlock && <BlockButton thread={thread} />}
    >
      <SignedInOnly title="Sign in to see your messages">
        <Loaded query={query} noun="thread">
          {(conversation) => (
            <>
              <Reading conversation={conversation} />
              <Writing thread={conversation.thread} />
            </>
          )}
        </Loaded>
      </SignedInOnly>
    </Screen>
  );
}

export function ThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The screen stays open through a sign-out, and must keep nothing for whoever signs in next.
  return <OpenThread key={`${id} ${useUser()?.id}`} id={id} />;
}
