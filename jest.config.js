// UTC−6 in January, so that a date formatted in UTC by mistake fails a test.
process.env.TZ = 'America/Chicago';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
  'p-limit',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
      // Metro takes this source file. Jest would take the CommonJS build, which has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(paper|gesture-handler)/lib/commonjs/.*\\.js$',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native when the cache is empty.
  testTimeout: 120_000,
  maxWorkers: 2,
  // Screens (.tsx) and device services run on both platforms; other logic runs once.
  projects: [
    createProject('ios', ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/**/device*.test.ts']),
  ],
};
