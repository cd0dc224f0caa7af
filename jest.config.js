/** Packages that ship ES modules, JSX or Flow, which Babel must compile. */
const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@exodus',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'cookie',
  'uuid',
];

const common = {
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  modulePathIgnorePatterns: [
    '<rootDir>/dist',
    '<rootDir>/scripts/native/node_modules',
  ],
};

module.exports = {
  // On a cold cache, the first phone test also compiles React Native.
  testTimeout: 240000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testEnvironment: 'node',
      transform: {'\\.[jt]sx?$': '<rootDir>/testing/nodeTransform.js'},
      testMatch: ['<rootDir>/{src,server,scripts}/**/*.test.{ts,js}'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      setupFiles: ['<rootDir>/testing/seedProperties.js'],
    },
    {
      ...common,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/src/**/*.phone.test.{ts,tsx}'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/testing/seedProperties.js',
        '<rootDir>/testing/phoneSetup.js',
      ],
    },
  ],
};
