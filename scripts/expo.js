// Runs Expo's command line with no network and no telemetry: node scripts/expo.js ARGUMENTS
const { execFileSync } = require('node:child_process');

function expo(args, options = {}) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env,
    ...options,
  });
}

exports.expo = expo;
if (require.main === module) expo(process.argv.slice(2));
