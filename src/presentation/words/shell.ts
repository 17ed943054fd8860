import type { Message } from '../facts';

export const CRASH = {
  title: 'This screen stopped working',
  detail: (message: string): string =>
    `Your projects are not affected. If you report the fault, quote: ${message}`,
  wayOut: 'Go to projects',
};

export const NO_SUCH_PAGE = { title: 'There is no such page', detail: 'The link may be incomplete.' };

export const NOT_SAVED = { title: 'Could not save', retry: 'Retry' };

export const copied = (what: string): string => `${what} copied`;

export const NOT_COPIED = {
  title: 'Could not copy',
  detail: 'Allow the clipboard for this app, or use Save TXT.',
};

export const workFailed = (work: string, reason: string): Message => ({
  title: `${work} failed`,
  detail: `Try again. The system said: ${reason}`,
});
