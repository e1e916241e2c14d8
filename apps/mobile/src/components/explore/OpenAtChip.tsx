import { addDays, formatTime, localDate, localTime } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { WhenPicker, nameDay, type When } from '@/components/form/WhenPicker';
import { Action } from '@/components/ui/Action';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { chooseWhen, useChoices, type OpenChoice } from '@/stores/choices';
import { useNow, useReader } from '@/stores/clock';

const AFTERNOON = '14:00';

/** Days are counted from today in the given zone, or else in the device's. */
export function OpenAtChip({ timezone }: { timezone: string | undefined }): ReactElement {
  const reader = useReader();
  const now = useNow();
  const zone = timezone ?? reader.timezone;
  const today = localDate(zone, now);
  const nextAfternoon = { date: addDays(today, localTime(zone, now) < AFTERNOON ? 0 : 1), time: AFTERNOON };
  const chosen = useChoices(({ when }) => (typeof when === 'object' ? when : undefined));
  const [draft, setDraft] = useState<When>();
  const finish = (next: OpenChoice): void => {
    setDraft(undefined);
    chooseWhen(next);
  };
  return (
    <>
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
    </>
  );
}
