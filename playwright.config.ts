import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const PORT = process.env.PREVIEW_PORT ?? '5392';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(directory, name)),
    );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (path === undefined)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/playwright',
  // The first test also waits for Vite to compile the app.
  timeout: 480_000,
  expect: { timeout: 40_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...(['light', 'dark'] as const).flatMap(colorScheme =>
      [
        { width: 390, height: 844 },
        { width: 320, height: 640 },
      ].map(viewport => ({
        name: `${colorScheme}-${viewport.width}`,
        testMatch: '*.screens.ts',
        use: { colorScheme, viewport, deviceScaleFactor: 2 },
      })),
    ),
  ],
  webServer: {
    command: `vite --port ${PORT} --strictPort`,
    url: `http://127.0.0.1:${PORT}`,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 180_000,
  },
});
