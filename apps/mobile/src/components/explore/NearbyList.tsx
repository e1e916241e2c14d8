import { describeOpenCounts } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LongList } from '@/components/ui/LongList';
import { Muted } from '@/components/ui/Words';
import { WineryRow } from '@/components/winery/WineryRow';
import { chosenInstant, tenseOf, useNarrowed } from '@/hooks/narrowed';
import type { Nearby } from '@/hooks/nearby';
import { usePullToRefresh } from '@/hooks/pull-to-refresh';
import { space } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useChoices } from '@/stores/choices';
import { NoneShown } from './NoneShown';
import { WorthACall } from './WorthACall';

interface Props {
  nearby: Nearby;
  origin: Point;
  onRefresh(): unknown;
}

export function NearbyList({ nearby, origin, onRefresh }: Props): ReactElement {
  const choices = useChoices();
  const { when } = choices;
  // The first rows do not wait for the count.
  const counting = useDeferredValue(true, false);
  const { shown, groups } = useNarrowed(nearby.wineries, counting);
  const pull = usePullToRefresh(onRefresh);
  // With a time chosen, the other two states are counted on their chips.
  const inLine = when === 'any' ? groups : { open: groups.open, closed: groups.closed };
  const counts = dotted(
    counting ? describeOpenCounts(inLine, tenseOf(when)) : counted(shown.length, 'winery', 'wineries'),
    !nearby.complete && 'there may be more',
  );
  return (
    <LongList
      items={shown}
      question={choices}
      renderItem={(winery) => <WineryRow winery={winery} from={origin} at={chosenInstant(winery, when)} />}
      header={
        <View style={styles.header}>
          {counts !== '' && <Muted style={styles.counts}>{counts}</Muted>}
          <WorthACall groups={groups} />
        </View>
      }
      footer={shown.length === 0 && nearby.complete ? <NoneShown groups={groups} /> : null}
      {...pull}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  counts: { paddingVertical: space.xs },
});
