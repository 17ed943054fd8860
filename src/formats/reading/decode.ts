import { ensureString } from 'ensure-string';

/** UTF-8, UTF-16 by its byte-order mark, else Latin-1. */
export const decodeText = (bytes: Uint8Array): string => ensureString(bytes);
