import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 1280, height: 800 },
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Chromium would otherwise start renderers for its own address bar with every test's window.
      args: [
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
      ],
    },
  },
  projects: [
    { name: 'web', testDir: 'e2e', testIgnore: 'phone-preview.spec.ts' },
    { name: 'preview', testDir: 'e2e', testMatch: 'phone-preview.spec.ts', timeout: 600_000 },
  ],
});
