import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/checks/browser';
import { SCRATCH_DIR } from './scripts/paths';

// A test's pages live for seconds, too short for V8's optimising compilers to earn back their work.
const SHORT_LIVED = '--no-opt --no-maglev --liftoff-only --single-threaded-gc --min-semi-space-size=32';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: join(SCRATCH_DIR, 'test-results'),
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  // Generous, so that a busy machine fails nothing. Speed is the benchmark's business.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findBrowser(),
      args: ['--disable-quic', '--disable-gpu', `--js-flags=${SHORT_LIVED}`],
    },
  },
});
