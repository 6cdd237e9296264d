/** Packages that Node cannot run as they are published. */
const TO_COMPILE = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'nativewind',
  '@formatjs',
  '@noble',
  '@react-navigation',
  'd3-',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
];

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.spec.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.m?[jt]sx?$': ['<rootDir>/src/testing/transformer.js', { platform }] },
  // Reading a global is slow inside Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TO_COMPILE.join('|')})`,
    // React Native's renderer is large, and comes compiled.
    '/Renderer/implementations/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // Each worker compiles the app and has an API, which more workers would not earn back.
  maxWorkers: 2,
  globalSetup: '<rootDir>/src/testing/start.ts',
  globalTeardown: '<rootDir>/src/testing/stop.ts',
};
