export function watchLifecycle({
  onLeave,
  onStorageChange,
}: {
  onLeave: () => void;
  onStorageChange: () => void;
}): void {
  document.addEventListener('visibilitychange', () => (document.hidden ? onLeave() : onStorageChange()));
  window.addEventListener('pagehide', onLeave);
  // Without this, a browser short of space may clear the projects.
  void navigator.storage?.persist?.();
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
