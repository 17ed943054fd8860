import type { LifecycleEvents } from './lifecycle-port';

export function watchLifecycle({ onLeave, onStorageChange, wouldLoseWork }: LifecycleEvents): void {
  document.addEventListener('visibilitychange', () => (document.hidden ? onLeave() : onStorageChange()));
  // Windows side by side are both visible all the time.
  window.addEventListener('storage', ({ key }) => document.hidden || onStorageChange(key ?? undefined));
  window.addEventListener('beforeunload', (event) => wouldLoseWork() && event.preventDefault());
  window.addEventListener('pagehide', onLeave);
  // Without this, a browser short of space may clear the projects.
  void navigator.storage?.persist?.();
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
