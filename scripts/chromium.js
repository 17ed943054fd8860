const { existsSync } = require('node:fs');
const path = require('node:path');

/** The browser named by CHROMIUM, or else the first on the PATH. */
exports.findChromium = () =>
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)))
    .find(existsSync);
