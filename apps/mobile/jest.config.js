const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@formatjs',
  '@noble',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.spec.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 90_000,
  // Every file uses the one API, whose clock and faults some of them change.
  maxWorkers: 1,
  globalSetup: '<rootDir>/src/testing/start-api.ts',
  globalTeardown: '<rootDir>/src/testing/stop-api.ts',
};
