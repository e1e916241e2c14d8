import { FlashList } from '@shopify/flash-list';
import type { Page, Thread } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Row, layout } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { formatMoment } from '@/components/ui/OfflineBanner';
import { Fact, Muted, Name, Tag } from '@/components/ui/Words';
import { correspondent, isUnread, useLatestThreads, useThreadList } from '@/hooks/threads';
import { useNow, useReader } from '@/stores/clock';
import { OlderButton } from './OlderButton';

function ThreadRow({ thread, namesInbox }: { thread: Thread; namesInbox: boolean }): ReactElement {
  const moment = formatMoment(Date.parse(thread.lastMessageAt), useNow(), useReader());
  return (
    <Row onPress={() => router.push(`/threads/${thread.id}`)} trailing={null}>
      <View style={layout.spread}>
        <Name>{correspondent(thread)}</Name>
        <Muted variant="bodySmall" style={styles.moment}>
          {moment}
        </Muted>
      </View>
      {namesInbox && <Fact icon="inbox-outline">{`To ${thread.wineryName}`}</Fact>}
      <View style={layout.inline}>
        <Muted numberOfLines={2} style={layout.fill}>
          {thread.preview || 'Open the thread'}
        </Muted>
        {isUnread(thread) && <Tag>Unread</Tag>}
      </View>
    </Row>
  );
}

function Threads({ latest, wineryId }: { latest: Page<Thread>; wineryId?: string }): ReactElement {
  const { items, older } = useThreadList(latest, wineryId);
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadRow thread={item} namesInbox={!wineryId && item.side === 'winery'} />}
      ListFooterComponent={older && <OlderButton older={older} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

/** The user's threads, or one winery's inbox. It scrolls, so it fills a screen's body. */
export function ThreadList({ wineryId }: { wineryId?: string }): ReactElement {
  const nothing = wineryId ? (
    <Blank
      icon="inbox-outline"
      title="No messages yet"
      message="When a visitor writes to this winery, you can answer here."
    />
  ) : (
    <Blank
      icon="message-outline"
      title="No messages yet"
      message="Open a winery and tap Message to ask about a visit."
    >
      <Action label="Explore wineries" emphasis="filled" onPress={() => router.navigate('/')} />
    </Blank>
  );
  return (
    <Loaded query={useLatestThreads(wineryId)} noun="list">
      {(latest) => (latest.items.length === 0 ? nothing : <Threads latest={latest} wineryId={wineryId} />)}
    </Loaded>
  );
}

const styles = StyleSheet.create({ moment: { flexShrink: 0 } });
