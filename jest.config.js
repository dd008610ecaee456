const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// West of UTC, where a calendar date parsed as UTC shows the previous day.
process.env.TZ = 'America/Sao_Paulo';

const ESM_PACKAGES = [
  'htmlparser2',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  '@shopify/flash-list',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: [testMatch],
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/resetAppState.ts'],
    // Reading a response body depends on these three.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    clearMocks: true,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
  // Tests that render (.tsx) run on both platforms. Logic (.ts) is the same on both and runs once.
  projects: [createProject('ios', '**/*.test.{ts,tsx}'), createProject('android', '**/*.test.tsx')],
};
