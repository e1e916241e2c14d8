import type { Conversation } from '@winery-guide/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { Blank } from '@/components/ui/Blank';
import { layout } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Muted } from '@/components/ui/Words';
import { correspondent, useConversation } from '@/hooks/threads';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

function Transcript({ thread, items }: Conversation): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });
  if (items.length === 0) {
    return (
      <Blank
        icon="message-outline"
        title="Say hello"
        message="Ask about a visit, a wine or an event. The answer will come here."
      />
    );
  }
  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.padded, styles.transcript]}
      onLayout={showNewest}
      onContentSizeChange={showNewest}
    >
      {thread.side === 'winery' && (
        <Muted style={layout.centered}>{`You answer as ${thread.wineryName}.`}</Muted>
      )}
      {items.map((message) => (
        <Bubble key={message.id} message={message} own={message.side === thread.side} />
      ))}
    </ScrollView>
  );
}

export function ThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConversation(id);
  return (
    <Screen title={query.data ? correspondent(query.data.thread) : 'Messages'}>
      <SignedInOnly title="Sign in to see your messages">
        <Loaded query={query} noun="thread">
          {(conversation) => (
            <>
              <Transcript {...conversation} />
              {conversation.thread.userId === null ? (
                <Muted style={[layout.padded, layout.centered]}>
                  This visitor has deleted their account, so an answer would reach nobody.
                </Muted>
              ) : (
                <Composer threadId={id} />
              )}
            </>
          )}
        </Loaded>
      </SignedInOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({ transcript: { flexGrow: 1, justifyContent: 'flex-end' } });
