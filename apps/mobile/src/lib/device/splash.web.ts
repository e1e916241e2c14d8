import type { ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

let remove: (() => void) | undefined;

/** Covers the page until the app has started. Resolves once it has been painted. */
export function showSplash(content: ReactElement): Promise<void> {
  const cover = document.body.appendChild(document.createElement('div'));
  cover.style.cssText = 'position: fixed; inset: 0; z-index: 1; display: flex';
  // Its controls lead nowhere without the router.
  cover.inert = true;
  const root = createRoot(cover);
  remove = () => {
    cover.remove();
    // React cannot unmount one root while it commits another.
    setTimeout(() => root.unmount());
  };
  flushSync(() => root.render(content));
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

export function hideSplash(): void {
  remove?.();
  remove = undefined;
}
