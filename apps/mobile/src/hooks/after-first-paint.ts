import { useEffect, useState } from 'react';

let everPainted = false;

/** False until the app's first frame with this in it, for work which that frame should not wait for. */
export function useAfterFirstPaint(): boolean {
  const [painted, setPainted] = useState(everPainted);
  useEffect(() => {
    // A frame's callbacks run before it is painted, so this waits for the next.
    let frame = requestAnimationFrame(
      () => (frame = requestAnimationFrame(() => setPainted((everPainted = true)))),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
