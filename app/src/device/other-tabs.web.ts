export function onSavedByAnotherTab(key: string, listener: (saved: string | null) => void): void {
  // The event's own value may be stale by now, in a tab that the browser had frozen.
  addEventListener('storage', (event) => event.key === key && listener(localStorage.getItem(key)));
}
