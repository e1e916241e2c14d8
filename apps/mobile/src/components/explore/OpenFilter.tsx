import { addDays, formatTime, localDate, localTime } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { WhenPicker, nameDay, type When } from '@/components/form/WhenPicker';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useNow, useReader } from '@/stores/clock';

const AFTERNOON = '14:00';

export type OpenChoice = 'any' | 'now' | When;

interface Props {
  choice: OpenChoice;
  /** The zone whose today the days are counted from. */
  timezone: string | undefined;
  onChange(choice: OpenChoice): void;
}

export function OpenFilter({ choice, timezone, onChange }: Props): ReactElement {
  const reader = useReader();
  const now = useNow();
  const zone = timezone ?? reader.timezone;
  const today = localDate(zone, now);
  const nextAfternoon = { date: addDays(today, localTime(zone, now) < AFTERNOON ? 0 : 1), time: AFTERNOON };
  const chosen = typeof choice === 'object' ? choice : undefined;
  const [draft, setDraft] = useState<When>();
  const finish = (next: OpenChoice): void => {
    setDraft(undefined);
    onChange(next);
  };
  return (
    <ChipRow>
      <Chip
        label="Open now"
        icon="clock-outline"
        selected={choice === 'now'}
        onPress={() => onChange(choice === 'now' ? 'any' : 'now')}
      />
      <Chip
        role="button"
        icon="calendar-clock-outline"
        label={
          chosen ? `${nameDay(chosen.date, today, reader)} at ${formatTime(chosen.time, reader)}` : 'Open at…'
        }
        selected={chosen !== undefined}
        onPress={() => setDraft(chosen ?? nextAfternoon)}
      />
      {draft && (
        <Sheet
          title="Open at…"
          onClose={() => setDraft(undefined)}
          footer={
            <>
              <Action label="Show what is open then" emphasis="filled" onPress={() => finish(draft)} />
              {chosen && <Action label="Any time" onPress={() => finish('any')} />}
            </>
          }
        >
          <WhenPicker when={draft} today={today} timeLabel="Local time" onChange={setDraft} />
        </Sheet>
      )}
    </ChipRow>
  );
}
