import { addDays, dayOfDate, readDate } from '@winery-guide/rules';
import { LIMITS } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { DayBox } from '@/components/form/DayBox';
import { Action } from '@/components/ui/Action';
import { Sheet } from '@/components/ui/Sheet';

type Range = { from: string; to: string };
const TOO_MANY = `A room can have at most ${LIMITS.closedDatesPerRoom} closed dates. For a long closure, add a season.`;

function withRange(
  dates: string[],
  typed: Range,
  today: string,
): { dates?: string[]; faults?: Partial<Range> } {
  const first = readDate(typed.from, today);
  if (!first.date) return { faults: { from: first.problem } };
  const last = readDate(typed.to.trim() || first.date, first.date);
  if (!last.date) return { faults: { to: last.problem } };
  if (last.date < first.date) return { faults: { to: 'The last day cannot come before the first' } };
  if (last.date < today) return { faults: { from: 'That date has passed' } };

  const start = first.date < today ? today : first.date;
  const length = Math.min(dayOfDate(last.date) - dayOfDate(start), LIMITS.closedDatesPerRoom) + 1;
  const all = new Set([...dates, ...Array.from({ length }, (_, ahead) => addDays(start, ahead))]);
  return all.size > LIMITS.closedDatesPerRoom ? { faults: { to: TOO_MANY } } : { dates: [...all].sort() };
}

interface Props {
  dates: string[];
  today: string;
  /** With all the room's closed dates. */
  onDone(dates: string[]): void;
}

/** Adds a day or a range. Closing it keeps what was typed, so a stray tap loses nothing. */
export function ClosureSheet({ dates, today, onDone }: Props): ReactElement {
  const [typed, setTyped] = useState({ from: '', to: '' });
  const [refused, setRefused] = useState(false);
  const read = withRange(dates, typed, today);
  const faults = refused ? read.faults : undefined;

  function finish(): void {
    if (typed.from === '' && typed.to === '') onDone(dates);
    else if (read.dates) onDone(read.dates);
    else setRefused(true);
  }

  return (
    <Sheet
      title="Closed dates"
      onClose={finish}
      footer={
        <>
          {faults && <Action label="Discard these dates" emphasis="danger" onPress={() => onDone(dates)} />}
          <Action label="Done" emphasis="filled" onPress={finish} />
        </>
      }
    >
      <DayBox
        label="First closed day"
        from={today}
        value={typed.from}
        error={faults?.from}
        onChange={(from) => setTyped({ ...typed, from })}
      />
      <DayBox
        label="Last closed day"
        hint="Leave empty for one day."
        from={readDate(typed.from, today).date ?? today}
        value={typed.to}
        error={faults?.to}
        onChange={(to) => setTyped({ ...typed, to })}
      />
    </Sheet>
  );
}
