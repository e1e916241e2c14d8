import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { WinerySummary } from '@winery-guide/schemas';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Blank, Waiting } from '@/components/ui/Blank';
import { Fact, Muted } from '@/components/ui/Words';
import { WineryRow } from '@/components/winery/WineryRow';
import type { SearchFilters, SearchOutcome } from '@/hooks/search';
import { failureText } from '@/lib/notices';
import { space } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useOnline } from '@/stores/connectivity';
import { useOrigin } from '@/stores/place';
import { matchedWine } from './matches';

function Result({ winery, text }: { winery: WinerySummary; text: string }): ReactElement {
  const wine = useMemo(() => matchedWine(winery, text), [winery, text]);
  return (
    <WineryRow winery={winery} from={useOrigin()}>
      {wine && <Fact icon="bottle-wine-outline">{`Pours ${wine}`}</Fact>}
    </WineryRow>
  );
}

/** What keeps the results from being all that the guide has. */
function shortfall({ cutShort, error }: SearchOutcome, online: boolean): string | undefined {
  if (!online) return 'Only wineries saved on your device were searched.';
  if (error) return `Wineries farther away could not be searched. ${failureText(error)}`;
  return cutShort ? 'There may be more. Add a word or a filter to narrow the search.' : undefined;
}

interface Props {
  outcome: SearchOutcome;
  text: string;
  filters: SearchFilters;
  onStartOver(): void;
}

export function SearchResults({ outcome, text, filters, onStartOver }: Props): ReactElement {
  const { wineries, waiting } = outcome;
  const note = shortfall(outcome, useOnline());
  const list = useRef<FlashListRef<WinerySummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [text, filters]);

  if (wineries.length === 0 && waiting) return <Waiting label="Searching" />;
  if (wineries.length === 0) {
    return (
      <Blank
        icon="magnify-close"
        title="No wineries match"
        message={note ?? 'Try other words, or fewer filters.'}
      >
        <Action label="Clear the search" emphasis="tonal" onPress={onStartOver} />
      </Blank>
    );
  }
  return (
    <FlashList
      ref={list}
      data={wineries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Result winery={item} text={text} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Muted role="status" style={styles.note}>
          {dotted(counted(wineries.length, 'winery', 'wineries'), waiting && 'looking farther…')}
        </Muted>
      }
      ListFooterComponent={note ? <Muted style={styles.note}>{note}</Muted> : null}
    />
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
