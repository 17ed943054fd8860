const listeners: (() => void)[] = [];

document.addEventListener('keyup', (event) => event.key === 'Escape' && listeners.at(-1)?.());

export function onBackPress(handler: () => void): () => void {
  listeners.push(handler);
  return () => void listeners.splice(listeners.indexOf(handler), 1);
}
