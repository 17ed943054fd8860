import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's own TextDecoder knows UTF-8 only; survey files also come as UTF-16 and in national encodings.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });
