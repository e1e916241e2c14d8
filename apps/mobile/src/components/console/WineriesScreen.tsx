import { FlashList } from '@shopify/flash-list';
import type { ManagedQuery, ManagedWinery } from '@winery-guide/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/AddButton';
import { Blank } from '@/components/ui/Blank';
import { Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Muted, Name } from '@/components/ui/Words';
import { useManagedWineries } from '@/hooks/console';
import { dotted } from '@/lib/wording';
import { useOnline } from '@/stores/connectivity';
import { AddFirst } from './AddFirst';
import { HiddenNote, useIsAdmin } from './Hiding';
import { STATUS_NAMES, WineryFinder } from './WineryFinder';

function ManagedRow({ winery }: { winery: ManagedWinery }): ReactElement {
  const { id, name, town, status, imported } = winery;
  return (
    <Row onPress={() => router.push(`/manage/${id}`)}>
      <Name>{name}</Name>
      <Muted>
        {dotted(
          town,
          status !== 'hidden' && STATUS_NAMES[status],
          status === 'draft' && imported && 'Imported',
        )}
      </Muted>
      {status === 'hidden' && <HiddenNote />}
    </Row>
  );
}

/** The user's own wineries; for an administrator, all of them. */
export function WineriesScreen(): ReactElement {
  const admin = useIsAdmin();
  const online = useOnline();
  const [filter, setFilter] = useState<ManagedQuery>({});
  const query = useManagedWineries(filter);
  // Publishing in bulk takes no notice of a search, so it is not offered beside one.
  const offersBulk =
    !filter.q &&
    Boolean(query.data?.some(({ status, imported }) => status === 'draft' && (imported || filter.status)));
  const adding = { label: 'New winery', disabled: !online, onPress: () => router.push('/manage/new') };

  const nothing =
    filter.q || filter.status ? (
      <Blank icon="magnify" title="No winery matches" message="Try other words, or another status." />
    ) : (
      <AddFirst
        noun="winery"
        icon="store-outline"
        message="It stays a draft until you publish it."
        adding={adding}
      />
    );
  return (
    <Screen title={admin ? 'Wineries' : 'Your wineries'}>
      {admin && <WineryFinder filter={filter} offersBulk={offersBulk} onChange={setFilter} />}
      <Loaded query={query} noun="list">
        {(wineries) =>
          wineries.length === 0 ? (
            nothing
          ) : (
            <>
              <FlashList
                // Another filter starts at the top.
                key={JSON.stringify(filter)}
                data={wineries}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <ManagedRow winery={item} />}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
                maintainVisibleContentPosition={{ disabled: true }}
                onEndReachedThreshold={1}
                onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
              />
              <AddButton {...adding} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: ADD_BUTTON_CLEARANCE } });
