// Builds the command line when npm installs or packs this package.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { name } = require('../package.json');

const cache = process.env.npm_config_cache;
const prefix = process.env.npm_config_global_prefix;
const npm = process.env.npm_execpath;
const here = fs.realpathSync('.');

// With --global, npm leaves out the packages that the build needs: https://github.com/npm/cli/issues/8440
if (!fs.existsSync('node_modules/esbuild')) {
  const locally = ['--global=false', '--location=project', `--prefix=${here}`];
  execFileSync(process.execPath, [npm, 'ci', '--include=dev', '--ignore-scripts', ...locally], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

// From a git URL it also links its temporary clone into the global folder, installs through that link, and
// then deletes the clone: https://github.com/npm/cli/issues/3692
const isTemporaryClone = cache && fs.existsSync(cache) && here.startsWith(fs.realpathSync(cache) + path.sep);
if (isTemporaryClone) {
  const installed = path.join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (fs.existsSync(installed) && fs.realpathSync(installed) === here) {
    fs.unlinkSync(installed);
    fs.mkdirSync(installed);
  }
}

require('./build-cli');
