import { commonestTags, hasTag } from '@winery-guide/rules';
import { SUGGESTED_TAGS, type WinerySummary } from '@winery-guide/schemas';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Blank, Waiting } from '@/components/ui/Blank';
import { layout } from '@/components/ui/Layout';
import { LongList } from '@/components/ui/LongList';
import { Fact, Heading, Muted } from '@/components/ui/Words';
import { WineryRow } from '@/components/winery/WineryRow';
import { isSearch, type SearchFilters, type SearchOutcome } from '@/hooks/search';
import { useKnownWineries } from '@/hooks/wineries';
import { useAnnouncement } from '@/lib/device/announce';
import { failureText } from '@/lib/notices';
import { space } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useOnline } from '@/stores/connectivity';
import { useOrigin } from '@/stores/place';
import { matchedWine } from '@/lib/search-matches';

const MOST_TAGS = 4;

const Result = memo(function Result({ winery, text }: { winery: WinerySummary; text: string }): ReactElement {
  const wine = useMemo(() => matchedWine(winery, text), [winery, text]);
  return (
    <WineryRow winery={winery} from={useOrigin()}>
      {wine && <Fact icon="bottle-wine-outline">{`Pours ${wine}`}</Fact>}
    </WineryRow>
  );
});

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

/** Only tags that find something, with those for lesser-known and locally favoured wineries first. */
function tagsToOffer(wineries: readonly WinerySummary[]): string[] {
  const rank = (tag: string): number => (hasTag({ tags: SUGGESTED_TAGS }, tag) ? 0 : 1);
  return commonestTags(wineries)
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MOST_TAGS);
}

function Suggestions({ outcome, onSearch }: Props): ReactElement {
  const known = useKnownWineries();
  const tags = useMemo(() => tagsToOffer(known), [known]);
  return (
    <View style={[styles.note, layout.stack]}>
      <Heading>Find a new favourite</Heading>
      {tags.length > 0 && (
        <View style={layout.wrap}>
          {tags.map((tag) => (
            <Action key={tag} label={tag} icon="tag-outline" emphasis="tonal" onPress={() => onSearch(tag)} />
          ))}
        </View>
      )}
      <Muted>
        {outcome.wineries.length > 0
          ? 'Type above, or start with the nearest'
          : 'Type above to search the guide'}
      </Muted>
    </View>
  );
}

function NoRows({ outcome, onSearch }: Props): ReactElement {
  const note = shortfall(outcome, useOnline());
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

export function SearchResults(props: Props): ReactElement {
  const { outcome, text, filters } = props;
  const { wineries, waiting } = outcome;
  const note = shortfall(outcome, useOnline());
  const count = dotted(counted(wineries.length, 'winery', 'wineries'), waiting && 'looking farther…');
  const searching = isSearch(text, filters);
  useAnnouncement(searching && !waiting ? count : undefined);
  return (
    <LongList
      items={wineries}
      question={JSON.stringify([text, filters])}
      renderItem={(winery) => <Result winery={winery} text={text} />}
      header={
        !searching ? (
          <Suggestions {...props} />
        ) : wineries.length > 0 ? (
          <Muted role="status" style={styles.note}>
            {count}
          </Muted>
        ) : (
          <NoRows {...props} />
        )
      }
      footer={searching && wineries.length > 0 && note ? <Muted style={styles.note}>{note}</Muted> : null}
    />
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
