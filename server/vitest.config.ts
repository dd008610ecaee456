import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/createTemplateDatabase.ts',
    setupFiles: 'tests/support/setUpTestFile.ts',
    // A worker imports each module once. Files stay independent: each has its own server and database.
    isolate: false,
    maxWorkers: 2,
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
