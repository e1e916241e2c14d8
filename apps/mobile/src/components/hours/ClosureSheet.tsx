import {
  addDays,
  closureLooksReversed,
  dayOfDate,
  formatDate,
  readDate,
  type DateRange,
  type Reader,
} from '@winery-guide/rules';
import { LIMITS } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { DayBox } from '@/components/form/DayBox';
import { Action } from '@/components/ui/Action';
import { Sheet } from '@/components/ui/Sheet';
import { Problem } from '@/components/ui/Words';
import { useReader } from '@/stores/clock';

const TOO_MANY = `A room can have at most ${LIMITS.closedDatesPerRoom} closed dates. For a long closure, add a season.`;

function withRange(
  dates: string[],
  typed: DateRange,
  today: string,
): { dates?: string[]; range?: DateRange; faults?: Partial<DateRange> } {
  const first = readDate(typed.from, today);
  if (!first.date) return { faults: { from: first.problem } };
  const last = readDate(typed.to.trim() || first.date, first.date);
  if (!last.date) return { faults: { to: last.problem } };
  if (last.date < first.date) return { faults: { to: 'The last day cannot come before the first' } };
  if (last.date < today) return { faults: { from: 'That date has passed' } };

  const start = first.date < today ? today : first.date;
  const length = Math.min(dayOfDate(last.date) - dayOfDate(start), LIMITS.closedDatesPerRoom) + 1;
  const all = new Set([...dates, ...Array.from({ length }, (_, ahead) => addDays(start, ahead))]);
  if (all.size > LIMITS.closedDatesPerRoom) return { faults: { to: TOO_MANY } };
  return { dates: [...all].sort(), range: { from: start, to: last.date } };
}

function rollsOverQuestion({ from, to }: DateRange, reader: Reader): string {
  const days = dayOfDate(to) - dayOfDate(from) + 1;
  return `This runs into the next year: ${days} days, until ${formatDate(to, 'full', reader)}. Is that right?`;
}

interface Props {
  dates: string[];
  today: string;
  /** With all the room's closed dates. */
  onDone(dates: string[]): void;
}

/** Adds a day or a range. Closing it keeps what was typed, so a stray tap loses nothing. */
export function ClosureSheet({ dates, today, onDone }: Props): ReactElement {
  const reader = useReader();
  const [typed, setTyped] = useState({ from: '', to: '' });
  const [refused, setRefused] = useState(false);
  const read = withRange(dates, typed, today);
  const faults = refused ? read.faults : undefined;
  const question =
    read.range && closureLooksReversed(read.range) ? rollsOverQuestion(read.range, reader) : undefined;
  const asking = refused && question !== undefined;

  function finish(): void {
    if (typed.from === '' && typed.to === '') onDone(dates);
    else if (read.dates && !question) onDone(read.dates);
    else setRefused(true);
  }

  return (
    <Sheet
      title="Closed dates"
      onClose={finish}
      footer={
        <>
          {asking && <Problem>{question}</Problem>}
          {(faults || asking) && (
            <Action label="Discard these dates" emphasis="danger" onPress={() => onDone(dates)} />
          )}
          {asking ? (
            <Action
              label="Yes, close for that long"
              emphasis="filled"
              onPress={() => onDone(read.dates ?? dates)}
            />
          ) : (
            <Action label="Done" emphasis="filled" onPress={finish} />
          )}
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
