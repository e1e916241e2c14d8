import { coarsePoint } from '@winery-guide/rules';
import type { Drives, Point } from '@winery-guide/schemas';
import type { Send } from '../transport';

export interface DriveCalls {
  /** With lines. `start` adds a last row and column for `START_ID`; it is rounded before it is sent. */
  between(wineryIds: readonly string[], start?: Point): Promise<Drives>;
}

export const driveCalls = (send: Send): DriveCalls => ({
  between: (wineryIds, start) =>
    send('GET', '/drives', {
      params: { wineryIds: wineryIds.join(','), lines: true, ...(start && coarsePoint(start)) },
    }),
});
