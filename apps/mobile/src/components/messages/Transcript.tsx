import type { Conversation } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { useTranscript } from '@/hooks/threads';
import { space } from '@/lib/theme';
import { Bubble } from './Bubble';
import { OlderButton } from './OlderButton';
import { UnstaffedNote } from './Unstaffed';
import { useReadingPlace } from './useReadingPlace';

export function Transcript({ conversation }: { conversation: Conversation }): ReactElement {
  const { side, wineryId, wineryName } = conversation.thread;
  const { items, older, replace } = useTranscript(conversation);
  const { scrollProps, missed, showNewest } = useReadingPlace(items);
  return (
    <View style={layout.fill}>
      <ScrollView
        {...scrollProps}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.padded, styles.transcript]}
      >
        {side === 'winery' && <Muted style={layout.centered}>{`You answer as ${wineryName}.`}</Muted>}
        {older && <OlderButton older={older} />}
        {items.map((message) => (
          <Bubble key={message.id} message={message} own={message.side === side} onChanged={replace} />
        ))}
        {side === 'visitor' && conversation.unstaffed && <UnstaffedNote wineryId={wineryId} />}
      </ScrollView>
      {missed && (
        <Action
          label="New message"
          icon="arrow-down"
          emphasis="filled"
          style={styles.missed}
          onPress={showNewest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { flexGrow: 1, justifyContent: 'flex-end' },
  missed: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
});
