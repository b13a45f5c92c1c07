const { transform } = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'tinybase',
  'arktype',
  'uuid',
  'modern-tar',
  'd3-dsv',
  '@exodus/bytes',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['src', 'dev', 'test'],
  // These suites run under Node's own test runner: see the test:* scripts.
  testPathIgnorePatterns: ['/test/browser/', '/test/ios/'],
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  setupFiles: ['@shopify/flash-list/jestSetup', './test/setup.ts'],
  setupFilesAfterEnv: ['./test/failOnConsole.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
