import {
  PROPOSED_STOPS,
  draftDay,
  formatDuration,
  formatTime,
  formatZonedTime,
  hoursListed,
  localDate,
  restOfDay,
  seeWineries,
  stopIdsOf,
  visitsOf,
  type DayWishes,
  type Ground,
} from '@winery-guide/rules';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Muted } from '@/components/ui/Words';
import type { ListedStop, ShownTrail } from '@/hooks/trails';
import { hapticTick } from '@/lib/device/haptics';
import { space } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import { addDay } from '@/stores/days';
import { DayTotals } from '../DayTotals';
import { FitLine } from '../FitLine';
import { DateChoice } from './DateChoice';
import { StopChoice } from './StopChoice';
import { TimingFields } from './TimingFields';

function describeProposal(count: number, { stops, drives }: ShownTrail): string {
  if (count === Math.min(PROPOSED_STOPS, stops.length))
    return 'Open for your whole visit, with the least driving.';
  if (!stops.some(({ winery }) => hoursListed(winery)))
    return 'No stop lists its hours, so choose your own and call ahead.';
  if (!drives) return 'This trail’s drives are not on your device yet, so choose your own stops.';
  const fitting = count === 0 ? 'No stop lists' : `Only ${counted(count, 'stop lists', 'stops list')}`;
  return `${fitting} hours that fit. Try another day, or choose others and call ahead.`;
}

interface Props {
  trail: ShownTrail;
  ground: Ground;
  onClose(): void;
}

/** Proposes a day on a trail. Nothing is kept until it is saved. */
export function PlanSheet({ trail, ground, onClose }: Props): ReactElement {
  const now = useNow();
  const reader = useReader();
  const [wishes, setWishes] = useState<DayWishes>({});
  const [timingShown, setTimingShown] = useState(false);
  // The proposal as it was when the visitor began to choose, so that rows do not move under a finger.
  const [lastProposed, setLastProposed] = useState<string[]>();
  const wish = (part: DayWishes): void => setWishes({ ...wishes, ...part });

  const day = useMemo(() => draftDay(wishes, ground, now), [wishes, ground, now]);
  const rest = restOfDay(day, ground, now);
  const visits = visitsOf(rest);
  const chosen = stopIdsOf(day);
  const proposed = lastProposed ?? chosen;
  const others = trail.stops.filter(({ wineryId }) => !proposed.includes(wineryId));

  function choiceOf({ winery, offeringNote }: ListedStop): ReactElement {
    const visit = visits.find(({ step }) => step.id === winery.id);
    return (
      <StopChoice
        key={winery.id}
        winery={winery}
        date={day.date}
        note={offeringNote}
        aside={visit?.times && formatZonedTime(winery.timezone, visit.times.startsAt, reader)}
        visit={visit}
        chosen={visit !== undefined}
        onToggle={() => {
          setLastProposed(proposed);
          wish({
            date: day.date,
            chosen: visit ? chosen.filter((id) => id !== winery.id) : [...chosen, winery.id],
          });
        }}
      />
    );
  }

  function save(): void {
    const wineries = visits.map(({ winery }) => winery);
    const id = addDay({ ...day, trailId: trail.id, seen: seeWineries(wineries, day.date) });
    hapticTick();
    onClose();
    router.push(`/days/${id}`);
  }

  return (
    <Sheet
      title="Plan the day"
      onClose={onClose}
      footer={
        <>
          {rest.next && <DayTotals rest={rest} ground={ground} />}
          {lastProposed && <FitLine rest={rest} />}
          <Action label="Save my day" emphasis="filled" disabled={chosen.length === 0} onPress={save} />
        </>
      }
    >
      <View style={styles.when}>
        <DateChoice
          date={day.date}
          today={localDate(ground.timezone, now)}
          onChange={(date) => wish({ date })}
        />
        <Tap
          role="button"
          aria-expanded={timingShown}
          onPress={() => setTimingShown(!timingShown)}
          style={layout.inline}
        >
          <Glyph name="clock-outline" size={18} />
          <Muted
            style={layout.fill}
          >{`From ${formatTime(day.start, reader)} · ${formatDuration(day.stayMinutes)} at each stop`}</Muted>
          <Glyph name={timingShown ? 'chevron-up' : 'chevron-down'} size={24} />
        </Tap>
        {timingShown && <TimingFields timing={day} onChange={(part) => wish({ date: day.date, ...part })} />}
      </View>
      <View>
        <Text role="heading" aria-level={3} variant="titleMedium">
          {lastProposed || chosen.length === 0 ? 'Your stops' : 'Suggested stops'}
        </Text>
        <Muted style={styles.lead}>
          {lastProposed ? 'We put them in the best order.' : describeProposal(proposed.length, trail)}
        </Muted>
        {proposed.flatMap((id) => trail.stops.filter(({ wineryId }) => wineryId === id)).map(choiceOf)}
        {proposed.length > 0 && others.length > 0 && (
          <Text role="heading" aria-level={3} variant="titleMedium" style={styles.more}>
            More on this trail
          </Text>
        )}
        {others.map(choiceOf)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  when: { marginVertical: -space.sm, gap: space.xs },
  lead: { marginBottom: space.md },
  more: { paddingVertical: space.md },
});
