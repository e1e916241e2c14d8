import { localDate, planDay, type PlanChoices } from '@winery-guide/rules';
import type { TrailListing } from '@winery-guide/schemas';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { WhenPicker } from '@/components/form/WhenPicker';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Muted } from '@/components/ui/Words';
import { useNow, useReader } from '@/stores/clock';
import { DayTotals, ESTIMATE_NOTE, FitLine } from './DayTotals';
import { StartOffer } from './StartOffer';
import { StayStepper, StopChoice } from './StopChoice';

interface Props {
  trail: TrailListing;
  choices: PlanChoices;
  /** Each change is kept as it is made. */
  onChange(choices: PlanChoices): void;
  onClose(): void;
}

export function PlanSheet({ trail, choices, onChange, onClose }: Props): ReactElement {
  const reader = useReader();
  const wineries = useMemo(() => trail.stops.map(({ winery }) => winery), [trail]);
  const day = planDay(wineries, choices);
  const today = localDate(wineries[0]?.timezone ?? reader.timezone, useNow());
  const [timed, setTimed] = useState(Object.keys(choices.stays).length > 0);
  const all = day.visits.length === wineries.length;
  const change = (part: Partial<PlanChoices>): void => onChange({ ...choices, ...part });

  return (
    <Sheet
      title="Plan the day"
      onClose={onClose}
      footer={
        <>
          <FitLine day={day} />
          <StartOffer wineries={wineries} choices={choices} day={day} onChange={onChange} />
          <Action label="Done" emphasis="filled" onPress={onClose} />
        </>
      }
    >
      <WhenPicker
        when={{ date: choices.date, time: choices.start }}
        today={today}
        timeLabel="First stop at"
        onChange={({ date, time }) => change({ date, start: time })}
      />
      {wineries.length > 1 && (
        <View role="radiogroup" aria-label="Direction">
          <Text variant="titleMedium">Direction</Text>
          <ChipRow>
            <Chip
              role="radio"
              label={`Stop 1 to ${wineries.length}`}
              selected={!choices.reversed}
              onPress={() => change({ reversed: false })}
            />
            <Chip
              role="radio"
              label={`Stop ${wineries.length} to 1`}
              selected={choices.reversed}
              onPress={() => change({ reversed: true })}
            />
          </ChipRow>
        </View>
      )}
      <View style={layout.tight}>
        <View style={layout.apart}>
          <Text variant="titleMedium">Time at each</Text>
          <StayStepper
            minutes={choices.stayMinutes}
            where="each stop"
            onChange={(stayMinutes) => change({ stayMinutes })}
          />
        </View>
        <ChipRow>
          <Chip
            label="Set it stop by stop"
            icon="tune-variant"
            selected={timed}
            onPress={() => {
              setTimed(!timed);
              change({ stays: {} });
            }}
          />
        </ChipRow>
      </View>
      <View>
        <View style={layout.apart}>
          <Text variant="titleMedium">Stops to visit</Text>
          <Action
            label={all ? 'Choose none' : 'Choose all'}
            onPress={() => change({ chosen: all ? [] : wineries.map(({ id }) => id) })}
          />
        </View>
        {(choices.reversed ? [...trail.stops].reverse() : trail.stops).map((stop) => (
          <StopChoice
            key={stop.wineryId}
            stop={stop}
            visit={day.visits.find(({ winery }) => winery === stop.winery)}
            choices={choices}
            timed={timed}
            onChange={onChange}
          />
        ))}
      </View>
      <DayTotals day={day} date={choices.date} />
      <Muted variant="bodySmall">{ESTIMATE_NOTE}</Muted>
    </Sheet>
  );
}
