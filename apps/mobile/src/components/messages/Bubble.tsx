import type { Message } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ReportSheet } from '@/components/report/ReportSheet';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { formatMoment } from '@/components/ui/OfflineBanner';
import { Fact, Muted } from '@/components/ui/Words';
import { useHideMessage } from '@/hooks/threads';
import { CARD_SHADOW, space, useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import { useOnline } from '@/stores/connectivity';
import { useUser } from '@/stores/session';
import { PrivatePhoto } from './PrivatePhoto';

const PHOTO_SIDE = 220;

interface Props {
  message: Message;
  onChanged(message: Message): void;
}

function HideButton({ message, onChanged }: Props): ReactElement {
  const hiding = useHideMessage(message);
  const hidden = !message.hidden;
  const label = message.hidden ? 'Restore' : 'Hide';
  return (
    <Action
      label={label}
      spokenAs={`${label} message`}
      disabled={!useOnline()}
      busy={hiding.isPending}
      onPress={() => hiding.mutate(hidden, { onSuccess: () => onChanged({ ...message, hidden }) })}
    />
  );
}

function ReportButton({ messageId }: { messageId: string }): ReactElement {
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <Action label="Report" spokenAs="Report message" onPress={() => setReporting(true)} />
      {reporting && <ReportSheet about={{ messageId }} onClose={() => setReporting(false)} />}
    </>
  );
}

/** A message. Those from the reader's `own` side stand on the right. */
export function Bubble({ message, own, onChanged }: Props & { own: boolean }): ReactElement {
  const colors = useColors();
  const user = useUser();
  const { body, photoId, hidden, senderId, senderName, sentAt } = message;
  const moment = formatMoment(Date.parse(sentAt), useNow(), useReader());
  return (
    <View style={[layout.tight, own ? styles.own : styles.theirs]}>
      <View style={[styles.bubble, { backgroundColor: own ? colors.primaryContainer : colors.surface }]}>
        {hidden && <Fact icon="eye-off-outline">Hidden by an administrator</Fact>}
        {photoId && (
          <PrivatePhoto id={photoId} label={`Photo from ${senderName}`} fit="contain" style={styles.photo} />
        )}
        {body !== '' && (
          <Text selectable variant="bodyLarge">
            {body}
          </Text>
        )}
        {!hidden && !photoId && body === '' && <Fact icon="image-off-outline">Photo removed</Fact>}
      </View>
      <View style={layout.wrap}>
        <Muted variant="bodySmall">{dotted(senderId === user?.id ? 'You' : senderName, moment)}</Muted>
        {!own && !hidden && <ReportButton messageId={message.id} />}
        {user?.role === 'admin' && <HideButton message={message} onChanged={onChanged} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end', marginLeft: space.xl },
  theirs: { alignItems: 'flex-start', marginRight: space.xl },
  bubble: {
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: space.lg,
    boxShadow: CARD_SHADOW,
  },
  photo: { width: PHOTO_SIDE, height: PHOTO_SIDE, marginVertical: space.xs },
});
