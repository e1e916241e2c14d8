import { formatDistance } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Problem } from '@/components/ui/Words';
import { POSITION_FAULTS, POSITION_TIME_LIMIT_MS, readExactPosition } from '@/lib/device/position';
import { useReader } from '@/stores/clock';

/** Satellites and Wi-Fi do better than this. Phone masts and a computer's network address do not. */
const AT_THE_DOOR_METRES = 100;

/** Places the pin where the device is, if the device knows that well enough. */
export function PinAtPosition({ onPlace }: { onPlace(point: Point): void }): ReactElement {
  const reader = useReader();
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function locate(): Promise<void> {
    setProblem(undefined);
    setLocating(true);
    const tooLate = new Promise<'unavailable'>((resolve) =>
      setTimeout(resolve, POSITION_TIME_LIMIT_MS, 'unavailable'),
    );
    const position = await Promise.race([readExactPosition(), tooLate]);
    setLocating(false);
    if (typeof position === 'string') return setProblem(POSITION_FAULTS[position]);

    const metres = position.accuracyMetres;
    if (metres !== null && metres <= AT_THE_DOOR_METRES) return onPlace(position);
    const roughly = metres === null ? 'roughly' : `to within ${formatDistance(metres / 1000, reader)}`;
    setProblem(
      `This device knows its position only ${roughly}, so the pin was not moved. Try a phone outdoors, with precise location allowed.`,
    );
  }

  return (
    <>
      <Action
        label="Use my position"
        icon="crosshairs-gps"
        emphasis="tonal"
        busy={locating}
        onPress={locate}
      />
      <Problem>{problem}</Problem>
    </>
  );
}
