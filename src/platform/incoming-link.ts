/** Null for a link to one of the app's screens. */
export function incomingKind(url: string): 'file' | 'content' | 'share' | null {
  if (url.startsWith('file:')) return 'file';
  if (url.startsWith('content:')) return 'content';
  return /^\w+:\/\/expo-sharing\b/.test(url) ? 'share' : null;
}

/** Empty where the address ends in a number or key of the sender's, and not in a name. */
export function fileNameIn(url: string): string {
  try {
    return /[^/:]+\.\w{2,8}$/.exec(decodeURIComponent(url.replace(/[?#].*/, '')))?.[0] ?? '';
  } catch {
    return '';
  }
}
