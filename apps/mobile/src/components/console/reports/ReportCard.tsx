import { DELETED_USER, type Report } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PrivatePhoto } from '@/components/messages/PrivatePhoto';
import { Action } from '@/components/ui/Action';
import { Card, layout } from '@/components/ui/Layout';
import { formatMoment } from '@/components/ui/OfflineBanner';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { dismissReport, setReportedHidden } from '@/hooks/reports';
import { space, useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import { HiddenNote, HideAction } from '../Hiding';
import { SuspendAction } from '../Suspensions';
import { WriteAction } from '../WriteAction';

function Quoted({ message }: { message: NonNullable<Report['message']> }): ReactElement {
  const { side, senderEmail, body, photoId, hidden } = message;
  return (
    <View style={[styles.quoted, { backgroundColor: useColors().surfaceVariant }]}>
      <Muted variant="bodySmall">{dotted(`From the ${side}`, senderEmail ?? DELETED_USER)}</Muted>
      {body !== '' && <Text variant="bodyMedium">{body}</Text>}
      {photoId && <PrivatePhoto id={photoId} label="The reported photo" style={styles.photo} />}
      {hidden && <HiddenNote />}
    </View>
  );
}

export function ReportCard({
  report,
  onDismissed,
}: {
  report: Report;
  onDismissed?(): unknown;
}): ReactElement {
  const { id, wineryId, wineryName, reason, message } = report;
  const when = formatMoment(Date.parse(report.createdAt), useNow(), useReader());
  return (
    <Card>
      <Name>{wineryName}</Name>
      <Fact icon={message ? 'message-outline' : 'clock-alert-outline'}>
        {dotted(message ? 'A message' : 'Hours wrong', when)}
      </Fact>
      <Text variant="bodyLarge">{reason}</Text>
      {message && <Quoted message={message} />}
      <View style={layout.wrap}>
        <WriteAction
          label="Dismiss"
          spokenAs={`Dismiss: ${reason}`}
          emphasis="tonal"
          write={() => dismissReport(id).then(onDismissed)}
        />
        {message ? (
          <>
            <HideAction
              name="message"
              hidden={message.hidden}
              setHidden={(hidden) => setReportedHidden(message, hidden)}
            />
            {message.senderId && message.senderEmail && (
              <SuspendAction id={message.senderId} email={message.senderEmail} />
            )}
            <Action label="Open thread" onPress={() => router.push(`/threads/${message.threadId}`)} />
          </>
        ) : (
          <Action label="Check hours" onPress={() => router.push(`/manage/${wineryId}/rooms`)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  quoted: { padding: space.md, gap: space.xs, borderRadius: space.sm },
  photo: { aspectRatio: 1.5 },
});
