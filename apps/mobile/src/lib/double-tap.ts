import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

/** A browser's click also says what made it, and how many clicks in a row the system has counted. */
type Press = GestureResponderEvent['nativeEvent'] & { pointerType?: string; detail?: number };

let last: { control: string; at: number; pageX: number; pageY: number } | undefined;

/** Whether a press is the second half of a double tap, on something that came under the finger after the first. */
export function isStrayTap(control: string, event: GestureResponderEvent | undefined): boolean {
  const { pageX, pageY, pointerType, detail = 0 }: Partial<Press> = event?.nativeEvent ?? {};
  // A keyboard's or a screen reader's press has no place.
  if (!event || !pageX || !pageY) return false;
  const soonAfter =
    last &&
    event.timeStamp - last.at < WITHIN_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS;
  if ((pointerType === 'mouse' ? detail === 2 : soonAfter) && control !== last?.control) return true;
  last = { control, at: event.timeStamp, pageX, pageY };
  return false;
}
