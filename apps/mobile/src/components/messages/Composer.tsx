import { useMutation } from '@tanstack/react-query';
import { isUnreachable } from '@winery-guide/client';
import { formatZonedTime } from '@winery-guide/rules';
import { LIMITS, messageInputSchema } from '@winery-guide/schemas';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { Action, IconAction } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted, Problem } from '@/components/ui/Words';
import { useSendDraft } from '@/hooks/sending';
import { pickPhoto } from '@/lib/device/photo';
import { RADIUS, space, useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import { useOnline } from '@/stores/connectivity';
import { editDraft, useDrafts } from '@/stores/drafts';

const REFUSED = 'Not sent. Your message is kept here.';
const UNCONFIRMED = 'This may not have arrived. Sending it again will not post it twice.';
const bodySchema = messageInputSchema.shape.body;

/** Why the draft is still here. */
function useSetback(error: Error | null): string | undefined {
  const sendAgainAt = useDrafts((drafts) => drafts.sendAgainAt ?? 0);
  const reader = useReader();
  if (sendAgainAt > useNow()) {
    const time = formatZonedTime(reader.timezone, sendAgainAt, reader);
    return `You have sent ${LIMITS.messagesPerHour} messages within an hour. Try again at ${time}.`;
  }
  if (!error) return undefined;
  return isUnreachable(error) ? UNCONFIRMED : REFUSED;
}

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const colors = useColors();
  const online = useOnline();
  const draft = useDrafts(({ byThread }) => byThread[threadId]);
  const sending = useSendDraft(threadId);
  const setback = useSetback(sending.error);
  const picking = useMutation({ mutationFn: pickPhoto });
  const { body = '', photo } = draft ?? {};
  const fault = bodySchema.safeParse(body).error?.issues[0]?.message;
  const busy = sending.isPending || picking.isPending;
  const attach = (): void =>
    picking.mutate(undefined, { onSuccess: (picked) => picked && editDraft(threadId, { photo: picked }) });

  return (
    <View style={[styles.composer, { borderColor: colors.outlineVariant }]}>
      {photo && (
        <View style={layout.inline}>
          <Image
            accessible
            accessibilityLabel="Photo to send"
            source={photo.uri}
            cachePolicy="none"
            style={styles.preview}
          />
          <Action
            label="Remove photo"
            disabled={busy}
            onPress={() => editDraft(threadId, { photo: undefined })}
          />
        </View>
      )}
      <TextBox
        labelHidden
        multiline
        label="Message"
        placeholder="Write a message"
        value={body}
        error={fault}
        contentStyle={styles.words}
        onChangeText={(text) => editDraft(threadId, { body: text })}
      />
      {draft && <Problem>{setback}</Problem>}
      <View style={layout.inline}>
        <IconAction
          icon="image-plus"
          label="Add a photo"
          color={colors.primary}
          disabled={busy}
          onPress={attach}
        />
        <Muted variant="bodySmall" style={layout.fill}>
          {online ? '' : 'You can send when you are back online.'}
        </Muted>
        <Action
          label="Send"
          icon="send"
          emphasis="filled"
          busy={busy}
          disabled={!online || Boolean(fault) || !(photo || body.trim())}
          onPress={() => draft && sending.mutate(draft)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { minWidth: 0, minHeight: 72, maxHeight: 140, paddingTop: space.md, paddingBottom: space.md },
  preview: { width: 64, height: 64, borderRadius: RADIUS },
});
