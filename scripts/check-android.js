// Checks what the generated Android project would ask for.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { expo: app } = require('../app.json');
const { prebuild } = require('./prebuild');

const read = prebuild('android');
const main = read('app/src/main/AndroidManifest.xml');
const libraryFiles = execFileSync(
  'find',
  [
    'node_modules/',
    '-path',
    '*/src/main/AndroidManifest.xml',
    '-not',
    '-ipath',
    '*/example*',
    '-not',
    '-path',
    '*/template*',
  ],
  { encoding: 'utf8' },
)
  .trim()
  .split('\n');
const manifests = [
  main,
  read('app/src/release/AndroidManifest.xml'),
  ...libraryFiles.map((file) => fs.readFileSync(file, 'utf8')),
];
const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
const nameOf = (tag) => /android:name="([^"]+)"/.exec(tag)[1];
const removed = new Set(tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf));

assert.deepEqual(
  tags.map(nameOf).filter((name) => !removed.has(name)),
  [],
  'A release build must request no permission',
);
assert.ok(removed.has('android.permission.INTERNET'), 'A release build must drop the internet permission');
assert.match(main, /android:allowBackup="false"/);
assert.match(read('gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);

const filters = main.match(/<intent-filter.*?<\/intent-filter>/gs);
const hasFilter = (...parts) => filters.some((filter) => parts.every((part) => filter.includes(part)));
for (const type of ['text/*', 'application/octet-stream', 'application/json']) {
  assert.ok(hasFilter('action.VIEW"', 'scheme="content"', `mimeType="${type}"`), `A tap must open ${type}`);
  assert.ok(hasFilter('action.SEND"', `mimeType="${type}"`), `A share must open ${type}`);
}
assert.match(read('app/src/main/res/values/strings.xml'), /name="share_into_scheme"/);
const activity = read(`app/src/main/java/${app.android.package.replaceAll('.', '/')}/MainActivity.kt`);
assert.match(activity, /retypeTextFile\(intent\)\s+super\.onNewIntent/);
assert.match(activity, /fun onCreate[^}]*retypeTextFile\(intent\)[^}]*super\.onCreate/);
console.log(
  `No permission in release across ${manifests.length} manifests; backup is off; storage is raised; files open.`,
);
