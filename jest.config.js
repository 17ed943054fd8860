// Pure code (*.test.ts) runs once on Node; screens (*.test.tsx) run under both phone presets.
const core = {
  displayName: 'core',
  testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
  transform: { '\\.(ts|m?js)$': '<rootDir>/test/esbuild-transform.js' },
  transformIgnorePatterns: ['/node_modules/(?!(d3-|internmap|ensure-string|saxen|isutf8|@exodus))'],
  // Globals looked up through Jest's sandbox make numerical loops many times slower.
  sandboxInjectedGlobals: ['Math', 'Number', 'Float64Array'],
};

const phone = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/phone-setup.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    moduleNameMapper: {
      // The prebuilt Swipeable logs a worklet error a row; Metro uses the source, so do the same.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify|d3-|internmap|lucide-|ensure-string|saxen|isutf8|@exodus))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
};

module.exports = { projects: [core, phone('ios'), phone('android')], testTimeout: 120000 };
