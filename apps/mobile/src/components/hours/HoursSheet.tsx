import type { Hours } from '@winery-guide/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Action } from '@/components/ui/Action';
import { Sheet } from '@/components/ui/Sheet';
import { useReader } from '@/stores/clock';
import { BLANK_DAY, draftOfDay, readDay } from './day-draft';
import { HoursBoxes } from './HoursBoxes';
import { HoursSoFar } from './HoursText';

interface Props {
  title: string;
  /** Without any, the boxes for times are ready. */
  hours: Hours | undefined;
  /** The controls that say which days the hours are for, and how far those have got. */
  days?: { above?(showsFaults: boolean): ReactNode; below?: ReactNode; changed: boolean; faulty?: boolean };
  /** With no hours when nothing is to change. */
  onDone(hours?: Hours): void;
}

/** Sets one day's hours in a form. Closing it keeps what was typed, so a stray tap loses nothing. */
export function HoursSheet({ title, hours: stored, days, onDone }: Props): ReactElement {
  const reader = useReader();
  const [first] = useState(() => (stored ? draftOfDay(stored, reader) : BLANK_DAY));
  const [draft, setDraft] = useState(first);
  const [refused, setRefused] = useState(false);
  const { hours } = readDay(draft);
  const complete = hours && !days?.faulty;

  function finish(): void {
    if (draft === first && !days?.changed) onDone();
    else if (complete) onDone(hours);
    else setRefused(true);
  }

  return (
    <Sheet
      title={title}
      onClose={finish}
      footer={
        <>
          {hours && <HoursSoFar hours={hours} />}
          {refused && !complete && (
            <Action label="Discard these changes" emphasis="danger" onPress={() => onDone()} />
          )}
          <Action label="Done" emphasis="filled" onPress={finish} />
        </>
      }
    >
      {days?.above?.(refused)}
      <HoursBoxes draft={draft} showsFaults={refused} onChange={setDraft} />
      {days?.below}
    </Sheet>
  );
}
