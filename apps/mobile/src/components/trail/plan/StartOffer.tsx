import { betterStart, formatTime, startFromNow, type DayOut, type PlanChoices } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { useMemo, type ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Muted } from '@/components/ui/Words';
import { useNow, useReader } from '@/stores/clock';

interface Props {
  wineries: WinerySummary[];
  choices: PlanChoices;
  day: DayOut;
  onChange(choices: PlanChoices): void;
}

/** Offers a new start when the planned one has passed, or the start or direction that fits more stops. */
export function StartOffer({ wineries, choices, day, onChange }: Props): ReactElement | null {
  const reader = useReader();
  const now = useNow();
  const offer = useMemo(() => betterStart(wineries, choices, now), [wineries, choices, now]);
  const restart = startFromNow(day, now);
  if (restart) {
    return (
      <Action
        label={`Not there yet? Start at ${formatTime(restart.start, reader)}`}
        icon="update"
        emphasis="tonal"
        onPress={() => onChange({ ...choices, ...restart })}
      />
    );
  }
  if (day.visits.every(({ verdict }) => verdict === 'open' || verdict === 'unknown')) return null;
  if (!offer)
    return (
      <Muted variant="bodySmall">
        No other start or direction fits more. Try another day or fewer stops.
      </Muted>
    );

  const { start, reversed, fitting } = offer;
  const how = [
    start !== choices.start && `at ${formatTime(start, reader)}`,
    reversed !== choices.reversed && 'from the other end',
  ];
  return (
    <Action
      label={`Start ${how.filter(Boolean).join(' ')} to fit ${fitting === day.visits.length ? 'all ' : ''}${fitting}`}
      icon="lightbulb-on-outline"
      emphasis="tonal"
      onPress={() => onChange({ ...choices, start, reversed })}
    />
  );
}
