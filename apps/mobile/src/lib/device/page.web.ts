const backListeners = new Set<(event: Event) => void>();
// A window's listeners run in the order of their adding, so this is added before the router starts.
window.addEventListener('popstate', (event) => backListeners.forEach((listener) => listener(event)));

export const page = {
  setTitle(title: string, guideName: string): void {
    document.title = `${title} · ${guideName}`;
  },

  guideName(): string | undefined {
    return document.querySelector<HTMLMetaElement>('meta[name="application-name"]')?.content;
  },

  keepForOffline(): void {
    // Private windows may refuse; the app then simply needs the network to open.
    if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  },

  askBeforeClosing(): () => void {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },

  // The router answers the browser's Back by resetting its root, which asks no screen of a nested stack.
  interceptBack(takesOver: () => boolean): () => void {
    const { state } = window.history;
    const { href } = window.location;
    const intercept = (event: Event): void => {
      if (window.location.href === href || !takesOver()) return;
      event.stopImmediatePropagation();
      window.history.pushState(state, '', href);
    };
    backListeners.add(intercept);
    return () => void backListeners.delete(intercept);
  },
};
