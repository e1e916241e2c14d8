import { formatDistance } from '@winery-guide/rules';
import { LIMITS, type Point } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { useNearestTown } from '@/hooks/nearby';
import { useReader } from '@/stores/clock';
import { choosePlace } from '@/stores/place';

export function NothingNearby({
  origin,
  onChangePlace,
}: {
  origin: Point;
  onChangePlace(): void;
}): ReactElement {
  const reader = useReader();
  const nearest = useNearestTown(origin);
  const town = nearest?.town || 'the nearest winery';
  return (
    <Blank
      icon="fruit-grapes-outline"
      title="No wineries nearby yet"
      message={`The guide has none within ${formatDistance(LIMITS.nearbyKm, reader)} of here.`}
    >
      {nearest && (
        <Action
          label={`Try ${town}, ${formatDistance(nearest.distanceKm, reader)} away`}
          emphasis="filled"
          onPress={() => choosePlace({ ...nearest, label: town })}
        />
      )}
      <Action label="Choose another place" emphasis={nearest ? 'plain' : 'filled'} onPress={onChangePlace} />
    </Blank>
  );
}
