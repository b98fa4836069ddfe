import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 600_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'de', use: { locale: 'de-DE' } },
  ],
});
