import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Action } from '@/components/ui/Action';
import { useStartThread } from '@/hooks/threads';
import { useOnline } from '@/stores/connectivity';
import { useUser } from '@/stores/session';

/** Opens the user's thread with a winery. A guest does not see it. */
export function MessageButton({
  wineryId,
  style,
}: {
  wineryId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const online = useOnline();
  const start = useStartThread();
  if (!useUser()) return null;
  return (
    <Action
      label="Message"
      icon="message-outline"
      emphasis="tonal"
      style={style}
      disabled={!online}
      busy={start.isPending}
      onPress={() => start.mutate(wineryId, { onSuccess: ({ id }) => router.push(`/threads/${id}`) })}
    />
  );
}
