// Tests expect dates and times as they are shown in UTC. Workers inherit this variable.
process.env.TZ = 'UTC';

const BABEL_PATTERN = '\\.[jt]sx?$';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native|react-error-boundary|ky|dinero\\.js|d3-|internmap))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests of modules that use neither React Native nor the network stack of the phone. */
const NODE_TEST_PATTERNS = [
  '/src/(domain|format|fx|example)/.*\\.test\\.ts$',
  '/dev/ig-stand-in/.*\\.test\\.ts$',
];

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testRegex: NODE_TEST_PATTERNS,
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
};

const ANDROID_WIDGET_TEST_GLOB = '**/src/widgets/android/*.test.ts';

const createPlatformProject = (platform, testMatch) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testPathIgnorePatterns: NODE_TEST_PATTERNS,
  setupFiles: ['<rootDir>/test/setup/network.js', '<rootDir>/test/setup/native-modules.js'],
  transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform[BABEL_PATTERN] },
});

module.exports = {
  // With an empty cache, the first test of a file also compiles the modules that load lazily.
  testTimeout: 180_000,
  // Each screen test file loads the whole app, and a worker keeps much of it until it restarts.
  workerIdleMemoryLimit: '2GB',
  projects: [
    nodeProject,
    createPlatformProject('ios', ['**/*.test.ts', '**/*.test.tsx', `!${ANDROID_WIDGET_TEST_GLOB}`]),
    createPlatformProject('android', [
      '**/*.test.tsx',
      '**/src/device/**/*.test.ts',
      ANDROID_WIDGET_TEST_GLOB,
      '!**/test/performance/*',
    ]),
  ],
};
