import { labelText, openingLabel, type Reader } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { chosenInstant, tenseOf } from '@/hooks/narrowed';
import type { OpenChoice } from '@/stores/choices';
import type { Cluster } from '../clusters';
import type { MapMarker } from '../types';

export function wineryMarker(
  winery: WinerySummary,
  when: OpenChoice,
  now: number,
  reader: Reader,
): MapMarker {
  const { id, lat, lng, name } = winery;
  const opening = openingLabel(winery, chosenInstant(winery, when) ?? now, reader, tenseOf(when));
  return {
    id,
    lat,
    lng,
    kind: 'winery',
    tone: opening.tone,
    caption: name,
    label: `${name}, ${labelText(opening)}`,
  };
}

export function clusterMarker({ clusterId, count, lat, lng }: Cluster): MapMarker {
  const text = count < 10_000 ? String(count) : `${Math.floor(count / 1000)}k`;
  return { id: `cluster:${clusterId}`, lat, lng, kind: 'cluster', text, label: `${count} wineries` };
}
