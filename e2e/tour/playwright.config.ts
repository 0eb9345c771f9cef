import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: ['screenshots.ts', 'pictures.ts'],
  timeout: 900_000,
  use: { actionTimeout: 10_000 },
});
