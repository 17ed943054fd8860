import { ensureString } from 'ensure-string';

/** In the given encoding; without one UTF-8, UTF-16 by its byte-order mark, else Latin-1. */
export const decodeText = (bytes: Uint8Array, encoding?: string): string => ensureString(bytes, { encoding });
