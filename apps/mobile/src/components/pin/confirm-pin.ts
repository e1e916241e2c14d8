import {
  distanceKm,
  formatDistance,
  newCoordinates,
  type DistanceUnit,
  type Reader,
} from '@winery-guide/rules';
import type { Point, WineryInput } from '@winery-guide/schemas';
import { ask } from '@/stores/question';

/** Few doors are farther than this from the middle of their town. */
const USUAL_MOVE_KM = 25;

/** Asks before a pin is saved far from where it was. */
export async function confirmPin(
  input: WineryInput,
  saved: Point,
  reader: Reader & { unit: DistanceUnit },
): Promise<boolean> {
  const km = distanceKm(saved, newCoordinates(input) ?? saved);
  if (km <= USUAL_MOVE_KM) return true;
  return ask({
    title: `Move the pin ${formatDistance(km, reader)}?`,
    message: 'Visitors would be sent there, and your hours would follow the clock there.',
    action: 'Move it',
    dismissal: 'Check it',
  });
}
