// Generates the Android project in a temporary folder, which needs no SDK, and checks what it would ask for.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { expo } = require('./expo');

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'circlefit-android-'));
for (const name of ['package.json', 'app.json', 'assets', 'plugins'])
  fs.cpSync(name, path.join(folder, name), { recursive: true });
fs.symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'));
expo(['prebuild', '--platform', 'android', '--no-install'], { cwd: folder });

const read = (file) => fs.readFileSync(path.join(folder, 'android', file), 'utf8');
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
fs.rmSync(folder, { recursive: true });
console.log(
  `No permission in release across ${manifests.length} manifests; backup is off; storage is raised.`,
);
