const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage holds 6 MB unless told otherwise, which is about ten full projects.
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

// Gradle lays this over the main manifest for release builds only; a debug build has to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

function raiseStorage(config) {
  config.modResults = [...config.modResults.filter(({ key }) => key !== STORAGE_SIZE.key), STORAGE_SIZE];
  return config;
}

function dropInternet(config) {
  const file = path.join(config.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, RELEASE_MANIFEST);
  return config;
}

module.exports = (config) =>
  withDangerousMod(withGradleProperties(config, raiseStorage), ['android', dropInternet]);
