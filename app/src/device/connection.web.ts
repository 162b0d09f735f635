export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  addEventListener('online', report, { signal: watching.signal });
  addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
