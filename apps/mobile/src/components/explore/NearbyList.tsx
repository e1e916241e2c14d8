import { instantAt, isOpenAt } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { LongList } from '@/components/ui/LongList';
import { Muted } from '@/components/ui/Words';
import { WineryRow } from '@/components/winery/WineryRow';
import { useAfterFirstPaint } from '@/hooks/after-first-paint';
import type { Nearby } from '@/hooks/nearby';
import { usePullToRefresh } from '@/hooks/pull-to-refresh';
import { space } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { useNow } from '@/stores/clock';
import type { OpenChoice } from './OpenFilter';

interface Props {
  nearby: Nearby;
  origin: Point;
  choice: OpenChoice;
  onShowAll(): void;
  onRefresh(): Promise<unknown>;
}

/** A chosen time is read on each winery's own clock. */
function chosenInstant({ timezone }: WinerySummary, choice: OpenChoice): number | undefined {
  return typeof choice === 'object' ? instantAt(timezone, choice.date, choice.time) : undefined;
}

export function NearbyList({ nearby, origin, choice, onShowAll, onRefresh }: Props): ReactElement {
  const { wineries, complete } = nearby;
  const now = useNow();
  const pull = usePullToRefresh(onRefresh);
  // Counting reads every winery's hours, so the first rows do not wait for it.
  const counting = useAfterFirstPaint() || choice !== 'any';
  const open = useMemo(
    () =>
      counting ? wineries.filter((winery) => isOpenAt(winery, chosenInstant(winery, choice) ?? now)) : [],
    [counting, wineries, choice, now],
  );
  const shown = choice === 'any' ? wineries : open;
  const total = counted(wineries.length, 'winery', 'wineries');
  const tense = typeof choice === 'object' ? 'then' : 'now';

  if (shown.length === 0 && complete) {
    return (
      <Blank
        icon="clock-outline"
        title={`Nothing is open ${tense}`}
        message="See them all to find out when each one opens."
      >
        <Action label="Show all wineries" emphasis="filled" onPress={onShowAll} />
      </Blank>
    );
  }
  return (
    <LongList
      items={shown}
      question={choice}
      renderItem={(winery) => <WineryRow winery={winery} from={origin} at={chosenInstant(winery, choice)} />}
      header={
        <Muted style={styles.count}>
          {counting
            ? `${open.length} of ${total} open ${tense}${complete ? '' : ', of those loaded so far'}`
            : total}
        </Muted>
      }
      {...pull}
    />
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
