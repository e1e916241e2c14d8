import { looksLikeSlip } from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { DayBox } from '@/components/form/DayBox';
import { Muted } from '@/components/ui/Words';
import { setDateHours } from '@/hooks/hours';
import { ChangeSheet } from './ChangeSheet';
import { MAY_BE_A_SLIP } from './confirm-hours';
import { readComingDate } from './DatedHours';
import { BLANK_DAY, readDay } from './day-draft';
import { HoursBoxes } from './HoursBoxes';
import { HoursSoFar } from './HoursText';

interface Props {
  winery: WineryDetail;
  today: string;
  onClose(): void;
}

/** Gives all of a winery's rooms the same hours on one date. */
export function OneDateSheet({ winery: { id, rooms }, today, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [draft, setDraft] = useState(BLANK_DAY);
  const { date, problem } = readComingDate(typed, today);
  const { hours } = readDay(draft);
  return (
    <ChangeSheet
      title="Hours for one date"
      write={date && hours ? () => setDateHours(id, date, hours) : undefined}
      doubt={hours && looksLikeSlip(hours) ? MAY_BE_A_SLIP : undefined}
      summary={hours && <HoursSoFar hours={hours} />}
      onClose={onClose}
    >
      {(showsFaults) => (
        <>
          {rooms.length > 1 && (
            <Muted>{`For all ${rooms.length} rooms. To change only one, open it under Rooms and hours.`}</Muted>
          )}
          <DayBox
            label="Date"
            from={today}
            value={typed}
            error={showsFaults ? problem : undefined}
            onChange={setTyped}
          />
          <HoursBoxes draft={draft} showsFaults={showsFaults} onChange={setDraft} />
        </>
      )}
    </ChangeSheet>
  );
}
