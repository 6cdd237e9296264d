export function watchConnection(onChange: (online: boolean) => void) {
  const report = () => onChange(navigator.onLine);
  const watching = new AbortController();
  addEventListener('online', report, watching);
  addEventListener('offline', report, watching);
  report();
  return () => watching.abort();
}
