const { availableParallelism } = require('node:os');

// jest-expo replaces Expo's fetch with a stub. React Native's fetch is the one that msw intercepts.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Name prefixes of the packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@mswjs',
  '@open-draft',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'expo',
  'headers-polyfill',
  'immer',
  'msw',
  'p-timeout',
  'react-native',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/*.test.ts?(x)', `**/__tests__/*.test.${platform}.ts?(x)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      // Babel loads these itself, so transforming them would recurse.
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
    // The worklets Babel plugin needs these packages' source rather than their CommonJS builds.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    // These layers have no platform-specific behavior, so one preset covers them.
    { ...createProject('android'), testPathIgnorePatterns: ['<rootDir>/src/(api|store|utils)/'] },
  ],
  // Jest's default leaves a core idle, which doubles the run time on a 2-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
