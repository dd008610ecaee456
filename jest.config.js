const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// West of UTC, where a calendar date parsed as UTC shows the previous day.
process.env.TZ = 'America/Sao_Paulo';

const MAX_WORKER_COUNT = 4;

const ESM_PACKAGES = [
  'htmlparser2',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  '@shopify/flash-list',
];

/** Large generated scripts that Node runs as they are. */
const PRECOMPILED_PATH_PATTERNS = [
  '/node_modules/expo/virtual/streams',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createScriptTransform(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformerName, { caller }] = transform[SCRIPT_PATTERN];
  const babelOptions = {
    configFile: require.resolve('./tests/babel.config.js'),
    // Without an engine, Babel also compiles the syntax that the app's Hermes runs natively.
    caller: { ...caller, engine: 'hermes' },
  };
  return [transformerName, babelOptions];
}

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
    transform: { [SCRIPT_PATTERN]: createScriptTransform(platform) },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ),
      ...PRECOMPILED_PATH_PATTERNS,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // Jest reports a leak if a worker takes over 500 ms to exit, as one with a larger heap does.
  workerIdleMemoryLimit: '600MB',
  // Tests that render (.tsx) run on both platforms. Logic (.ts) is the same on both and runs once.
  projects: [createProject('ios', '**/*.test.{ts,tsx}'), createProject('android', '**/*.test.tsx')],
};
