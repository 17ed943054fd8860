// Checks how the generated iOS project would start, and what it would ask for.
const assert = require('node:assert/strict');
const plist = require('plist');
const { prebuild } = require('./prebuild');

const read = prebuild('ios');
const info = plist.parse(read('CircleFit/Info.plist'));
const appDelegate = read('CircleFit/AppDelegate.swift');

assert.equal(
  info.UIApplicationSceneManifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication[0]
    .UISceneDelegateClassName,
  'EXExpoAppSceneDelegate',
  'iOS 27 stops an app at launch if it lacks the scene life cycle',
);
assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
assert.doesNotMatch(appDelegate, /startReactNative/, 'Only the scene may start React Native');

assert.deepEqual(
  Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
  [],
  'The app must ask for no permission',
);
assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);

const [surveyData] = info.UTImportedTypeDeclarations;
assert.ok(surveyData.UTTypeTagSpecification['public.filename-extension'].includes('gsi'));
assert.deepEqual(info.CFBundleDocumentTypes[0].LSItemContentTypes, [
  surveyData.UTTypeIdentifier,
  'public.data',
]);
assert.equal(
  info.LSSupportsOpeningDocumentsInPlace,
  false,
  'The app moves the file, so it must be given a copy',
);
console.log('The scene life cycle is on; no permission; projects stay out of iCloud backup; files open.');
