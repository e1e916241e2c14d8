export const page = {
  setTitle(title: string): void {
    document.title = `${title} · Winery Guide`;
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
};
