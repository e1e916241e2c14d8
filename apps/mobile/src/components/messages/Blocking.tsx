import type { Thread } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Action, IconAction } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { correspondent, useBlocking } from '@/hooks/threads';
import { useOnline } from '@/stores/connectivity';
import { ask } from '@/stores/question';

export function BlockButton({ thread }: { thread: Thread }): ReactElement {
  const online = useOnline();
  const blocking = useBlocking(thread.id);
  async function blockAfterAsking(): Promise<void> {
    const confirmed = await ask({
      title: `Block ${correspondent(thread)}?`,
      message: 'They will see that they are blocked, and cannot write here until you unblock them.',
      action: 'Block',
      destructive: true,
    });
    if (confirmed) blocking.mutate(true);
  }
  return (
    <IconAction
      icon="cancel"
      label={`Block ${correspondent(thread)}`}
      disabled={!online || blocking.isPending}
      onPress={blockAfterAsking}
    />
  );
}

export function Unblock({ thread }: { thread: Thread }): ReactElement {
  const blocking = useBlocking(thread.id);
  return (
    <View style={layout.padded}>
      <Muted style={layout.centered}>{`You have blocked ${correspondent(thread)}.`}</Muted>
      <Action
        label="Unblock"
        emphasis="tonal"
        disabled={!useOnline()}
        busy={blocking.isPending}
        onPress={() => blocking.mutate(false)}
      />
    </View>
  );
}
