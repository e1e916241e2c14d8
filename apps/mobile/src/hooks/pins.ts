import { useQuery } from '@tanstack/react-query';
import { unpackPins } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { statusOf, type Loadable } from '@/lib/loadable';
import { api } from '@/stores/api';
import { learn, nextStamp, useKnowledge } from '@/stores/known-wineries';
import { useHeardAt, useKnownWineries } from './wineries';

async function loadPins(): Promise<null> {
  const stamp = nextStamp();
  learn(stamp, { wineries: unpackPins(await api().wineries.pins()), covers: 'guide' });
  return null;
}

/** Every published winery. Until those have been loaded once, the ones on the device stand in. */
export function usePins(): Loadable<readonly WinerySummary[]> {
  const query = useQuery({ queryKey: ['pins'], queryFn: loadPins });
  const wineries = useKnownWineries();
  const whole = useKnowledge(({ surveys }) => surveys.find(({ area }) => !area));
  const heardAt = useHeardAt(wineries);
  const data = whole || wineries.length > 0 ? wineries : undefined;
  return { ...statusOf(query), data, dataUpdatedAt: whole?.at ?? heardAt };
}
