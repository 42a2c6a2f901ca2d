const MODULE_PATHS = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(common|dev|modules)/(.*)$': '<rootDir>/$1/$2',
};

// Name prefixes of the packages that ship ES modules or JSX.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'gifted-charts-core',
  'uuid',
];

const commonOptions = {
  roots: ['<rootDir>/common', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/src'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`, '/@react-native/babel-preset/'],
};

function createScreenProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.ts'],
    moduleNameMapper: {
      ...MODULE_PATHS,
      // Metro takes this source file too; the CommonJS build has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The first screen test of a run transpiles the whole app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: '<rootDir>/dev/testing/TimeZoneEnvironment.js',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: MODULE_PATHS,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
