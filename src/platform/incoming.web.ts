import { pickedFile } from './browser-file';
import type { OnIncoming } from './incoming-port';

declare global {
  interface Window {
    readonly launchQueue?: {
      setConsumer: (consume: (launch: { readonly files: readonly FileSystemFileHandle[] }) => void) => void;
    };
  }
}

/** Where public/share-target.js leaves a share. */
const SHARED = '/shared';

async function takeShared(onIncoming: OnIncoming): Promise<void> {
  const kept = await caches.match(SHARED, { cacheName: SHARED });
  if (!kept) return;
  const form = await kept.formData();
  await caches.delete(SHARED);
  const [file, ...others] = form.getAll('file').filter((entry) => entry instanceof File && entry.name !== '');
  const shared = file instanceof File ? file : new File([form.getAll('text').join('')], '');
  onIncoming(async () => pickedFile(shared), others.length > 0);
}

export function watchIncoming(onIncoming: OnIncoming): () => void {
  window.launchQueue?.setConsumer(({ files: [first, ...others] }) => {
    if (first) onIncoming(async () => pickedFile(await first.getFile()), others.length > 0);
  });
  // Where a browser allows no cache, nothing can have been shared.
  takeShared(onIncoming).catch(() => undefined);

  function onDrag(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Or the browser would leave the app to show the file.
    event.preventDefault();
    const [first, ...others] = event.type === 'drop' ? Array.from(event.dataTransfer.files) : [];
    if (first) onIncoming(async () => pickedFile(first), others.length > 0);
  }
  const watch = new AbortController();
  for (const type of ['dragover', 'drop'] as const)
    window.addEventListener(type, onDrag, { signal: watch.signal });
  return () => watch.abort();
}
