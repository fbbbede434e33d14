const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  // The first test of a run with a cold cache compiles the whole app.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/bench'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // A file named *.ios.test.* or *.android.test.* runs under that preset alone.
    testPathIgnorePatterns: [platform === 'ios' ? '.android.test.' : '.ios.test.'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-tests.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  })),
};
