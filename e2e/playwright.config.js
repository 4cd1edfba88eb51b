import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/export-app.js',
  outputDir: './output/results',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker runs its own server and browser.
  workers: '50%',
  reporter: 'list',
  // Upper bounds for a slow machine. No test waits for a fixed time.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    // The plain painter responds without delay.
    {
      name: 'acceptance',
      testDir: './acceptance',
      use: { serverSettings: { FAKE_PAINTER: 'plain' } },
    },
    // Reduced motion skips each animation, so that no screenshot shows a transition.
    { name: 'screenshots', testDir: './screenshots', use: { reducedMotion: 'reduce' } },
  ],
});
