export function onStoredElsewhere(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => event.key === key && listener());
}
