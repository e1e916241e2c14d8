import type { Point } from '@winery-guide/schemas';
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { CLOSEST_FIT, cameraFitting, type Size } from './projection';
import type { GuideMapProps } from './types';

export type MoveCamera = (to: { center: Point; zoom?: number }, animated: boolean) => void;
type Request = { points: readonly Point[] } | { center: Point; zoom?: number };

/**
 * Serves `fit` and the ref for either drawing. The last request waits until the map has a size, and is
 * repeated when that changes. Returns a function that drops it, for when the visitor moves the map.
 */
export function useCamera(
  { fit = [], ref }: Pick<GuideMapProps, 'fit' | 'ref'>,
  size: Size | undefined,
  move: MoveCamera,
): () => void {
  const latest = useRef<Request>(undefined);
  const placed = useRef(false);

  const request = (wanted: Request | undefined, animated = placed.current): void => {
    if (!wanted || ('points' in wanted && wanted.points.length === 0)) return;
    latest.current = wanted;
    if (!size?.width || !size.height) return;
    move('points' in wanted ? cameraFitting(wanted.points, size) : wanted, animated);
    placed.current = true;
  };

  const refit = useEffectEvent(() => request({ points: fit }));
  const coordinates = fit
    .map(({ lat, lng }) => `${lat},${lng}`)
    .sort()
    .join();
  useEffect(() => refit(), [coordinates]);

  const repeat = useEffectEvent(() => request(latest.current, false));
  useEffect(() => repeat(), [size?.width, size?.height]);

  useImperativeHandle(ref, () => ({
    moveTo: ({ lat, lng }, zoom = placed.current ? undefined : CLOSEST_FIT) =>
      request({ center: { lat, lng }, zoom }),
    fitTo: (points) => request({ points }),
  }));

  return useCallback(() => {
    latest.current = undefined;
  }, []);
}
