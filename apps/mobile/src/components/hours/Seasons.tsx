import { LIMITS, type DayHours } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import type { Faults } from '@/components/form/fields/field';
import { Action } from '@/components/ui/Action';
import { Muted } from '@/components/ui/Words';
import { NO_DAY, type SeasonDraft } from './season-draft';
import { SeasonCard } from './SeasonCard';

interface Props {
  wineryId: string;
  today: string;
  seasons: SeasonDraft[];
  /** A new season starts from these. */
  usualHours: DayHours[];
  faults: Faults;
  onChange(seasons: SeasonDraft[]): void;
}

export function Seasons({ wineryId, today, seasons, usualHours, faults, onChange }: Props): ReactElement {
  const fresh = { key: (seasons.at(-1)?.key ?? 0) + 1, from: NO_DAY, to: NO_DAY, hours: usualHours };
  return (
    <>
      {seasons.map((season, index) => (
        <SeasonCard
          key={season.key}
          season={season}
          wineryId={wineryId}
          today={today}
          faults={{ from: faults[`seasons.${index}.from`], to: faults[`seasons.${index}.to`] }}
          onChange={(changed) => onChange(seasons.map((other) => (other === season ? changed : other)))}
          onRemove={() => onChange(seasons.filter((other) => other !== season))}
        />
      ))}
      {seasons.length < LIMITS.seasonsPerRoom ? (
        <Action
          label="Add a season"
          icon="plus"
          emphasis="tonal"
          onPress={() => onChange([...seasons, fresh])}
        />
      ) : (
        <Muted>{`A room can have at most ${LIMITS.seasonsPerRoom} seasons.`}</Muted>
      )}
    </>
  );
}
