import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,client,server,app}/src/**/*.test.ts', '{bench,scripts,simulation}/**/*.test.ts'],
    globalSetup: ['server/src/testing/postgres.ts'],
    setupFiles: ['scripts/testing/seed-properties.ts'],
    // The default leaves a core free, which on two is half.
    maxWorkers: availableParallelism(),
    // Generous, so that a busy machine fails nothing. Speed is the benchmark's business.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
