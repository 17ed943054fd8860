import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium';

const PORT = 4173;
// Set E2E_URL to test a server that is already running instead of the exported build.
const runningServer = process.env.E2E_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: runningServer ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningServer ? undefined : { command: `node scripts/serve.js ${PORT}`, port: PORT },
});
