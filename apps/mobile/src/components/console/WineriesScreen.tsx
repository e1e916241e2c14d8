import { FlashList } from '@shopify/flash-list';
import { needFilterSchema, type ManagedQuery, type ManagedWinery } from '@winery-guide/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/AddButton';
import { Blank } from '@/components/ui/Blank';
import { Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { useManagedWineries } from '@/hooks/managed-wineries';
import { useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { useOnline } from '@/stores/connectivity';
import { AddFirst } from './AddFirst';
import { NEED_GUIDES } from './attention/needs';
import { pageFor } from './attention/round';
import { HiddenNote, useIsAdmin } from './Hiding';
import { STATUS_NAMES, WineryFilters, WineryFinder } from './WineryFinder';

function ManagedRow({ winery, filter }: { winery: ManagedWinery; filter: ManagedQuery }): ReactElement {
  const { name, town, status, imported, needs } = winery;
  const { caution } = useColors();
  return (
    <Row onPress={() => router.push(pageFor(winery, filter))}>
      <Name>{name}</Name>
      <Muted>
        {dotted(
          town,
          status !== 'hidden' && STATUS_NAMES[status],
          status === 'draft' && imported && 'Imported',
        )}
      </Muted>
      {status === 'hidden' && <HiddenNote />}
      {needs.length > 0 && (
        <Fact icon="alert-circle-outline" color={caution}>
          {dotted(...needs.map((need) => NEED_GUIDES[need].name))}
        </Fact>
      )}
    </Row>
  );
}

function NoMatch({ filter: { q, status, needs } }: { filter: ManagedQuery }): ReactElement {
  if (q || status)
    return <Blank icon="magnify" title="No winery matches" message="Try other words, or another filter." />;
  return (
    <Blank
      icon="check"
      title={needs === 'any' ? 'Nothing needs attention' : 'None is left'}
      message="Turn the filter off to see every winery."
    />
  );
}

/** The user's own wineries; for an administrator, all of them. */
export function WineriesScreen(): ReactElement {
  const admin = useIsAdmin();
  const online = useOnline();
  const needs = needFilterSchema.safeParse(useLocalSearchParams().needs).data;
  const [filter, setFilter] = useState<ManagedQuery>(admin ? { needs } : {});
  const query = useManagedWineries(filter);
  const adding = { label: 'New winery', disabled: !online, onPress: () => router.push('/manage/new') };
  return (
    <Screen title={admin ? 'Wineries' : 'Your wineries'}>
      {admin && <WineryFinder filter={filter} onChange={setFilter} />}
      <Loaded query={query} noun="list">
        {(wineries) =>
          wineries.length === 0 && !query.isPlaceholderData && !Object.values(filter).some(Boolean) ? (
            <AddFirst
              noun="winery"
              icon="store-outline"
              message="It stays a draft until you publish it."
              adding={adding}
            />
          ) : (
            <>
              <FlashList
                // Another search starts at the top.
                key={filter.q}
                data={wineries}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <ManagedRow winery={item} filter={filter} />}
                ListHeaderComponent={admin ? <WineryFilters filter={filter} onChange={setFilter} /> : null}
                ListEmptyComponent={query.isPlaceholderData ? null : <NoMatch filter={filter} />}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
                maintainVisibleContentPosition={{ disabled: true }}
                onEndReachedThreshold={1}
                onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
              />
              {!filter.needs && <AddButton {...adding} />}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: ADD_BUTTON_CLEARANCE } });
