import { hoursListed, unhidden } from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { ConfirmationLine } from '@/components/report/HoursStanding';
import { confirmHours } from '@/hooks/managed-wineries';
import { notify } from '@/lib/notices';
import { WriteAction } from '../WriteAction';
import { useNextInRound } from './round';

/** When the hours were last confirmed, and the way to confirm them as they are. It belongs beside them. */
export function StillRight({ winery }: { winery: WineryDetail }): ReactElement | null {
  const next = useNextInRound();
  const shown = { ...winery, rooms: unhidden(winery.rooms) };
  if (!hoursListed(shown)) return null;
  async function confirm(): Promise<void> {
    await confirmHours(winery.id);
    notify('Hours confirmed');
    await next?.();
  }
  return (
    <>
      <ConfirmationLine winery={shown} />
      <WriteAction label="Still right" icon="check" emphasis="tonal" write={confirm} />
    </>
  );
}
