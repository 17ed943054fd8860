jest.mock('@react-native-async-storage/async-storage', () => {
  const { createLimitedStore } = require('./limited-store');
  // The device's storage outlives a relaunch, which loads every module anew.
  globalThis.deviceValues ??= new Map();
  return createLimitedStore(undefined, globalThis.deviceValues);
});
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  // The library's stand-in is a plain View, which a test could not tell from any other.
  KeyboardStickyView: 'KeyboardStickyView',
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-clipboard', () => {
  let content = '';
  return { getStringAsync: async () => content, setStringAsync: async (text) => ((content = text), true) };
});
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// FlashList's own jestSetup.js swaps in an export that does not exist; it only needs a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(56),
  };
});
