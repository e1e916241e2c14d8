import { distanceKm, formatDistance, writePoint, type WineryPin } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

export function PinStatus({ saved, placed }: { saved?: WineryPin; placed?: Point }): ReactElement {
  const reader = useReader();
  const { caution } = useColors();
  if (placed) {
    const moved = saved ? `, ${formatDistance(distanceKm(saved, placed), reader)} from where it was` : '';
    return <Fact icon="map-marker-check-outline">{`Placed by you${moved}. Save to keep it.`}</Fact>;
  }
  if (!saved)
    return (
      <Fact icon="map-marker-outline">It is found from the address when you save, unless you place it.</Fact>
    );
  return saved.approximate ? (
    <Fact icon="map-marker-alert-outline" color={caution}>
      Approximate: it marks the street, town or postal code, not your door. Place it below.
    </Fact>
  ) : (
    <Fact icon="map-marker-check-outline">{`Placed at ${writePoint(saved)}. It stays there when the address changes.`}</Fact>
  );
}
