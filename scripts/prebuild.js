const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { expo } = require('./expo');

/** Generates a native project in a temporary folder, which needs no SDK, and gives a reader of its files. */
exports.prebuild = (platform) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), `circlefit-${platform}-`));
  process.on('exit', () => fs.rmSync(folder, { recursive: true }));
  for (const name of ['package.json', 'app.json', 'assets', 'plugins'])
    fs.cpSync(name, path.join(folder, name), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'));
  expo(['prebuild', '--platform', platform, '--no-install'], { cwd: folder });
  return (file) => fs.readFileSync(path.join(folder, platform, file), 'utf8');
};
