import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { SUGGESTED_TAGS, type WinerySummary } from '@winery-guide/schemas';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Blank, Waiting } from '@/components/ui/Blank';
import { Fact, Muted } from '@/components/ui/Words';
import { WineryRow } from '@/components/winery/WineryRow';
import { isSearch, type SearchFilters, type SearchOutcome } from '@/hooks/search';
import { failureText } from '@/lib/notices';
import { space } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useOnline } from '@/stores/connectivity';
import { useOrigin } from '@/stores/place';
import { matchedWine } from './matches';

const DRAWN_BEYOND_SCREEN = 100;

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
  /** Starts over with these words and no filter. */
  onSearch(words: string): void;
}

function NoRows({ outcome, text, filters, onSearch }: Props): ReactElement {
  const note = shortfall(outcome, useOnline());
  if (!isSearch(text, filters)) {
    return (
      <Blank icon="magnify" title="Find a new favourite" message="Type above, or start with one of these.">
        {SUGGESTED_TAGS.map((tag) => (
          <Action key={tag} label={tag} icon="tag-outline" emphasis="tonal" onPress={() => onSearch(tag)} />
        ))}
      </Blank>
    );
  }
  if (outcome.waiting) return <Waiting label="Searching" />;
  return (
    <Blank
      icon="magnify-close"
      title="No wineries match"
      message={note ?? 'Try other words, or fewer filters.'}
    >
      <Action label="Clear the search" emphasis="tonal" onPress={() => onSearch('')} />
    </Blank>
  );
}

/** The list stays mounted and draws little beyond the screen, since new rows are most of a keystroke's cost. */
export function SearchResults(props: Props): ReactElement {
  const { outcome, text, filters } = props;
  const { wineries, waiting } = outcome;
  const note = shortfall(outcome, useOnline());
  const count = dotted(counted(wineries.length, 'winery', 'wineries'), waiting && 'looking farther…');
  const list = useRef<FlashListRef<WinerySummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [text, filters]);
  return (
    <FlashList
      ref={list}
      data={wineries}
      drawDistance={DRAWN_BEYOND_SCREEN}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Result winery={item} text={text} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={<NoRows {...props} />}
      ListHeaderComponent={
        wineries.length > 0 ? (
          <Muted role="status" style={styles.note}>
            {count}
          </Muted>
        ) : null
      }
      ListFooterComponent={wineries.length > 0 && note ? <Muted style={styles.note}>{note}</Muted> : null}
    />
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
