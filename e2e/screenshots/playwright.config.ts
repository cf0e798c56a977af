import { defineConfig } from '@playwright/test';
import baseConfig from '@/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 600_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
});
