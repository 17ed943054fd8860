import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's own TextDecoder knows UTF-8 only; survey files also come as Latin-1 and UTF-16.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });
